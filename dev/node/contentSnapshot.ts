// What the server's content routes answer for the bundled word bank, as files.
import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import type { ForestContent, WordPage } from "../../api/schema.generated";
import type { ExamItem, JlptLevel, Kanji, Word } from "../../domain/content";
import type { Locale } from "../../domain/locale";
import type { KanjiByCharacter } from "../../domain/questions/readingEdits";
import type { SharedForestId } from "../../storage/content/packs";

const SERVER_DIRECTORY = join(__dirname, "../../server");
const SNAPSHOT_DIRECTORY = join(__dirname, "../../node_modules/.cache/content-snapshot");
const HASH_PATH = join(SNAPSHOT_DIRECTORY, "source-hash");

function hashSources(): string {
  const hash = createHash("sha256");
  for (const directory of ["content", "src/content"]) {
    const entries = readdirSync(join(SERVER_DIRECTORY, directory), {
      recursive: true,
      withFileTypes: true,
    });
    const paths = entries
      .filter((entry) => entry.isFile())
      .map((entry) => join(entry.parentPath, entry.name));
    paths.sort().forEach((path) => hash.update(readFileSync(path)));
  }
  return hash.digest("hex");
}

/** Exports the snapshot again when the content or its server code has changed. Needs PostgreSQL. */
export function updateContentSnapshot(): void {
  const sourceHash = hashSources();
  if (!existsSync(HASH_PATH) || readFileSync(HASH_PATH, "utf8") !== sourceHash) {
    execFileSync("npm", ["run", "--silent", "snapshot", "--", SNAPSHOT_DIRECTORY], {
      cwd: SERVER_DIRECTORY,
      stdio: "inherit",
    });
    writeFileSync(HASH_PATH, sourceHash);
  }
}

export function readSnapshotFile<Content>(name: string): Content {
  return JSON.parse(readFileSync(join(SNAPSHOT_DIRECTORY, `${name}.json`), "utf8"));
}

export function readSnapshotWords(level: JlptLevel, locale: Locale = "en"): Word[] {
  return readSnapshotFile<WordPage>(`${locale}/words-${level}`).words;
}

export function readSnapshotForest(forestId: SharedForestId, locale: Locale = "en"): ForestContent {
  return readSnapshotFile(`${locale}/forest-${forestId}`);
}

export function readSnapshotKanji(locale: Locale = "en"): KanjiByCharacter {
  const { kanji } = readSnapshotFile<{ kanji: Kanji[] }>(`${locale}/kanji`);
  return new Map(kanji.map((entry) => [entry.character, entry]));
}

export function readSnapshotExamItems(level: JlptLevel): ExamItem[] {
  return readSnapshotFile<{ items: ExamItem[] }>(`exam-items-${level}`).items;
}
