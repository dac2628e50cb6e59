import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { stringify } from "csv-stringify/sync";
import { afterAll } from "vitest";

import { listCells, type Row } from "./rows.ts";

const rootDirectory = mkdtempSync(join(tmpdir(), "mebae-content-"));
afterAll(() => rmSync(rootDirectory, { recursive: true }));

export function createDirectory(contentsByFileName: Record<string, string | Buffer> = {}) {
  const directory = mkdtempSync(join(rootDirectory, "files-"));
  for (const [fileName, contents] of Object.entries(contentsByFileName)) {
    writeFileSync(join(directory, fileName), contents);
  }
  return directory;
}

export function createFile(fileName: string, contents: string | Buffer) {
  return join(createDirectory({ [fileName]: contents }), fileName);
}

export function formatTsv(rows: Row[]) {
  return stringify(listCells(rows), { delimiter: "\t" });
}

/** Writes each of `tables` to a file: 1.tsv, 2.tsv and so on. */
export function createContentDirectory(...tables: Row[][]) {
  return createDirectory(
    Object.fromEntries(tables.map((rows, index) => [`${index + 1}.tsv`, formatTsv(rows)]))
  );
}

/** Returns bytes that start like an MP3 file and differ by `label`. */
export function createMp3(label: string) {
  return Buffer.from(`ID3 recording of ${label}`);
}

export function createAudioDirectory(...names: string[]) {
  return createDirectory(Object.fromEntries(names.map((name) => [`${name}.mp3`, createMp3(name)])));
}
