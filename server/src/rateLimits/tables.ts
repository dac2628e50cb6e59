import { integer, pgTable, varchar } from "drizzle-orm/pg-core";

import { instant } from "../database/columns.ts";

/**
 * rate-limiter-flexible fixes the columns and their order. A migration makes the table UNLOGGED,
 * so that counting a request waits for no disk write.
 */
export const rateLimitCounters = pgTable("rate_limit_counters", {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: instant(),
});
