import sql from "sql-template-tag";

import type { User } from "../domain/users.js";
import type { Queryable, Transaction } from "./database.js";

const USER_COLUMNS = sql`
  id, display_name, avatar_key, recovery_code_hash IS NOT NULL AS has_recovery_code, created_at`;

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

export function findUserByRecoveryCode(
  database: Queryable,
  recoveryCodeHash: Buffer,
): Promise<User | undefined> {
  return database.queryOptional(sql`
    SELECT ${USER_COLUMNS} FROM users WHERE recovery_code_hash = ${recoveryCodeHash}`);
}

export async function updateRecoveryCode(
  database: Queryable,
  userId: string,
  recoveryCodeHash: Buffer,
): Promise<void> {
  await database.execute(sql`
    UPDATE users SET recovery_code_hash = ${recoveryCodeHash} WHERE id = ${userId}`);
}

/** Blocks edits of the user, and every new row that would reference it, until `transaction` ends. */
export async function lockUser(transaction: Transaction, userId: string): Promise<void> {
  await transaction.execute(sql`SELECT FROM users WHERE id = ${userId} FOR UPDATE`);
}

export async function deleteUser(transaction: Transaction, userId: string): Promise<void> {
  await transaction.execute(sql`DELETE FROM users WHERE id = ${userId}`);
}
