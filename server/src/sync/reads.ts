import { eq, type SQL, sql, type Table } from "drizzle-orm";

import { users } from "../accounts/tables.ts";
import type { Database } from "../database/database.ts";
import { cacheStatement } from "../database/statements.ts";
import { requireAccount } from "../http/errors.ts";
import { listRecordColumns, type SyncedRecord } from "./records.ts";
import type { LearnerData, ReviewEvent } from "./schemas.ts";
import * as tables from "./tables.ts";

/** A cursor above the user's revision predates a restore from a backup, and counts as 0. */
const cursor = sql`
  CASE WHEN ${sql.placeholder("since")}::bigint > users.revision THEN 0
  ELSE ${sql.placeholder("since")}::bigint END`;

function selectChangedRows(table: Table): SQL {
  const fields = listRecordColumns(table).map(({ column, field }) => `${column} AS ${field}`);
  return sql`
    SELECT ${sql.raw(fields.join())} FROM ${table}
    WHERE user_id = users.id AND revision > ${cursor}`;
}

function selectRecords<Source extends Table>(table: Source): SQL<SyncedRecord<Source>[]> {
  return sql`(SELECT coalesce(json_agg(changed), '[]') FROM (${selectChangedRows(table)}) changed)`;
}

function selectRecord<Source extends Table>(table: Source): SQL<SyncedRecord<Source> | null> {
  return sql`(SELECT to_json(changed) FROM (${selectChangedRows(table)}) changed)`;
}

const getChangesStatement = cacheStatement((database) =>
  database
    .select({
      revision: users.revision,
      settings: selectRecord(tables.settings),
      plan: selectRecord(tables.plans),
      diagnosis: selectRecord(tables.diagnoses),
      progress: selectRecords(tables.wordProgress),
      memberships: selectRecords(tables.forestMemberships),
      verifications: selectRecords(tables.verifications),
      rewardClaims: selectRecords(tables.rewardClaims),
      mockTests: selectRecords(tables.mockTests),
      gameScores: selectRecords(tables.gameScores),
      dailyTotals: selectRecords(tables.dailyTotals),
    })
    .from(users)
    .where(eq(users.id, sql.placeholder("userId")))
    .prepare("read_changes")
);

/**
 * Reads the rows written after the revision `since`. This must stay one statement: the rows and
 * the returned revision have to come from one snapshot, or a concurrent write is skipped forever.
 */
export async function readChanges(
  database: Database,
  userId: string,
  since: number
): Promise<LearnerData> {
  const [changes] = await getChangesStatement(database).execute({ userId, since });
  return requireAccount(changes);
}

export function readEvents(database: Database, userId: string): Promise<ReviewEvent[]> {
  const { id, wordId, mode, correct, at, localDate, revision, batchIndex } = tables.reviewEvents;
  return database
    .select({ id, wordId, mode, correct, at, localDate })
    .from(tables.reviewEvents)
    .where(eq(tables.reviewEvents.userId, userId))
    .orderBy(revision, batchIndex);
}
