import {
  type Static,
  type TObject,
  type TProperties,
  type TSchema,
  type TUnsafe,
  Type,
} from "typebox";

import { ERROR_STATUSES, type ErrorCode } from "../../domain/errors.js";
import { Id } from "../../domain/value-schemas.js";
import type { Page } from "../../usecases/pagination.js";

/** A time in a response. The serializer writes the `Date` as RFC 3339. */
export const Time = Type.Unsafe<Date>({ type: "string", format: "date-time" });

/** Uses a type array, which the response serializer handles much faster than `anyOf`. */
export function makeNullable<Schema extends TSchema>(
  schema: Schema,
): TUnsafe<Static<Schema> | null> {
  const { type } = schema as { type?: string };
  return Type.Unsafe<Static<Schema> | null>({ ...schema, type: [type, "null"] });
}

export function createEnum<const Value extends string>(
  title: string,
  values: readonly Value[],
): TUnsafe<Value> {
  return Type.Unsafe<Value>({ title, type: "string", enum: values });
}

/** A request body that refuses unknown fields. `title` names it in the OpenAPI file. */
export function createBody<Properties extends TProperties>(
  title: string,
  properties: Properties,
): TObject<Properties> {
  return Type.Object(properties, { title, additionalProperties: false });
}

export function createPage<Item extends TSchema>(item: Item): TUnsafe<Page<Static<Item>>> {
  return Type.Unsafe<Page<Static<Item>>>(
    Type.Object({ items: Type.Array(item), nextCursor: makeNullable(Type.String()) }),
  );
}

export const PAGE_PARAMETERS = {
  cursor: Type.Optional(Type.String({ maxLength: 8000 })),
  limit: Type.Optional(Type.Integer({ minimum: 1, maximum: 100 })),
};

export const PageQuery = Type.Object(PAGE_PARAMETERS);

export const HuntParams = Type.Object({ huntId: Id });

/** An id that the app generates, so that a retried request applies once. */
export const ClientId = Type.String({ format: "uuid" });

export const REPEATABLE_FIELDS = { clientId: Type.Optional(ClientId) };

export const CopyRequest = createBody("CopyRequest", REPEATABLE_FIELDS);

export const NoContent = Type.Unsafe<undefined>({ type: "null", description: "No content" });

export const ErrorResponse = Type.Object(
  {
    code: createEnum("ErrorCode", Object.keys(ERROR_STATUSES) as ErrorCode[]),
    message: Type.String(),
  },
  { title: "ErrorResponse" },
);
