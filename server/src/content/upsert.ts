import { getTableColumns, type SQL, sql, type SQLChunk } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgTable } from "drizzle-orm/pg-core";
import { chunk } from "es-toolkit";

import type { Transaction } from "../database/database.ts";

export const BATCH_SIZE = 1000;

export interface ChangeCounts {
  addedCount: number;
  changedCount: number;
  unchangedCount: number;
}

/** Sends the rows as one JSON parameter, which is much faster than one parameter per value. */
function buildUpsertStatement(table: PgTable, rows: object[]): SQL {
  const columns = Object.entries(getTableColumns(table)).map(([key, column]) => ({
    key,
    column,
    name: sql.identifier(toSnakeCase(key)),
  }));
  const joinColumns = (format: (entry: (typeof columns)[number]) => SQLChunk): SQL =>
    sql.join(columns.map(format), sql`, `);
  const names = joinColumns(({ name }) => name);
  const newValues = joinColumns(({ name }) => sql`excluded.${name}`);
  const fields = joinColumns(
    ({ key, column }) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`
  );
  // xmax is 0 in an inserted row and not in an updated one.
  return sql`
    INSERT INTO ${table} (${names})
    SELECT * FROM json_to_recordset(${JSON.stringify(rows)}) AS input(${fields})
    ON CONFLICT (${columns.find(({ column }) => column.primary)?.name})
    DO UPDATE SET (${names}) = ROW(${newValues})
    WHERE (${joinColumns(({ column }) => column)}) IS DISTINCT FROM (${newValues})
    RETURNING xmax = 0 AS "isAdded"`;
}

/** Inserts `rows` or updates them by primary key. A row that is already equal is not written. */
export async function upsertRows<Table extends PgTable>(
  transaction: Transaction,
  table: Table,
  rows: Table["$inferSelect"][],
  onProgress?: (fraction: number) => void
): Promise<ChangeCounts> {
  const counts = { addedCount: 0, changedCount: 0, unchangedCount: 0 };
  const batches = chunk(rows, BATCH_SIZE);
  for (const [batchIndex, batch] of batches.entries()) {
    const result = await transaction.execute<{ isAdded: boolean }>(
      buildUpsertStatement(table, batch)
    );
    const addedCount = result.rows.filter((row) => row.isAdded).length;
    counts.addedCount += addedCount;
    counts.changedCount += result.rows.length - addedCount;
    counts.unchangedCount += batch.length - result.rows.length;
    onProgress?.((batchIndex + 1) / batches.length);
  }
  return counts;
}
