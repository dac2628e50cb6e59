import { type ContentIssue, InvalidContentError } from "../errors.ts";
import { getSpelling, type Headword, isJlptWord } from "../headwords.ts";
import { listKanji } from "../japanese.ts";
import type { ParsedContent } from "./parseContent.ts";

interface ValidationOptions {
  /** The words of the database that the files are imported into. */
  storedWords?: Headword[];
  /** Requires every referenced kanji and word. An import does not, so files import in any order. */
  isWholeBank?: boolean;
}

/** A starter word may repeat a word of another forest, so starter words have their own keys. */
function getWordKey(word: Headword): string {
  return [word.forestId === "beginner", getSpelling(word), word.kana].join("\t");
}

function findDuplicateWords(content: ParsedContent, otherWords: Headword[]): ContentIssue[] {
  const idsByKey = new Map(otherWords.map((word) => [getWordKey(word), word.id]));
  return content.words.flatMap(({ entry: word, location }) => {
    const key = getWordKey(word);
    const firstId = idsByKey.get(key) ?? word.id;
    idsByKey.set(key, firstId);
    if (firstId === word.id || word.kana === "") {
      return [];
    }
    const message = `${getSpelling(word)} (${word.kana}) duplicates word ${firstId}`;
    return [{ ...location, column: word.kanji ? "kanji" : "kana", message }];
  });
}

function findInvalidWordIds(
  content: ParsedContent,
  otherWords: Headword[],
  isWholeBank: boolean
): ContentIssue[] {
  const allWords = [...otherWords, ...content.words.map(({ entry }) => entry)];
  const wordsById = new Map(allWords.map((word) => [word.id, word]));
  const isValidId = (wordId: string): boolean => {
    const word = wordsById.get(wordId);
    return word ? isJlptWord(word) : !isWholeBank;
  };
  return content.examItems.flatMap(({ entry: { wordId }, location }) =>
    wordId === null || isValidId(wordId)
      ? []
      : [{ ...location, column: "word_id", message: `no JLPT word has the id ${wordId}` }]
  );
}

function findMissingKanji(content: ParsedContent): ContentIssue[] {
  const seenKanji = new Set(content.kanji.map(({ entry }) => entry.character));
  return content.words.flatMap(({ entry, location }) =>
    listKanji(entry.kanji ?? "").flatMap((character) => {
      if (seenKanji.has(character)) {
        return [];
      }
      seenKanji.add(character);
      return [{ ...location, column: "kanji", message: `${character} has no row in a kanji file` }];
    })
  );
}

/** Runs the checks that span rows, and throws their errors together with those of the rows. */
export function validateContent(
  content: ParsedContent,
  { storedWords = [], isWholeBank = false }: ValidationOptions
): void {
  const parsedWordIds = new Set(content.words.map(({ entry }) => entry.id));
  const otherWords = storedWords.filter((word) => !parsedWordIds.has(word.id));
  const issues = [
    ...content.issues,
    ...findDuplicateWords(content, otherWords),
    ...findInvalidWordIds(content, otherWords, isWholeBank),
    ...(isWholeBank ? findMissingKanji(content) : []),
  ];
  if (issues.length > 0) {
    throw new InvalidContentError(issues);
  }
}
