import { existsSync, readdirSync, statSync } from "node:fs";
import { basename, join } from "node:path";

import { InputError } from "../errors.ts";
import type { RecordingRow } from "../tables.ts";
import { readKanjiAliveIndex, type SpokenWord } from "./kanjiAliveIndex.ts";

type Attribution = Pick<RecordingRow, "credit" | "license" | "url">;

const TOFUGU: Attribution = {
  credit: "Tofugu and WaniKani",
  license: "CC BY-SA 4.0",
  url: "https://github.com/tofugu/japanese-vocabulary-pronunciation-audio",
};
const KANJI_ALIVE: Attribution = {
  credit: "Kanji alive",
  license: "CC BY 4.0",
  url: "https://github.com/kanjialive/kanji-data-media",
};

/** The gaps are for a recording that an item shares with another, at one point less. */
const PRIORITIES = { itemId: 6, spellingAndReading: 4, kanjiAlive: 2 };

const ITEM_ID_NAME = /^(w\d+|(hira|kata|combo)-[a-z0-9-]+)$/i;
const SPELLING_AND_READING_NAME = /^[〜～~]?(.+?)[〜～~]?\s*【([ぁ-ヶー]+)】$/;

/** An audio file, with what its name says about its content. */
export interface Candidate {
  filePath: string;
  subject: { itemId: string } | SpokenWord;
  priority: number;
  attribution: Attribution;
}

export interface CandidateOptions {
  /** Required for files named by id. Replaces the credit of a known collection. */
  attribution?: Attribution;
  kanjiAliveIndexPath?: string;
}

function listMp3Files(directory: string): string[] {
  if (!statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new InputError(`${directory}: no such directory`);
  }
  const filePaths = readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((relativePath) => /^[^.].*\.mp3$/i.test(basename(relativePath)))
    .map((relativePath) => join(directory, relativePath));
  if (filePaths.length === 0) {
    throw new InputError(`${directory}: no .mp3 file`);
  }
  return filePaths.toSorted();
}

function identifyFile(
  filePath: string,
  kanjiAliveIndex: Map<string, SpokenWord> | undefined,
  attribution: Attribution | undefined
): Candidate | undefined {
  // macOS stores the kana of file names decomposed.
  const name = basename(filePath).slice(0, -".mp3".length).normalize("NFC");
  if (ITEM_ID_NAME.test(name)) {
    if (!attribution) {
      throw new InputError(`${filePath}: a file named by id requires --credit and --license`);
    }
    return {
      filePath,
      subject: { itemId: name.toLowerCase() },
      priority: PRIORITIES.itemId,
      attribution,
    };
  }
  const [, spelling, reading] = SPELLING_AND_READING_NAME.exec(name) ?? [];
  if (spelling && reading) {
    return {
      filePath,
      subject: { spelling, reading },
      priority: PRIORITIES.spellingAndReading,
      attribution: attribution ?? TOFUGU,
    };
  }
  const subject = kanjiAliveIndex?.get(name);
  return (
    subject && {
      filePath,
      subject,
      priority: PRIORITIES.kanjiAlive,
      attribution: attribution ?? KANJI_ALIVE,
    }
  );
}

/** Identifies the MP3 files under `directory` by their names. */
export async function findCandidates(
  directory: string,
  { attribution, kanjiAliveIndexPath }: CandidateOptions
): Promise<{ filePaths: string[]; candidates: Candidate[] }> {
  const filePaths = listMp3Files(directory);
  const indexPath = kanjiAliveIndexPath ?? join(directory, "ka_data.csv");
  const index =
    kanjiAliveIndexPath || existsSync(indexPath) ? await readKanjiAliveIndex(indexPath) : undefined;
  const candidates = filePaths.flatMap(
    (filePath) => identifyFile(filePath, index, attribution) ?? []
  );
  if (candidates.length === 0) {
    throw new InputError(
      `${directory}: no file is named word【reading】.mp3 or <id>.mp3; for Kanji alive's files, pass --kanji-alive-index`
    );
  }
  return { filePaths, candidates };
}
