import assert from "node:assert";

import { sql } from "drizzle-orm";
import { z } from "zod";

import type { Database, Transaction } from "../database/database.ts";
import { users } from "./tables.ts";

export const userSchema = z
  .object({ id: z.uuid(), email: z.string().nullable(), displayName: z.string().nullable() })
  .meta({ id: "User" });
export type User = z.infer<typeof userSchema>;

export const userColumns = { id: users.id, email: users.email, displayName: users.displayName };

/** Returns the user who has `values.email`, or a new user. */
export async function findOrCreateUser(
  database: Database | Transaction,
  values: Pick<typeof users.$inferInsert, "email" | "displayName" | "createdAt">
): Promise<User> {
  const [user] = await database
    .insert(users)
    .values(values)
    .onConflictDoUpdate({
      target: users.email,
      set: { displayName: sql`coalesce(${users.displayName}, excluded.display_name)` },
    })
    .returning(userColumns);
  assert(user, "An upsert returns its row");
  return user;
}
