import fc from "fast-check";

import type { JsonSchema, Operation } from "./operations.js";
import { buildValidRequest, type RequestParts, type World } from "./world.js";

const AWKWARD_TEXTS = [
  "",
  " ",
  "\u0000",
  "a\u0000b",
  "\ud83e",
  "\u200b",
  "\ufe0f",
  "\u0085",
  "ﷺ".repeat(40),
  "'; --",
  "%_\\",
  "=1+1",
  "../x",
  "<b>x</b>",
  '{"a"}',
  "__proto__",
  "NaN",
];
const AWKWARD_TIMES = [
  "1000-01-01T00:00:00+15:59",
  "2999-12-31T23:59:59.999999999-15:59",
  "0000-01-01T00:00:00Z",
  "2030-02-30T00:00:00Z",
  "2030-06-01T10:00:00Z",
];
const AWKWARD_NUMBERS = [-1, 0, 0.5, 5e-324, 2 ** 31, 2 ** 53, 1e308, -1e308];

function encodeCursor(key: unknown): string {
  return Buffer.from(JSON.stringify(key)).toString("base64url");
}

const cursorPart = fc.constantFrom<unknown>(
  ...AWKWARD_TEXTS,
  ...AWKWARD_TIMES,
  ...AWKWARD_NUMBERS,
  "9".repeat(30),
);
const cursorArbitrary = fc.oneof(
  fc.array(cursorPart, { maxLength: 2 }).map(encodeCursor),
  fc.tuple(cursorPart, fc.uuid()).map(encodeCursor),
);

const invalidValue = fc.oneof(
  fc.constantFrom<unknown>(null, true, [], {}, [[null]], "a".repeat(5000), "a".repeat(100_000)),
  cursorPart,
  fc.uuid(),
  fc.jsonValue({ maxDepth: 2 }),
);

function createTextArbitrary({ format, maxLength = 40 }: JsonSchema): fc.Arbitrary<string> {
  if (format === "uuid") return fc.uuid();
  if (format === "date-time") return fc.constantFrom(...AWKWARD_TIMES);
  return fc.oneof(
    fc.string({ unit: "binary", minLength: 1, maxLength }),
    fc.constantFrom(...AWKWARD_TEXTS, "🦆".repeat(maxLength)),
  );
}

/** Generates values of the schema's type and range, many of them at its edges. */
function createTypedArbitrary(world: World, schema: JsonSchema, name = ""): fc.Arbitrary<unknown> {
  if (name === "cursor") return cursorArbitrary;
  if (schema.enum) return fc.constantFrom(...schema.enum);
  const { type, minimum: min = -1e9, maximum: max = 1e9, properties = {}, required = [] } = schema;
  if (Array.isArray(type))
    return fc.option(createTypedArbitrary(world, { ...schema, type: type[0] }, name));
  if (type === "boolean") return fc.boolean();
  if (type === "integer") return fc.oneof(fc.integer({ min, max }), fc.constantFrom(min, max));
  if (type === "number") return fc.double({ min, max, noNaN: true });
  if (type === "array") {
    const size = { minLength: schema.minItems, maxLength: Math.min(schema.maxItems ?? 3, 3) };
    return fc.array(createTypedArbitrary(world, schema.items ?? {}), size);
  }
  if (type === "object") {
    const fields = Object.entries(properties).map(
      ([key, field]) => [key, createTypedArbitrary(world, field, key)] as const,
    );
    return fc.record(Object.fromEntries(fields), { requiredKeys: required });
  }
  const text = createTextArbitrary(schema);
  return name in world.values && name !== "clientId"
    ? fc.oneof(fc.constant(world.values[name]), text)
    : text;
}

/** Generates a valid request in which one or two fields are replaced, or the whole body. */
export function createRequestArbitrary(
  world: World,
  operation: Operation,
): fc.Arbitrary<RequestParts> {
  const valid = buildValidRequest(world, operation);
  if (operation.isUpload)
    return fc.option(fc.uint8Array(), { nil: undefined }).map((body) => ({ ...valid, body }));

  const schemas = {
    path: operation.pathSchema,
    query: operation.querySchema,
    body: operation.bodySchema,
  };
  const edits = Object.entries(schemas).flatMap(([part, schema]) =>
    Object.entries(schema?.properties ?? {}).map(([name, field]) => {
      const typedValue = { arbitrary: createTypedArbitrary(world, field, name), weight: 3 };
      return fc
        .oneof(typedValue, invalidValue)
        .map((value) => ({ part: part as keyof RequestParts, name, value }));
    }),
  );
  if (edits.length === 0) return fc.constant(valid);

  const editedRequest = fc.array(fc.oneof(...edits), { maxLength: 2 }).map((chosenEdits) =>
    chosenEdits.reduce(
      (request, { part, name, value }) => ({
        ...request,
        [part]: { ...(request[part] as object), [name]: value },
      }),
      valid,
    ),
  );
  if (!operation.bodySchema) return editedRequest;
  return fc.oneof(
    { arbitrary: editedRequest, weight: 9 },
    invalidValue.map((body) => ({ ...valid, body })),
  );
}
