import { type TString, Type } from "typebox";

/** Excludes what PostgreSQL cannot store: NUL and lone surrogates. */
const STORABLE_CHARACTERS = "[^\\u0000\\ud800-\\udfff]*";

export const OPTIONAL_TEXT_PATTERN = `^${STORABLE_CHARACTERS}$`;
export const REQUIRED_TEXT_PATTERN = `^(?=[\\s\\u00ad\\u200b-\\u200f\\u2060]*[^\\s\\u00ad\\u200b-\\u200f\\u2060])${STORABLE_CHARACTERS}$`;

/** Text that may be empty. `maxLength` counts code points. */
export function createOptionalText(maxLength: number): TString {
  return Type.String({ maxLength, pattern: OPTIONAL_TEXT_PATTERN });
}

/** Text with at least one visible character. `maxLength` counts code points. */
export function createRequiredText(maxLength: number): TString {
  return Type.String({ minLength: 1, maxLength, pattern: REQUIRED_TEXT_PATTERN });
}

/** An id that the server issued. Ids are compared as text, so only lower case is valid. */
export const Id = Type.String({ format: "uuid", pattern: "^[0-9a-f-]+$" });

/** An RFC 3339 time that `Date` can hold: no leap second, and a year from 1000 to 2999. */
export const TimeText = Type.String({
  format: "date-time",
  pattern:
    "^[12]\\d{3}-\\d\\d-\\d\\dT\\d\\d:\\d\\d:[0-5]\\d(\\.\\d{1,9})?(Z|[+-](0\\d|1[0-5]):\\d\\d)$",
});

export const Count = Type.Integer({ minimum: 0, maximum: 2 ** 31 - 1 });

/** The sort key of lists ordered by a time and an id. */
export const TimeAndIdKey = Type.Tuple([TimeText, Id]);

/** The sort key of lists ordered by a `bigint` identity column, which pg returns as text. */
export const SequenceKey = Type.Tuple([Type.String({ pattern: "^\\d{1,18}$" })]);
