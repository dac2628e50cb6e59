import { randomInt } from "node:crypto";

import { and, eq, gt, sql } from "drizzle-orm";

import type { Dependencies } from "../dependencies.ts";
import { ApiError } from "../http/errors.ts";
import { computeKeyedHash } from "../keyedHash.ts";
import type { CodeMessageTemplate } from "../mail/messages.ts";
import { enforceRateLimit } from "../rateLimits/enforcement.ts";
import { MINUTE_MS } from "../time.ts";
import { CODE_LENGTH } from "./schemas.ts";
import { emailCodes } from "./tables.ts";

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

/** A code is valid only for the purpose that its mail named. */
interface CodeRecipient {
  purpose: "signIn" | "accountDeletion";
  email: string;
}

function computeHashes(
  { purpose, email }: CodeRecipient,
  code: string,
  secretKey: string
): { recipientHash: string; codeHash: string } {
  return {
    recipientHash: computeKeyedHash(`${purpose}:${email}`, secretKey),
    codeHash: computeKeyedHash(`${purpose}:${email}:${code}`, secretKey),
  };
}

/** Mails a new code. It replaces the previous code only once the mail has been accepted. */
export async function sendEmailCode(
  recipient: CodeRecipient,
  composeMessage: CodeMessageTemplate,
  dependencies: Dependencies
): Promise<void> {
  const { database, mailer, secretKey, getTime } = dependencies;
  await enforceRateLimit("codesPerEmail", recipient.email, dependencies);
  await enforceRateLimit("dailyCodesPerEmail", recipient.email, dependencies);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
  await mailer.sendMail(recipient.email, composeMessage(code, CODE_LIFETIME_MINUTES));
  const row = {
    ...computeHashes(recipient, code, secretKey),
    remainingAttemptCount: MAX_ATTEMPT_COUNT,
    expiresAt: getTime() + CODE_LIFETIME_MINUTES * MINUTE_MS,
  };
  await database
    .insert(emailCodes)
    .values(row)
    .onConflictDoUpdate({ target: emailCodes.recipientHash, set: row });
}

/**
 * Throws unless `code` is the recipient's current code. One statement spends an attempt, or all
 * of them on a match, so parallel requests can neither exceed the limit nor use a code twice.
 */
export async function consumeEmailCode(
  recipient: CodeRecipient,
  code: string,
  { database, secretKey, getTime }: Dependencies
): Promise<void> {
  const { recipientHash, codeHash } = computeHashes(recipient, code, secretKey);
  const isMatch = sql<boolean>`${emailCodes.codeHash} = ${codeHash}`;
  const [attempt] = await database
    .update(emailCodes)
    .set({
      remainingAttemptCount: sql`
        CASE WHEN ${isMatch} THEN 0 ELSE ${emailCodes.remainingAttemptCount} - 1 END`,
    })
    .where(
      and(
        eq(emailCodes.recipientHash, recipientHash),
        gt(emailCodes.remainingAttemptCount, 0),
        gt(emailCodes.expiresAt, getTime())
      )
    )
    .returning({ isMatch });
  if (!attempt) {
    throw new ApiError("code_expired", "The code is expired, used or out of attempts");
  }
  if (!attempt.isMatch) {
    throw new ApiError("invalid_code", "The code does not match");
  }
}
