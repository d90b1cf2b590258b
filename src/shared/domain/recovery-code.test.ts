import { formatRecoveryCode, getRecoveryCodeLengthError } from "./recovery-code";

it("formats a code in groups of four", () => {
  expect(formatRecoveryCode("K7M4QX2A9TRB55HDWN3E8GCV")).toBe("K7M4-QX2A-9TRB-55HD-WN3E-8GCV");
});

it.each([
  [" k7m4 qx2a–9trb-55hd\nwn3e-8gcv ", null],
  [" - ", "Enter your recovery code"],
  ["K7M-4QX", "A recovery code has 24 letters and digits. This has 6."],
])("checks the length of %j without its separators", (text, expectedError) => {
  expect(getRecoveryCodeLengthError(text)).toBe(expectedError);
});
