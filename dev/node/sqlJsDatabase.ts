import initSqlJs from "sql.js";

import type { SqlDatabase, SqlParameter } from "../../services/sqlDatabase";

/** An in-memory SQLite for tests and benchmarks. */
export async function openSqlJsDatabase(): Promise<SqlDatabase> {
  const { Database } = await initSqlJs();
  const database = new Database();
  return {
    async query<Row>(sql: string, parameters: SqlParameter[] = []) {
      const statement = database.prepare(sql, parameters);
      const rows: Row[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject() as Row);
      }
      statement.free();
      return rows;
    },
    async executeTransaction(statements) {
      database.run("BEGIN");
      try {
        statements.forEach(({ sql, parameters }) => database.run(sql, parameters));
        database.run("COMMIT");
      } catch (error) {
        database.run("ROLLBACK");
        throw error;
      }
    },
  };
}
