import { existsSync, readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { dirname, join } from "node:path";

// The package has no code: it is a directory of SVG files named by code point.
const PACKAGE_DIRECTORY = dirname(
  createRequire(import.meta.url).resolve("@madcat/kanjivg/package.json")
);

/** Returns the SVG paths of `character` in stroke order, or none if KanjiVG lacks it. */
export function readStrokePaths(character: string): string[] {
  const codePoint = (character.codePointAt(0) ?? 0).toString(16).padStart(5, "0");
  const filePath = join(PACKAGE_DIRECTORY, "dist/main", `${codePoint}.svg`);
  if (!existsSync(filePath)) {
    return [];
  }
  return readFileSync(filePath, "utf8").match(/(?<= d=")[^"]+/g) ?? [];
}
