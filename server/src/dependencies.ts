import type { Logger } from "pino";

import type { Database } from "./database/database.ts";

export interface Dependencies {
  database: Database;
  logger: Logger;
  /** Returns the current time in Unix milliseconds. */
  getTime: () => number;
  audioDirectory: string;
}
