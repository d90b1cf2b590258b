import swagger from "@fastify/swagger";

import { LIMITS } from "../../../domain/limits.js";
import { ErrorResponse } from "../../schemas/common.js";
import { ClientMessage, ServerMessage } from "../../schemas/events.js";
import { type Api, API_PREFIX } from "../api.js";

type JsonObject = Record<string, unknown>;

const ERROR_RESPONSE = {
  description: "A refusal or failure",
  content: { "application/json": { schema: ErrorResponse } },
};

/** Returns `value` with each titled schema moved into `components` and replaced by a reference. */
function extractComponents(value: unknown, components: JsonObject): unknown {
  if (Array.isArray(value)) return value.map((item) => extractComponents(item, components));
  if (typeof value !== "object" || value === null) return value;

  const node: JsonObject = Object.fromEntries(
    Object.entries(value).map(([key, item]) => [key, extractComponents(item, components)]),
  );
  const { title, ...schema } = node;
  if (typeof title !== "string") return node;

  const reference = { $ref: `#/components/schemas/${title}` };
  const isNullable = Array.isArray(schema.type);
  components[title] = isNullable ? { ...schema, type: (schema.type as string[])[0] } : schema;
  return isNullable ? { anyOf: [reference, { type: "null" }] } : reference;
}

export async function registerOpenApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Waypost API", version: "1" },
      servers: [{ url: API_PREFIX }],
      security: [{ sessionToken: [] }],
      components: { securitySchemes: { sessionToken: { type: "http", scheme: "bearer" } } },
    },
    transform: ({ schema, url, route }) => ({
      url,
      schema: {
        ...schema,
        body: route.config?.multipartBody ?? schema.body,
        response: { ...(schema.response as JsonObject | undefined), default: ERROR_RESPONSE },
      },
    }),
  });
}

declare module "fastify" {
  interface FastifyContextConfig {
    /** Documents the body of a route that reads its parts itself, without validating it. */
    multipartBody?: object;
  }
}

/** Returns the OpenAPI document of a ready instance, with the WebSocket messages as schemas. */
export function buildOpenApiDocument(api: Api): JsonObject {
  const { paths, ...document } = api.swagger();
  const schemas: JsonObject = {};
  const referencingPaths = extractComponents(paths, schemas);
  extractComponents([ClientMessage, ServerMessage], schemas);
  const sortedSchemas = Object.entries(schemas).sort(([a], [b]) => a.localeCompare(b, "en"));
  const components = "components" in document ? document.components : undefined;
  return {
    ...document,
    "x-limits": LIMITS,
    paths: referencingPaths,
    components: { ...components, schemas: Object.fromEntries(sortedSchemas) },
  };
}
