import { readFile } from "node:fs/promises";

import type { Method } from "../support/test-user.js";

export interface JsonSchema {
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  anyOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
  required?: string[];
  items?: JsonSchema;
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  minItems?: number;
  maxItems?: number;
}

type Content = Partial<Record<string, { schema: JsonSchema }>>;

interface OpenApiOperation {
  operationId: string;
  parameters?: { name: string; in: string; required: boolean; schema: JsonSchema }[];
  requestBody?: { content: Content };
  responses: Record<string, { content?: Content }>;
}

export interface Operation {
  id: string;
  method: Method;
  /** With parameters in braces. */
  path: string;
  pathSchema: JsonSchema;
  querySchema: JsonSchema;
  bodySchema: JsonSchema | undefined;
  isUpload: boolean;
  responses: OpenApiOperation["responses"];
}

const documentText = await readFile(new URL("../../openapi.json", import.meta.url), "utf8");
const { components } = JSON.parse(documentText) as {
  components: { schemas: Record<string, JsonSchema> };
};

function parseWithReferences(text: string): unknown {
  return JSON.parse(text, (_key, value: { $ref?: string } | null) => {
    const name = value?.$ref?.split("/").at(-1);
    return name ? parseWithReferences(JSON.stringify(components.schemas[name])) : value;
  });
}

function getParameterSchema({ parameters = [] }: OpenApiOperation, location: string): JsonSchema {
  const located = parameters.filter((parameter) => parameter.in === location);
  return {
    type: "object",
    properties: Object.fromEntries(located.map(({ name, schema }) => [name, schema])),
    required: located.filter(({ required }) => required).map(({ name }) => name),
  };
}

const { paths } = parseWithReferences(documentText) as {
  paths: Record<string, Record<string, OpenApiOperation>>;
};

/** Every operation of the committed OpenAPI file. */
export const OPERATIONS: Operation[] = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({
    id: operation.operationId,
    method: method.toUpperCase() as Method,
    path,
    pathSchema: getParameterSchema(operation, "path"),
    querySchema: getParameterSchema(operation, "query"),
    bodySchema: operation.requestBody?.content["application/json"]?.schema,
    isUpload: operation.requestBody?.content["multipart/form-data"] !== undefined,
    responses: operation.responses,
  })),
);
