import { attempt } from "es-toolkit";
import { z } from "zod";

import { type ContentIssue, InvalidContentError } from "../errors.ts";
import { readTables } from "../spreadsheets/readTables.ts";
import type { TableRow } from "../spreadsheets/TableRow.ts";

export interface SpokenWord {
  spelling: string;
  reading: string;
}

const FILE_SUFFIXES = "abcdefghijkl";
/** Rejects `行く（いく/ゆく）`, because the index does not say which reading was recorded. */
const EXAMPLE_LABEL = /^[*~]?(.+?)\s*（([^/]+)）$/;

const examplesSchema = z.array(z.tuple([z.string()], z.unknown()));

function readExampleLabels(row: TableRow): string[] {
  const [, examples] = attempt(() => examplesSchema.parse(JSON.parse(row.getText("examples"))));
  if (!examples) {
    row.reportError("examples", "expected a JSON array of [word, meaning] pairs");
  }
  return examples?.map(([label]) => label.trim()) ?? [];
}

/** Reads Kanji alive's ka_data.csv into a map from file name, without extension, to word. */
export async function readKanjiAliveIndex(filePath: string): Promise<Map<string, SpokenWord>> {
  const issues: ContentIssue[] = [];
  const tables = await readTables(filePath, [{ columns: ["kanji", "kname", "examples"] }], issues);
  const wordsByFileName = new Map<string, SpokenWord>();
  for (const row of tables.flatMap((table) => table.rows)) {
    for (const [index, label] of readExampleLabels(row).entries()) {
      const [, spelling, reading] = EXAMPLE_LABEL.exec(label) ?? [];
      const fileName = `${row.getText("kname")}_06_${FILE_SUFFIXES.charAt(index)}`;
      if (spelling && reading) {
        wordsByFileName.set(fileName, { spelling, reading });
      }
    }
  }
  if (issues.length > 0) {
    throw new InvalidContentError(issues);
  }
  return wordsByFileName;
}
