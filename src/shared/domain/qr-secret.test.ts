import { createQrSecret, getQrSecret } from "./qr-secret";

it("encodes eight random bytes in Crockford base32", () => {
  const createBytes = (): Uint8Array => Uint8Array.of(0, 9, 10, 18, 27, 31, 32, 255);

  expect(createQrSecret({ createBytes })).toBe("09AJVZ0Z");
});

it("reads the secret from a payload", () => {
  expect(getQrSecret("hunt:1:task:2:K7M4QX9B")).toBe("K7M4QX9B");
});
