import { bigint, pgTable, text, uuid } from "drizzle-orm/pg-core";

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
