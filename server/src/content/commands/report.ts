import { count } from "drizzle-orm";

import type { Transaction } from "../../database/database.ts";
import { JLPT_LEVELS } from "../../schemas.ts";
import { readRecordingSources } from "../api/queries.ts";
import { EXAM_ITEM_TYPES } from "../schemas.ts";
import { readSnapshot } from "../snapshot.ts";
import { examItems } from "../tables.ts";
import type { CommandContext } from "./context.ts";
import { formatAudioCoverage, formatLocaleCoverage, readCoverage } from "./coverage.ts";
import { formatTable } from "./output.ts";

async function formatExamItemCounts(transaction: Transaction): Promise<string> {
  const groups = await transaction
    .select({ level: examItems.level, type: examItems.type, itemCount: count() })
    .from(examItems)
    .groupBy(examItems.level, examItems.type);
  const rows = JLPT_LEVELS.map((level) => [
    level,
    ...EXAM_ITEM_TYPES.map(
      (type) => groups.find((group) => group.level === level && group.type === type)?.itemCount ?? 0
    ),
  ]);
  return formatTable(["Exam items", ...EXAM_ITEM_TYPES], rows);
}

export async function runReport({ getDatabase }: CommandContext): Promise<string> {
  return readSnapshot(await getDatabase(), async (transaction) => {
    const coverage = await readCoverage(transaction);
    const credits = (await readRecordingSources(transaction)).map((source) => [
      source.credit,
      source.license,
      source.recordingCount,
    ]);
    return [
      formatLocaleCoverage(coverage),
      await formatExamItemCounts(transaction),
      formatAudioCoverage(coverage),
      formatTable(["Recordings by", "License", "Files"], credits),
    ].join("\n\n");
  });
}
