import type { Locale } from "../../domain/locale";
import type { SqlDatabase } from "../../services/sqlDatabase";
import { listInstalledPacks, readForestOutline, type Pack, type PackId } from "./packs";
import { readWordIdsByPack } from "./words";

/** Which words and kana items are cached, by id only. */
export type ContentIndex = {
  packs: ReadonlyMap<PackId, Pack>;
  /** Commonest first. */
  wordIdsByPack: ReadonlyMap<PackId, string[]>;
  /** Has the kana items too. */
  packIdByWordId: ReadonlyMap<string, PackId>;
};

export async function readContentIndex(database: SqlDatabase): Promise<ContentIndex> {
  const [packs, wordIdsByPack, beginnerForest] = await Promise.all([
    listInstalledPacks(database),
    readWordIdsByPack(database),
    readForestOutline(database, "beginner"),
  ]);
  const packIdByWordId = new Map<string, PackId>(
    beginnerForest?.kanaItems.map((item) => [item.id, "forest:beginner"])
  );
  for (const [packId, wordIds] of wordIdsByPack) {
    for (const wordId of wordIds) {
      packIdByWordId.set(wordId, packId);
    }
  }
  return { packs: new Map(packs.map((pack) => [pack.id, pack])), wordIdsByPack, packIdByWordId };
}

export function isVipPack(packId: PackId): boolean {
  return packId.startsWith("forest:") && packId !== "forest:beginner";
}

export function hasFreePackInOtherLocale({ packs }: ContentIndex, locale: Locale): boolean {
  return [...packs.values()].some((pack) => !isVipPack(pack.id) && pack.locale !== locale);
}
