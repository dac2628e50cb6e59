import type { Database } from "./database.ts";

/** Returns a getter that builds a prepared statement once for each database. */
export function cacheStatement<Statement>(
  prepareStatement: (database: Database) => Statement
): (database: Database) => Statement {
  const statements = new WeakMap<Database, Statement>();
  return (database) => {
    const statement = statements.get(database) ?? prepareStatement(database);
    statements.set(database, statement);
    return statement;
  };
}
