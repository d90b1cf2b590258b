import { createIntegerSchema, createRequiredTextSchema } from "./field-schemas";

describe("createRequiredTextSchema", () => {
  const schema = createRequiredTextSchema({ maxLength: 3 }, "Enter a title");

  it("trims the text and counts code points", () => {
    expect(schema.parse(" 🦊🦊🦊 ")).toBe("🦊🦊🦊");
  });

  it.each([
    ["   ", "Enter a title"],
    ["four", "Use at most 3 characters"],
  ])("refuses %j with %j", (text, expectedMessage) => {
    expect(schema.safeParse(text).error?.issues[0]?.message).toBe(expectedMessage);
  });
});

describe("createIntegerSchema", () => {
  const schema = createIntegerSchema({ minimum: 1, maximum: 1_000 });

  it("converts the text to a number", () => {
    expect(schema.parse(" 50")).toBe(50);
  });

  it.each(["", "0", "1001", "2.5", "1e2"])("refuses %j", (text) => {
    expect(schema.safeParse(text).error?.issues[0]?.message).toBe(
      "Enter a whole number from 1 to 1,000",
    );
  });
});
