import { parseApiUrl } from "./api-url";

describe("parseApiUrl", () => {
  it("removes a trailing slash from an HTTPS origin", () => {
    expect(parseApiUrl("https://waypost.example:8443/")).toBe("https://waypost.example:8443");
  });

  it.each([undefined, "", "http://waypost.example", "https://waypost.example/api/v1"])(
    "rejects %p",
    (value) => {
      expect(() => parseApiUrl(value)).toThrow("EXPO_PUBLIC_API_URL must be an HTTPS origin");
    },
  );
});
