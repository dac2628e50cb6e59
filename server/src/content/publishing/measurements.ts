import { hash } from "node:crypto";

import { inArray } from "drizzle-orm";
import { chunk, sumBy, uniqBy } from "es-toolkit";

import type { Transaction } from "../../database/database.ts";
import { type Localizer, readWords } from "../api/payloads.ts";
import type { Headword } from "../headwords.ts";
import { listKanji } from "../japanese.ts";
import { type Localized, mapLocales } from "../locales.ts";
import type { ProgressListener } from "../progress.ts";
import { type KanjiRow, type RecordingRow, words } from "../tables.ts";
import { BATCH_SIZE } from "../upsert.ts";

/** The digest and the size of the payload of a word or a kana item. */
export interface Measurement {
  id: string;
  digest: string;
  textBytes: Localized<number>;
}

export function measureItem(localize: Localizer<{ id: string }>): Measurement {
  const texts = mapLocales((locale) => JSON.stringify(localize(locale)));
  return {
    id: localize("en").id,
    digest: hash("sha256", Object.values(texts).join("")),
    textBytes: mapLocales((locale) => Buffer.byteLength(texts[locale])),
  };
}

/** Reads the words in batches, so that the payloads of the whole bank are never in memory. */
export async function measureWords(
  transaction: Transaction,
  wordIds: string[],
  onProgress?: ProgressListener
): Promise<Map<string, Measurement>> {
  const measurementsById = new Map<string, Measurement>();
  for (const batchIds of chunk(wordIds, BATCH_SIZE)) {
    const batch = await readWords(transaction, inArray(words.id, batchIds));
    for (const measurement of batch.map(measureItem)) {
      measurementsById.set(measurement.id, measurement);
    }
    onProgress?.("Publishing", measurementsById.size / wordIds.length);
  }
  return measurementsById;
}

/** Sums the stroke paths of the kanji in `headwords`. Each kanji counts once. */
export function sumStrokeBytes(headwords: Headword[], kanji: KanjiRow[]): number {
  const characters = new Set(headwords.flatMap((word) => listKanji(word.kanji ?? "")));
  return sumBy(
    kanji.filter(({ character }) => characters.has(character)),
    ({ strokePaths }) => Buffer.byteLength(JSON.stringify(strokePaths))
  );
}

/** Adds the text and the recordings of `items` to `strokeBytes`. A shared file counts once. */
export function sumSizeBytes(
  items: Measurement[],
  recordingsByItemId: Map<string, RecordingRow>,
  strokeBytes: number
): Localized<number> {
  const recordings = items.flatMap((item) => recordingsByItemId.get(item.id) ?? []);
  const files = uniqBy(recordings, (recording) => recording.fileName);
  const audioBytes = sumBy(files, (file) => file.sizeBytes);
  return mapLocales(
    (locale) => strokeBytes + audioBytes + sumBy(items, (item) => item.textBytes[locale])
  );
}
