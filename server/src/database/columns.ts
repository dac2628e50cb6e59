import { bigint, type PgBigInt53BuilderInitial } from "drizzle-orm/pg-core";

/** An instant in Unix milliseconds, the unit of the API. */
export function instant(): PgBigInt53BuilderInitial<""> {
  return bigint({ mode: "number" });
}
