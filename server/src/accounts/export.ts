import { eq } from "drizzle-orm";
import { z } from "zod";

import { identities } from "../auth/tables.ts";
import { storeNameSchema } from "../billing/store.ts";
import { subscriptions } from "../billing/tables.ts";
import type { Dependencies } from "../dependencies.ts";
import { requireAccount } from "../http/errors.ts";
import { instantSchema } from "../schemas.ts";
import { readChanges, readEvents } from "../sync/reads.ts";
import { learnerDataSchema, reviewEventSchema } from "../sync/schemas.ts";
import { users } from "./tables.ts";
import { userColumns, userSchema } from "./users.ts";
import { getVipStatus, vipStatusSchema } from "./vipStatus.ts";

export const accountExportSchema = learnerDataSchema
  .extend({
    exportedAt: instantSchema,
    user: userSchema,
    createdAt: instantSchema,
    identities: z.array(
      z.object({ provider: z.enum(identities.provider.enumValues), subject: z.string() })
    ),
    vip: vipStatusSchema,
    subscriptions: z.array(
      z.object({
        store: storeNameSchema,
        productId: z.string(),
        expiresAt: instantSchema.nullable(),
      })
    ),
    events: z.array(reviewEventSchema),
  })
  .meta({ id: "AccountExport" });

export async function exportAccount(
  userId: string,
  { database, getTime }: Dependencies
): Promise<z.infer<typeof accountExportSchema>> {
  const [account] = await database
    .select({ user: userColumns, createdAt: users.createdAt, vipExpiresAt: users.vipExpiresAt })
    .from(users)
    .where(eq(users.id, userId));
  const { user, createdAt, vipExpiresAt } = requireAccount(account);
  const { store, productId, expiresAt } = subscriptions;
  return {
    exportedAt: getTime(),
    user,
    createdAt,
    identities: await database
      .select({ provider: identities.provider, subject: identities.subject })
      .from(identities)
      .where(eq(identities.userId, userId)),
    vip: getVipStatus(vipExpiresAt, getTime()),
    subscriptions: await database
      .select({ store, productId, expiresAt })
      .from(subscriptions)
      .where(eq(subscriptions.userId, userId)),
    ...(await readChanges(database, userId, 0)),
    events: await readEvents(database, userId),
  };
}
