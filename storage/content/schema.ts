import type { SqlDatabase } from "../../services/sqlDatabase";

/** Raise it with any change to the tables or to the JSON in them. The cache is then rebuilt. */
const SCHEMA_VERSION = 1;

const WORD_COLUMNS = `(
  id TEXT PRIMARY KEY,
  pack_id TEXT NOT NULL,
  rank INTEGER NOT NULL,
  part_of_speech TEXT,
  kanji TEXT,
  forms TEXT NOT NULL,
  audio_url TEXT,
  has_phrase_range INTEGER NOT NULL,
  search_text TEXT NOT NULL,
  json TEXT NOT NULL
)`;

const COLUMNS_BY_TABLE = {
  packs: "(id TEXT PRIMARY KEY, locale TEXT NOT NULL, version INTEGER NOT NULL, json TEXT)",
  words: WORD_COLUMNS,
  // Every spelling and reading of every word, to find homographs and homophones.
  word_forms: "(form TEXT, word_id TEXT, pack_id TEXT, PRIMARY KEY (form, word_id)) WITHOUT ROWID",
  // A download collects its pages here, so that it can resume and readers never see half a pack.
  staged_packs: "(id TEXT PRIMARY KEY, locale TEXT NOT NULL, version INTEGER NOT NULL)",
  staged_words: WORD_COLUMNS,
  kanji: "(character TEXT PRIMARY KEY, json TEXT NOT NULL)",
  strokes: "(character TEXT PRIMARY KEY, json TEXT NOT NULL)",
  // The themed forests that are kept for offline study, and the recordings that each one needs.
  downloads: "(forest_id TEXT PRIMARY KEY, content_key TEXT)",
  download_recordings:
    "(audio_url TEXT, forest_id TEXT, PRIMARY KEY (audio_url, forest_id)) WITHOUT ROWID",
};

const INDEXES = [
  "words_by_rank ON words (pack_id, rank, id)",
  "words_by_part_of_speech ON words (part_of_speech, pack_id, rank)",
  // A covering index: a search scans it instead of the much wider table.
  "words_by_search_text ON words (search_text, id)",
];

/** Removes all cached content. */
export function resetContentCache(database: SqlDatabase): Promise<void> {
  const statements = [
    ...Object.entries(COLUMNS_BY_TABLE).flatMap(([table, columns]) => [
      `DROP TABLE IF EXISTS ${table}`,
      `CREATE TABLE ${table} ${columns}`,
    ]),
    ...INDEXES.map((index) => `CREATE INDEX ${index}`),
    `PRAGMA user_version = ${SCHEMA_VERSION}`,
  ];
  return database.executeTransaction(statements.map((sql) => ({ sql })));
}

export async function prepareContentCache(database: SqlDatabase): Promise<void> {
  const [row] = await database.query<{ user_version: number }>("PRAGMA user_version");
  if (row?.user_version !== SCHEMA_VERSION) {
    await resetContentCache(database);
  }
}
