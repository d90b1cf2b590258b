/** Extracts the input limits from server/openapi.json, so that the app need not bundle the file. */
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

const INPUT_PATH = path.join(__dirname, "../server/openapi.json");
const OUTPUT_PATH = path.join(__dirname, "../src/shared/api/limits.generated.ts");
const KEYWORDS = ["minLength", "maxLength", "minimum", "maximum", "minItems", "maxItems"] as const;

interface Schema extends Partial<Record<(typeof KEYWORDS)[number], number>> {
  $ref?: string;
  anyOf?: Schema[];
  oneOf?: Schema[];
  allOf?: Schema[];
  items?: Schema;
  properties?: Record<string, Schema>;
}

interface Operation {
  operationId: string;
  requestBody?: { content: Record<string, { schema: Schema } | undefined> };
}

interface OpenApiDocument {
  paths: Record<string, Record<string, Operation>>;
  components: { schemas: Record<string, Schema> };
  "x-limits"?: object;
}

interface Limits {
  [key: string]: number | Limits;
}

const openApi = JSON.parse(readFileSync(INPUT_PATH, "utf8")) as OpenApiDocument;

/** Returns `schema` and every schema that it refers to or combines. */
function flattenSchema(schema: Schema): Schema[] {
  const referenced = schema.$ref && openApi.components.schemas[path.posix.basename(schema.$ref)];
  if (referenced) return flattenSchema(referenced);
  const variants = [schema.anyOf, schema.oneOf, schema.allOf].flatMap((list) => list ?? []);
  return [schema, ...variants.flatMap(flattenSchema)];
}

/** Merges the limits of `schemas`, and throws if two of them disagree at `location`. */
function collectLimits(schemas: Schema[], location: string): Limits {
  const variants = schemas.flatMap(flattenSchema);
  const limits: Limits = {};

  for (const keyword of KEYWORDS) {
    const [value, otherValue] = new Set(variants.flatMap((variant) => variant[keyword] ?? []));
    if (otherValue !== undefined) throw new Error(`${location} has conflicting ${keyword} values.`);
    if (value !== undefined) limits[keyword] = value;
  }

  const childrenByName = new Map<string, Schema[]>();
  for (const { properties, items } of variants) {
    for (const [name, child] of Object.entries(items ? { items } : (properties ?? {}))) {
      childrenByName.set(name, [...(childrenByName.get(name) ?? []), child]);
    }
  }
  for (const [name, children] of childrenByName) {
    const childLimits = collectLimits(children, `${location}.${name}`);
    if (Object.keys(childLimits).length > 0) limits[name] = childLimits;
  }
  return limits;
}

function collectRequestLimits(): Limits {
  const requestLimits: Limits = {};
  const operations = Object.values(openApi.paths).flatMap((methods) => Object.values(methods));
  for (const { operationId, requestBody } of operations) {
    const schema = requestBody?.content["application/json"]?.schema;
    const limits = schema ? collectLimits([schema], operationId) : {};
    if (Object.keys(limits).length > 0) requestLimits[operationId] = limits;
  }
  return requestLimits;
}

writeFileSync(
  OUTPUT_PATH,
  `// Generated from server/openapi.json by \`npm run generate:api\`. Do not edit.

/** The limits of each JSON request body, by operation ID and field. */
export const REQUEST_LIMITS = ${JSON.stringify(collectRequestLimits(), null, 2)} as const;

/** The limits that belong to no single field: the document's \`x-limits\`. */
export const API_LIMITS = ${JSON.stringify(openApi["x-limits"] ?? {}, null, 2)} as const;
`,
);
