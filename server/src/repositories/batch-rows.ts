import sql, { type Sql } from "sql-template-tag";

/**
 * Returns a `FROM` item named `input`, with a row for each of `items`. `columns` declares the
 * properties to read, and `item_index` is the row's index in `items`.
 *
 * The `ARRAY` subquery hides the number of items from the planner. It then assumes 10, and keeps
 * one plan of index lookups, where it would otherwise plan each small batch anew.
 */
export function unnestItems(items: readonly object[], columns: Sql): Sql {
  return sql`(
    SELECT ordinal::int - 1 AS item_index, record.*
    FROM unnest(ARRAY(SELECT json_array_elements(${JSON.stringify(items)})))
        WITH ORDINALITY AS element (item, ordinal),
      json_to_record(item) AS record (${columns})
  ) AS input`;
}

export type WithItemIndex<Row> = Row & { itemIndex: number };

/** Returns the row of each of `items`, or undefined for an item that has none. */
export function alignRows<Row>(
  items: readonly unknown[],
  rows: WithItemIndex<Row>[],
): (Row | undefined)[] {
  const rowsByIndex = new Map(rows.map((row) => [row.itemIndex, row]));
  return items.map((_item, index) => rowsByIndex.get(index));
}
