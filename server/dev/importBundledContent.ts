import { createHash } from "node:crypto";
import { readFile } from "node:fs/promises";

import { eq } from "drizzle-orm";

import { importContent } from "../src/content/importing/importContent.ts";
import { changeContent } from "../src/content/publishing/changeContent.ts";
import { bundledContent } from "../src/content/tables.ts";
import {
  BUNDLED_CONTENT_DIRECTORY,
  listContentFiles,
} from "../src/content/validation/contentFiles.ts";
import { parseContent } from "../src/content/validation/parseContent.ts";
import type { Database } from "../src/database/database.ts";

async function hashFiles(filePaths: string[]): Promise<string> {
  const hash = createHash("sha256");
  for (const filePath of filePaths) {
    hash.update(await readFile(filePath));
  }
  return hash.digest("hex");
}

/** Imports `directory` if its files changed since the last call, and returns whether it did. */
export async function importBundledContent(
  database: Database,
  directory = BUNDLED_CONTENT_DIRECTORY
): Promise<boolean> {
  const filePaths = listContentFiles([directory]);
  const digest = await hashFiles(filePaths);
  if ((await database.$count(bundledContent, eq(bundledContent.digest, digest))) > 0) {
    return false;
  }

  const content = await parseContent(filePaths);
  await changeContent(database, async (transaction) => {
    await importContent(transaction, content);
    await transaction.delete(bundledContent);
    await transaction.insert(bundledContent).values({ digest });
  });
  return true;
}
