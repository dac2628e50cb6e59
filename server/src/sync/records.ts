import { getTableColumns, type Table } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import { escapeIdentifier } from "pg";

/** A row of a synced table as the API represents it. */
export type SyncedRecord<Source extends Table> = Omit<
  Source["$inferSelect"],
  "userId" | "revision"
>;

/** `field` and `column` are quoted SQL identifiers: the JSON property and the table column. */
interface RecordColumn {
  field: string;
  column: string;
  sqlType: string;
}

export function quoteColumnName(fieldName: string): string {
  return escapeIdentifier(toSnakeCase(fieldName));
}

export function listRecordColumns(table: Table): RecordColumn[] {
  return Object.entries(getTableColumns(table))
    .filter(([fieldName]) => fieldName !== "userId" && fieldName !== "revision")
    .map(([fieldName, column]) => ({
      field: escapeIdentifier(fieldName),
      column: quoteColumnName(fieldName),
      sqlType: column.getSQLType(),
    }));
}
