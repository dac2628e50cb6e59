import { boolean, index, pgTable, primaryKey, text } from "drizzle-orm/pg-core";

import { referenceUser } from "../accounts/tables.ts";
import { instant } from "../database/columns.ts";
import type { StoreName } from "./store.ts";

export const subscriptions = pgTable(
  "subscriptions",
  {
    store: text().$type<StoreName>().notNull(),
    purchaseId: text().notNull(),
    userId: referenceUser(),
    productId: text().notNull(),
    /** The end of the access that this subscription grants. Null if it never granted any. */
    expiresAt: instant(),
    /** A subscription that a plan change replaced grants nothing, whatever the store reports. */
    isReplaced: boolean().notNull().default(false),
    /** When the request for the stored state was sent to the store. */
    checkedAt: instant().notNull(),
    /** Null once the subscription has ended. */
    nextCheckAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.purchaseId] }),
    index().on(table.userId),
    index().on(table.nextCheckAt),
  ]
);
