import { MatchRank, TERM_SEPARATOR, type SearchQuery } from "../../domain/search";
import type { SqlDatabase } from "../../services/sqlDatabase";

/** Returns the MatchRank of every cached word that matches, by word id. Loads no word. */
export async function searchWords(
  database: SqlDatabase,
  { terms, completion }: SearchQuery
): Promise<Map<string, number>> {
  const parameters: string[] = [];
  const bindParameter = (value: string): string => `?${parameters.push(value)}`;
  const containsAny = (texts: string[]): string =>
    texts.map((text) => `instr(search_text, ${bindParameter(text)})`).join(" OR ");

  // Most meanings contain any given letter, so a single letter must start a term.
  const anchor = terms.some((term) => /^[a-z]$/.test(term)) ? TERM_SEPARATOR : "";
  const matchCondition = containsAny(terms.map((term) => anchor + term));
  const exactCondition = containsAny(terms.map((term) => TERM_SEPARATOR + term + TERM_SEPARATOR));
  const prefixCondition = containsAny(terms.flatMap((term) => [TERM_SEPARATOR + term, ` ${term}`]));
  // A completion has only kana, so no input reaches the pattern as a wildcard.
  const completionCondition = completion
    ? `search_text GLOB ${bindParameter(`*${TERM_SEPARATOR}${completion.stem}[${completion.nextKana.join("")}]*`)}`
    : "FALSE";

  // One concatenated row, because the cost of reading a result grows with its row count.
  const [row] = await database.query<{ matches: string | null }>(
    `SELECT group_concat(CASE
       WHEN ${exactCondition} THEN ${MatchRank.exact}
       WHEN ${prefixCondition} THEN ${MatchRank.prefix}
       WHEN ${completionCondition} THEN ${MatchRank.completion}
       ELSE ${MatchRank.substring} END || id) AS matches
     FROM words WHERE ${matchCondition} OR ${completionCondition}`,
    parameters
  );
  return new Map(row?.matches?.split(",").map((match) => [match.slice(1), Number(match[0])]));
}

/** Returns the ids of the cached words whose spelling has `character`. */
export async function findWordIdsWithKanji(
  database: SqlDatabase,
  character: string
): Promise<Set<string>> {
  const rows = await database.query<{ id: string }>("SELECT id FROM words WHERE instr(kanji, ?)", [
    character,
  ]);
  return new Set(rows.map((row) => row.id));
}
