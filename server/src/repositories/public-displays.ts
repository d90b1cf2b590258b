import sql from "sql-template-tag";

import type { Queryable, Transaction } from "./database.js";

export interface SlideshowPhoto {
  key: string;
  playerName: string;
  teamName: string | null;
  caption: string | null;
}

export async function findDisplayToken(
  database: Queryable,
  huntId: string,
): Promise<string | undefined> {
  const row = await database.queryOptional<{ token: string }>(sql`
    SELECT token FROM public_displays WHERE hunt_id = ${huntId}`);
  return row?.token;
}

export async function findDisplayedHuntId(
  database: Queryable,
  token: string,
): Promise<string | undefined> {
  const row = await database.queryOptional<{ huntId: string }>(sql`
    SELECT hunt_id FROM public_displays WHERE token = ${token}`);
  return row?.huntId;
}

export async function insertPublicDisplay(
  transaction: Transaction,
  huntId: string,
  token: string,
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO public_displays (hunt_id, token) VALUES (${huntId}, ${token})`);
}

/** Returns whether the hunt had a display. */
export async function deletePublicDisplay(
  transaction: Transaction,
  huntId: string,
): Promise<boolean> {
  return (
    (await transaction.execute(sql`DELETE FROM public_displays WHERE hunt_id = ${huntId}`)) > 0
  );
}

/** Lists the newest photos that are not hidden. */
export function listSlideshowPhotos(
  database: Queryable,
  huntId: string,
  limit: number,
): Promise<SlideshowPhoto[]> {
  return database.queryRows(sql`
    SELECT storage_key AS key, player.display_name AS player_name, competitors.team_name, caption
    FROM photos
    JOIN participant_profiles AS player ON player.id = photos.participant_id
    JOIN competitors ON competitors.id = player.competitor_id
    WHERE photos.hunt_id = ${huntId} AND NOT photos.hidden
    ORDER BY photos.created_at DESC, photos.id DESC
    LIMIT ${limit}`);
}
