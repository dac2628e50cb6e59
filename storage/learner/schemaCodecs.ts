import {
  boolean,
  custom,
  nullable,
  number,
  object,
  parse,
  picklist,
  string,
  type GenericSchema,
} from "valibot";

import { JLPT_LEVELS } from "../../domain/content";
import {
  GAME_IDS,
  type Diagnosis,
  type GameScore,
  type MockTest,
  type Plan,
  type Settings,
} from "../../domain/learner";
import { LOCALES } from "../../domain/locale";
import type { RecordCodec } from "./RecordCollection";

/** The key of the only record in the settings, plan and diagnosis collections. */
export const SINGLETON_KEY = "current";

const levelSchema = picklist(JLPT_LEVELS);
// One check per list instead of one schema run per id: a diagnosis has up to 6,250 ids.
const idListSchema = custom<string[]>(
  (value) => Array.isArray(value) && value.every((item) => typeof item === "string")
);

function createCodec<Item>(
  schema: GenericSchema<Item>,
  getKey: (record: Item) => string = () => SINGLETON_KEY
): RecordCodec<Item> {
  return { getKey, encode: (record) => record, decode: (value) => parse(schema, value) };
}

export const settingsCodec = createCodec<Settings>(
  object({
    uiLocale: picklist(LOCALES),
    studyPath: nullable(picklist(["beginner", "jlpt"])),
    autoplayOn: boolean(),
    typedReadingsOn: boolean(),
    remindersOn: boolean(),
    reminderTime: nullable(string()),
    hasSeenReminderOffer: boolean(),
    companionId: string(),
    treeSpecies: string(),
    updatedAt: number(),
  })
);

export const planCodec = createCodec<Plan>(
  object({
    targetLevel: levelSchema,
    examDate: nullable(string()),
    goalType: picklist(["pass", "score"]),
    goalScore: nullable(number()),
    newPerDay: number(),
    startDate: string(),
    reviewBufferDays: number(),
    updatedAt: number(),
  })
);

export const diagnosisCodec = createCodec<Diagnosis>(
  object({
    id: string(),
    level: levelSchema,
    knownWordIds: idListSchema,
    unknownWordIds: idListSchema,
    updatedAt: number(),
  })
);

export const mockTestCodec = createCodec<MockTest>(
  object({
    id: string(),
    level: levelSchema,
    score: number(),
    max: number(),
    durationSec: number(),
    at: number(),
  }),
  (record) => record.id
);

export const gameScoreCodec = createCodec<GameScore>(
  object({ gameId: picklist(GAME_IDS), bestScore: number() }),
  (record) => record.gameId
);
