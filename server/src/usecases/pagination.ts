import type { Static, TSchema } from "typebox";
import { Value } from "typebox/value";

import { DomainError } from "../domain/errors.js";

const DEFAULT_PAGE_SIZE = 50;

export interface PageRequest {
  cursor?: string;
  limit?: number;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Wraps a list that a product limit keeps within one page. */
export function toSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

function decodeCursor<Schema extends TSchema>(schema: Schema, cursor: string): Static<Schema> {
  try {
    const key: unknown = JSON.parse(Buffer.from(cursor, "base64url").toString());
    Value.Assert(schema, key);
    return key;
  } catch (error) {
    throw new DomainError("invalid_request", "cursor is not a nextCursor of this list", {
      cause: error,
    });
  }
}

interface PageSource<Schema extends TSchema, Row> {
  /** Validates the sort key that a cursor holds. */
  keySchema: Schema;
  /** Returns a row's sort key. A date becomes an ISO string. */
  getKey: (row: NoInfer<Row>) => (string | number | Date)[];
  listRows: (range: { after: Static<Schema> | undefined; limit: number }) => Promise<Row[]>;
}

/** Reads one page of a keyset-paginated list. */
export async function readPage<Schema extends TSchema, Row>(
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageRequest,
  { keySchema, getKey, listRows }: PageSource<Schema, Row>,
): Promise<Page<Row>> {
  const after = cursor === undefined ? undefined : decodeCursor(keySchema, cursor);
  const rows = await listRows({ after, limit: limit + 1 });
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) return toSinglePage(items);
  return { items, nextCursor: Buffer.from(JSON.stringify(getKey(lastItem))).toString("base64url") };
}
