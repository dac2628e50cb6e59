// Writes what the content routes answer for the bundled content, for the app's tests and benchmarks.
import { mkdir, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";

import { chunk } from "es-toolkit";
import { z } from "zod";

import { MAX_STROKE_CHARACTER_COUNT } from "../src/content/routes.ts";
import {
  kanjiSchema,
  kanjiStrokesSchema,
  type WordPage,
  wordPageSchema,
} from "../src/content/schemas.ts";
import { readContentVersions } from "../src/content/versions.ts";
import { exitWithError } from "../src/lifecycle.ts";
import { FOREST_IDS, JLPT_LEVELS, type Locale, LOCALES } from "../src/schemas.ts";
import { type ContentServer, withContentServer } from "./contentServer.ts";
import { importBundledContent } from "./importBundledContent.ts";

async function fetchJson({ url, vipToken }: ContentServer, path: string): Promise<unknown> {
  const response = await fetch(`${url}${path}`, {
    headers: { Authorization: `Bearer ${vipToken}`, "Accept-Encoding": "identity" },
  });
  if (!response.ok) {
    throw new Error(`GET ${path} answered ${response.status}`);
  }
  return response.json();
}

async function fetchAllWords(server: ContentServer, path: string, offset = 0): Promise<WordPage> {
  const page = wordPageSchema.parse(await fetchJson(server, `${path}&offset=${offset}`));
  if (page.nextOffset === null) {
    return page;
  }
  const laterPages = await fetchAllWords(server, path, page.nextOffset);
  return { ...laterPages, words: [...page.words, ...laterPages.words] };
}

async function fetchAllStrokes(server: ContentServer): Promise<unknown> {
  const { kanji } = z
    .object({ kanji: z.array(kanjiSchema) })
    .parse(await fetchJson(server, "/kanji"));
  const strokes = [];
  for (const batch of chunk(kanji, MAX_STROKE_CHARACTER_COUNT)) {
    const characters = batch.map(({ character }) => character).join("");
    const body = await fetchJson(server, `/kanji/strokes?characters=${characters}`);
    strokes.push(...z.object({ strokes: z.array(kanjiStrokesSchema) }).parse(body).strokes);
  }
  return { strokes };
}

async function exportSnapshot(server: ContentServer, outputDirectory: string): Promise<void> {
  async function writeJson(name: string, body: unknown): Promise<void> {
    const filePath = join(outputDirectory, `${name}.json`);
    await mkdir(dirname(filePath), { recursive: true });
    await writeFile(filePath, JSON.stringify(body));
  }
  async function saveResponse(name: string, path: string): Promise<void> {
    await writeJson(name, await fetchJson(server, path));
  }
  async function saveLocale(locale: Locale): Promise<void> {
    for (const level of JLPT_LEVELS) {
      await writeJson(
        `${locale}/words-${level}`,
        await fetchAllWords(server, `/words?level=${level}&locale=${locale}`)
      );
    }
    for (const id of FOREST_IDS) {
      await saveResponse(`${locale}/forest-${id}`, `/forests/${id}?locale=${locale}`);
    }
    await saveResponse(`${locale}/forests`, `/forests?locale=${locale}`);
    await saveResponse(`${locale}/kanji`, `/kanji?locale=${locale}`);
  }

  await importBundledContent(server.database);
  await Promise.all(LOCALES.map(saveLocale));
  for (const level of JLPT_LEVELS) {
    await saveResponse(`exam-items-${level}`, `/exam-items?level=${level}`);
  }
  await saveResponse("sources", "/sources");
  await writeJson("strokes", await fetchAllStrokes(server));
  await writeJson("versions", await readContentVersions(server.database));
}

const [outputDirectory] = process.argv.slice(2);
if (outputDirectory) {
  await withContentServer((server) => exportSnapshot(server, outputDirectory)).catch(exitWithError);
} else {
  exitWithError(new Error("Usage: npm run snapshot -- OUTPUT_DIRECTORY"));
}
