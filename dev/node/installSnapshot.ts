import { JLPT_LEVELS, THEMED_FOREST_IDS } from "../../domain/content";
import type { Locale } from "../../domain/locale";
import type { SqlDatabase } from "../../services/sqlDatabase";
import { installKanji } from "../../storage/content/kanji";
import { installExamItems, type Pack, type PackId } from "../../storage/content/packs";
import { resetContentCache } from "../../storage/content/schema";
import { installStagedWords, stageWords } from "../../storage/content/wordInstallation";
import {
  readSnapshotExamItems,
  readSnapshotForest,
  readSnapshotKanji,
  readSnapshotWords,
} from "./contentSnapshot";

/** Fills `database` with every pack, as on the phone of a member who has downloaded everything. */
export async function installSnapshot(database: SqlDatabase, locale: Locale = "en"): Promise<void> {
  const describePack = (id: PackId): Pack => ({ id, locale, version: 1 });
  await resetContentCache(database);
  await installKanji(database, describePack("kanji"), [...readSnapshotKanji(locale).values()]);
  for (const level of JLPT_LEVELS) {
    await stageWords(database, describePack(`words:${level}`), readSnapshotWords(level, locale));
    await installStagedWords(database, describePack(`words:${level}`), null);
    await installExamItems(
      database,
      describePack(`examItems:${level}`),
      readSnapshotExamItems(level)
    );
  }
  for (const forestId of ["beginner", ...THEMED_FOREST_IDS] as const) {
    const { words, requiredLevels, groups, kanaItems } = readSnapshotForest(forestId, locale);
    await stageWords(database, describePack(`forest:${forestId}`), words);
    await installStagedWords(database, describePack(`forest:${forestId}`), {
      requiredLevels,
      groups,
      kanaItems,
    });
  }
}
