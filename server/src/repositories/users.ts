import sql from "sql-template-tag";

import type { User } from "../domain/users.js";
import type { Queryable } from "./database.js";

const USER_COLUMNS = sql`id, display_name, avatar_key, created_at`;

export function insertUser(
  database: Queryable,
  user: Pick<User, "displayName" | "createdAt">,
): Promise<User> {
  return database.queryOne(sql`
    INSERT INTO users (display_name, created_at) VALUES (${user.displayName}, ${user.createdAt})
    RETURNING ${USER_COLUMNS}`);
}

export function findUser(database: Queryable, userId: string): Promise<User | undefined> {
  return database.queryOptional(sql`SELECT ${USER_COLUMNS} FROM users WHERE id = ${userId}`);
}

export async function updateUser(database: Queryable, user: User): Promise<void> {
  await database.execute(sql`
    UPDATE users SET display_name = ${user.displayName}, avatar_key = ${user.avatarKey}
    WHERE id = ${user.id}`);
}
