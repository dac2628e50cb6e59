import { eq } from "drizzle-orm";

import { attemptRevocation, queueRevocations } from "../auth/revocations.ts";
import { runTransaction } from "../database/database.ts";
import type { Dependencies } from "../dependencies.ts";
import { users } from "./tables.ts";

/** Deletes the user and, by cascade, all of the user's rows; then revokes Apple's tokens. */
export async function deleteAccount(userId: string, dependencies: Dependencies): Promise<void> {
  const refreshTokens = await runTransaction(dependencies.database, async (transaction) => {
    const queuedTokens = await queueRevocations(transaction, userId, dependencies.getTime());
    await transaction.delete(users).where(eq(users.id, userId));
    return queuedTokens;
  });
  await Promise.all(refreshTokens.map((token) => attemptRevocation(token, dependencies)));
}

/** Returns whether an account had the address. */
export async function deleteAccountByEmail(
  email: string,
  dependencies: Dependencies
): Promise<boolean> {
  const [user] = await dependencies.database.select().from(users).where(eq(users.email, email));
  if (user) {
    await deleteAccount(user.id, dependencies);
  }
  return user !== undefined;
}
