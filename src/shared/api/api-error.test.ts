import { isRefusal, parseApiError } from "./api-error";

it.each([
  [404, '{"code":"not_found"}', true],
  [429, '{"code":"rate_limited"}', false],
  [503, '{"code":"service_unavailable"}', false],
  [404, "404 page not found", false],
  [403, "<html>Blocked</html>", false],
  [413, "<html>Request Entity Too Large</html>", true],
])("status %d with the body %s is a refusal: %s", (status, body, expected) => {
  expect(isRefusal(parseApiError(status, body))).toBe(expected);
});
