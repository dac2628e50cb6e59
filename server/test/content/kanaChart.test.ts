import { join } from "node:path";

import { countBy, groupBy, partition } from "es-toolkit";
import { expect, test } from "vitest";
import { toKatakana, toRomaji } from "wanakana";

import { forestContentSchema } from "../../src/content/schemas.ts";
import { BUNDLED_CONTENT_DIRECTORY } from "../../src/content/validation/contentFiles.ts";
import { startContentServer } from "./support/script.ts";

const { runCommand, getBody } = await startContentServer();
await runCommand(["import", join(BUNDLED_CONTENT_DIRECTORY, "kana.tsv")]);
const { kanaItems } = forestContentSchema.parse(await getBody("/forests/beginner"));
const [combos, letters] = partition(kanaItems, (item) => item.kind === "combo");

test.each(["hira", "kata"])("script %s has 46 basic kana, 25 dakuon and 33 yōon", (script) => {
  const items = letters.filter((item) => item.script === script);
  expect(countBy(items, (item) => item.kind)).toEqual({ basic: 46, dakuon: 25, yoon: 33 });
});

test("the kana are in chart order", () => {
  expect(letters.map((item) => item.char).join("")).toMatch(
    /^あいうえおかきくけこ.*わをんが.*ぴょアイウ/
  );
});

test("each kana has its Hepburn romaji", () => {
  expect(letters.filter((item) => item.romaji !== toRomaji(item.char))).toEqual([]);
});

test("each kana is paired with the same sound in the other script", () => {
  for (const item of letters) {
    const pair = letters.find(({ id }) => id === item.pairId)!;
    expect(pair.script).not.toBe(item.script);
    expect(toKatakana(pair.char)).toBe(toKatakana(item.char));
  }
});

test("each character of a kana has strokes", () => {
  for (const { char, strokes } of letters) {
    expect(strokes.filter((paths) => paths.length > 0)).toHaveLength(char.length);
  }
});

test("combos form sets of three or four distinct sounds", () => {
  for (const items of Object.values(groupBy(combos, (item) => item.group))) {
    expect(items.length).toBeOneOf([3, 4]);
    expect(new Set(items.map((item) => item.romaji)).size).toBe(items.length);
  }
});

test("combos have no strokes and no pair", () => {
  expect(combos.filter((item) => item.strokes.length > 0 || item.pairId)).toEqual([]);
});
