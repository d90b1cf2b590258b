import { parseClaimPayload } from "./claim-code";

it.each([
  ["prize:K7M4QX92AB", "K7M4QX92AB"],
  ["prize:K7M4Q", null],
  ["prize:../rewards", null],
  ["https:K7M4QX92AB", null],
])("reads the payload %s as %s", (payload, expectedCode) => {
  expect(parseClaimPayload(payload)).toBe(expectedCode);
});
