import sql, { type Sql } from "sql-template-tag";

import { unnestItems } from "./batch-rows.js";

/** Selects a competitor's rows that changed after `afterVersion`. */
export interface CompetitorVersion {
  id: string;
  afterVersion: number;
}

/** Returns a `FROM` item named `competitor`, with the columns `id` and `after_version`. */
export function unnestCompetitorVersions(competitors: CompetitorVersion[]): Sql {
  return sql`(
    SELECT id, "afterVersion" FROM ${unnestItems(competitors, sql`id uuid, "afterVersion" int`)}
  ) AS competitor (id, after_version)`;
}
