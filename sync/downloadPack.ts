import { readBody, type ApiClient } from "../api/client";
import { isJlptLevel, isThemedForestId, type JlptLevel } from "../domain/content";
import type { Locale } from "../domain/locale";
import type { SqlDatabase } from "../services/sqlDatabase";
import { installKanji } from "../storage/content/kanji";
import { installExamItems, type PackId, type SharedForestId } from "../storage/content/packs";
import {
  discardStagedWords,
  findStagedPack,
  installStagedWords,
  stageWords,
} from "../storage/content/wordInstallation";

/** About 60 KB on the wire, which a slow connection delivers within the request timeout. */
const WORDS_PER_PAGE = 500;

type DownloadContext = { api: ApiClient; database: SqlDatabase; locale: Locale };

/** Continues after the last stored page, and starts again when the level changed in the meantime. */
async function downloadLevel(
  { api, database, locale }: DownloadContext,
  level: JlptLevel
): Promise<void> {
  const id: PackId = `words:${level}`;
  while (true) {
    const stagedPack = await findStagedPack(database, { id, locale });
    const query = { level, locale, offset: stagedPack?.wordCount ?? 0, limit: WORDS_PER_PAGE };
    const { version, words, nextOffset } = await readBody(api.GET("/words", { params: { query } }));
    if (stagedPack?.version !== version) {
      await discardStagedWords(database, id);
      if (query.offset > 0) {
        continue;
      }
    }
    await stageWords(database, { id, locale, version }, words);
    if (nextOffset === null) {
      return installStagedWords(database, { id, locale, version }, null);
    }
  }
}

async function downloadForestPack(
  { api, database, locale }: DownloadContext,
  forestId: SharedForestId
): Promise<void> {
  const { version, words, requiredLevels, groups, kanaItems } = await readBody(
    api.GET("/forests/{id}", { params: { path: { id: forestId }, query: { locale } } })
  );
  const pack = { id: `forest:${forestId}`, locale, version } as const;
  await discardStagedWords(database, pack.id);
  await stageWords(database, pack, words);
  await installStagedWords(database, pack, { requiredLevels, groups, kanaItems });
}

async function downloadExamItems(
  { api, database, locale }: DownloadContext,
  level: JlptLevel
): Promise<void> {
  const { version, items } = await readBody(
    api.GET("/exam-items", { params: { query: { level } } })
  );
  await installExamItems(database, { id: `examItems:${level}`, locale, version }, items);
}

async function downloadKanji({ api, database, locale }: DownloadContext): Promise<void> {
  const { version, kanji } = await readBody(api.GET("/kanji", { params: { query: { locale } } }));
  await installKanji(database, { id: "kanji", locale, version }, kanji);
}

/** Replaces the cached pack with the server's. A failure leaves the cached pack as it was. */
export function downloadPack(context: DownloadContext, packId: PackId): Promise<void> {
  const [kind, name] = packId.split(":");
  if (isJlptLevel(name)) {
    return kind === "words" ? downloadLevel(context, name) : downloadExamItems(context, name);
  }
  return name === "beginner" || isThemedForestId(name)
    ? downloadForestPack(context, name)
    : downloadKanji(context);
}
