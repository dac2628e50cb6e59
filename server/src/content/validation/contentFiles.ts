import { readdirSync, statSync } from "node:fs";
import { basename, join, resolve } from "node:path";
import { fileURLToPath } from "node:url";

import { uniqBy } from "es-toolkit";

import { InputError } from "../errors.ts";

export const BUNDLED_CONTENT_DIRECTORY = fileURLToPath(
  new URL("../../../content", import.meta.url)
);

/** Excludes hidden files and the `~$` lock files of an open workbook. */
const TABLE_FILE_NAME = /^[^.~].*\.(tsv|csv|xlsx)$/i;

function expandPath(path: string): string[] {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats) {
    throw new InputError(`${path}: no such file or directory`);
  }
  if (!stats.isDirectory()) {
    return [path];
  }
  const filePaths = readdirSync(path, { recursive: true, encoding: "utf8" })
    .filter((relativePath) => TABLE_FILE_NAME.test(basename(relativePath)))
    .map((relativePath) => join(path, relativePath));
  if (filePaths.length === 0) {
    throw new InputError(`${path}: no .tsv, .csv or .xlsx file`);
  }
  return filePaths.toSorted();
}

/** Replaces each directory in `paths` with the table files under it. */
export function listContentFiles(paths: string[]): string[] {
  return uniqBy(paths.flatMap(expandPath), (filePath) => resolve(filePath));
}
