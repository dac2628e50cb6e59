import type { SqlDatabase, SqlParameter } from "../../services/sqlDatabase";

/** A subquery over a JSON array parameter, for `IN` lists of any length. */
export const JSON_LIST = "(SELECT value FROM json_each(?))";

/** Runs a query that selects a `json` column, and parses that column. */
export async function queryJson<Value>(
  database: SqlDatabase,
  sql: string,
  parameters: SqlParameter[]
): Promise<Value[]> {
  const rows = await database.query<{ json: string }>(sql, parameters);
  return rows.map((row): Value => JSON.parse(row.json));
}
