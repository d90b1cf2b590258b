import { z } from "zod";

import { countCodePoints } from "@/shared/domain/code-points";
import { formatNumber } from "@/shared/domain/format-number";

// Each `limits` argument is a field of `REQUEST_LIMITS`, so a form and the server share one rule.

export function createOptionalTextSchema(limits: { maxLength: number }): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      (text) => countCodePoints(text) <= limits.maxLength,
      `Use at most ${formatNumber(limits.maxLength)} characters`,
    );
}

/** `blankMessage` says what to enter: "Enter a title". */
export function createRequiredTextSchema(
  limits: { maxLength: number },
  blankMessage: string,
): z.ZodString {
  return createOptionalTextSchema(limits).min(1, blankMessage);
}

/** The form holds the text as typed, and the submit handler receives a number. */
export function createIntegerSchema(limits: {
  minimum: number;
  maximum: number;
}): z.ZodType<number, string> {
  const message = `Enter a whole number from ${formatNumber(limits.minimum)} to ${formatNumber(limits.maximum)}`;
  return z
    .string()
    .trim()
    .regex(/^-?\d+$/, message)
    .transform(Number)
    .pipe(z.number(message).min(limits.minimum, message).max(limits.maximum, message));
}
