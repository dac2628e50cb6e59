import { getTableName, type Table } from "drizzle-orm";

import type { Database } from "../database/database.ts";
import { requireAccount } from "../http/errors.ts";
import { listRecordColumns, quoteColumnName, type SyncedRecord } from "./records.ts";
import type { ReviewEvent } from "./schemas.ts";

export interface RecordWriter<Item> {
  /** The fields that identify a record among those of one user. */
  keyFields: (keyof Item & string)[];
  /** Stores the records atomically and returns the user's new revision. */
  writeRecords: (database: Database, userId: string, records: Item[]) => Promise<number>;
}

/**
 * A write is one statement. Its first step, `owner`, increments the user's revision and so locks
 * the user's row until the commit: the writes of one user commit in revision order.
 * `steps` are further WITH queries, which read the records from the JSON parameter $2.
 */
function createWriter<Item>(
  name: string,
  keyFields: (keyof Item & string)[],
  steps: string
): RecordWriter<Item> {
  const text = `
    WITH owner AS (UPDATE users SET revision = revision + 1 WHERE id = $1 RETURNING id, revision),
    ${steps}
    SELECT revision FROM owner`;
  return {
    keyFields,
    async writeRecords(database, userId, records) {
      const values = [userId, JSON.stringify(records)];
      const { rows } = await database.$client.query<{ revision: string }>({ name, text, values });
      return Number(requireAccount(rows[0]).revision);
    },
  };
}

/** Ignores known event ids, and adds only the inserted events to the daily totals. */
export const eventWriter = createWriter<ReviewEvent>(
  "append_review_events",
  ["id"],
  `inserted AS (
    INSERT INTO review_events (user_id, revision, id, word_id, mode, correct, at, local_date, batch_index)
    SELECT owner.id, owner.revision, incoming.*
    FROM owner, ROWS FROM (
      json_to_recordset($2)
      AS (id uuid, "wordId" text, mode text, correct boolean, at bigint, "localDate" date)
    ) WITH ORDINALITY AS incoming
    ON CONFLICT DO NOTHING
    RETURNING user_id, revision, local_date, correct
  ),
  totals AS (
    INSERT INTO daily_totals AS stored (user_id, revision, local_date, answer_count, correct_count)
    SELECT user_id, revision, local_date, count(*), count(*) FILTER (WHERE correct)
    FROM inserted
    GROUP BY user_id, revision, local_date
    ON CONFLICT (user_id, local_date) DO UPDATE SET
      revision = excluded.revision,
      answer_count = stored.answer_count + excluded.answer_count,
      correct_count = stored.correct_count + excluded.correct_count
  )`
);

/**
 * Returns an SQL value over the columns of the row named `row`. Of two records with one key the
 * greater value wins; on a tie the record that arrived first stays.
 */
export type Precedence = (row: string) => string;

/**
 * Creates a writer that upserts into `table`. A stored row gets the new revision even when the
 * uploaded record loses, so that the uploader's next pull brings the winner.
 */
export function createMergeWriter<Target extends Table>(
  table: Target,
  keyFields: (keyof SyncedRecord<Target> & string)[],
  getPrecedence: Precedence
): RecordWriter<SyncedRecord<Target>> {
  const recordColumns = listRecordColumns(table);
  const columnList = recordColumns.map(({ column }) => column).join();
  const fieldDefinitions = recordColumns.map(({ field, sqlType }) => `${field} ${sqlType}`).join();
  const keyList = ["userId", ...keyFields].map(quoteColumnName).join();
  const uploadWins = `${getPrecedence("excluded")} > ${getPrecedence("stored")}`;
  const assignments = recordColumns.map(
    ({ column }) =>
      `${column} = CASE WHEN ${uploadWins} THEN excluded.${column} ELSE stored.${column} END`
  );
  // An upsert cannot change a row twice, so DISTINCT ON resolves conflicts within the batch.
  return createWriter(
    `merge_${getTableName(table)}`,
    keyFields,
    `incoming (user_id, revision, ${columnList}, batch_index) AS (
      SELECT * FROM owner, ROWS FROM (json_to_recordset($2) AS (${fieldDefinitions})) WITH ORDINALITY
    ),
    merged AS (
      INSERT INTO ${getTableName(table)} AS stored (user_id, revision, ${columnList})
      SELECT DISTINCT ON (${keyList}) user_id, revision, ${columnList}
      FROM incoming
      ORDER BY ${keyList}, ${getPrecedence("incoming")} DESC, batch_index
      ON CONFLICT (${keyList}) DO UPDATE SET revision = excluded.revision, ${assignments.join()}
    )`
  );
}
