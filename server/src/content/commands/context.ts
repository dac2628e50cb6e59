import type { Database } from "../../database/database.ts";
import type { ProgressListener } from "../progress.ts";

export interface CommandContext {
  /** The default input of `validate` and `import`. */
  contentDirectory: string;
  audioDirectory: string;
  /** Connects on the first call, so that `validate` and `--help` need no database. */
  getDatabase: () => Promise<Database>;
  onProgress?: ProgressListener;
}
