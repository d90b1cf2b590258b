import sql from "sql-template-tag";

import type { Queryable } from "./database.js";

export async function pingDatabase(database: Queryable): Promise<void> {
  await database.execute(sql`SELECT 1`);
}
