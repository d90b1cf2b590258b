import { getVocabulary } from "@/shared/domain/vocabulary";

import { ApiError } from "./api-error";
import { getErrorMessage } from "./error-messages";

it("words an error for a hunt by default", () => {
  expect(getErrorMessage(new ApiError(422, "qr_mismatch"))).toBe(
    "This code belongs to another task or hunt.",
  );
});

it("words an error for a tour with the tour's vocabulary", () => {
  const words = getVocabulary({ format: "tour" });

  expect(getErrorMessage(new ApiError(422, "qr_mismatch"), words)).toBe(
    "This code belongs to another stop or tour.",
  );
});
