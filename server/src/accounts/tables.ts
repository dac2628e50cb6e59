import type { NotNull } from "drizzle-orm";
import { bigint, pgTable, type PgUUIDBuilderInitial, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "../database/columns.ts";

export const users = pgTable("users", {
  id: uuid().primaryKey().defaultRandom(),
  /** Set only when the user has proved ownership, because sign-in links accounts by it. */
  email: text().unique(),
  displayName: text(),
  vipExpiresAt: instant(),
  /** The sync cursor. Every write of learner data increments it first. */
  revision: bigint({ mode: "number" }).notNull().default(0),
  createdAt: instant().notNull(),
});

/** The owner of a row. Deleting the user deletes the row. */
export function referenceUser(): NotNull<PgUUIDBuilderInitial<"">> {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: "cascade" });
}
