import { parseContent } from "../validation/parseContent.ts";
import { validateContent } from "../validation/validateContent.ts";
import type { CommandContext } from "./context.ts";

/** Without `paths`, validates the whole bank, including the references between its files. */
export async function runValidate(paths: string[], context: CommandContext): Promise<string> {
  const isWholeBank = paths.length === 0;
  const content = await parseContent(
    isWholeBank ? [context.contentDirectory] : paths,
    context.onProgress
  );
  validateContent(content, { isWholeBank });
  const { words, kanji, kanaItems, examItems } = content;
  return `No errors. Words: ${words.length}, kanji: ${kanji.length}, kana items: ${kanaItems.length}, exam items: ${examItems.length}`;
}
