import * as tables from "./tables.ts";
import { createMergeWriter, type Precedence } from "./writes.ts";

const preferFirstWrite: Precedence = () => "ROW(0)";
const preferLatestUpdate: Precedence = (row) => `${row}.updated_at`;
const preferBestScore: Precedence = (row) => `${row}.best_score`;
const preferLatestProgress: Precedence = (row) =>
  `ROW(${row}.updated_at, ${row}.correct_count + ${row}.wrong_count, ${row}.stage, ${row}.due_at)`;

export const mergeWriters = {
  progress: createMergeWriter(tables.wordProgress, ["wordId"], preferLatestProgress),
  memberships: createMergeWriter(
    tables.forestMemberships,
    ["forestId", "wordId"],
    preferLatestUpdate
  ),
  verifications: createMergeWriter(tables.verifications, ["wordId"], preferFirstWrite),
  rewardClaims: createMergeWriter(tables.rewardClaims, ["kind", "localDate"], preferFirstWrite),
  mockTests: createMergeWriter(tables.mockTests, ["id"], preferFirstWrite),
  gameScores: createMergeWriter(tables.gameScores, ["gameId"], preferBestScore),
  settings: createMergeWriter(tables.settings, [], preferLatestUpdate),
  plan: createMergeWriter(tables.plans, [], preferLatestUpdate),
  diagnosis: createMergeWriter(tables.diagnoses, [], preferLatestUpdate),
};
