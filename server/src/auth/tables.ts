import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { users } from "../accounts/tables.ts";
import { instant } from "../database/columns.ts";

export const sessions = pgTable(
  "sessions",
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);
