import {
  check,
  digits,
  intersect,
  literal,
  maxValue,
  minValue,
  null_,
  object,
  pipe,
  string,
  transform,
  variant,
  type GenericSchema,
} from "valibot";

import type { Plan } from "../../domain/learner";
import {
  MAX_NEW_PER_DAY,
  MAX_SCORE,
  MIN_DAYS_TO_EXAM,
  MIN_GOAL_SCORE,
  MIN_NEW_PER_DAY,
} from "../../domain/plan";
import { countDaysBetween, type LocalDate } from "../../domain/time/localDate";
import { typedTextSchema } from "../form/typedText";

export type PlanFormValues = {
  examDate: LocalDate | null;
  newPerDay: string;
  goalType: Plan["goalType"];
  goalScore: string;
};

function createIntegerSchema(minimum: number, maximum: number): GenericSchema<string, number> {
  return pipe(typedTextSchema, digits(), transform(Number), minValue(minimum), maxValue(maximum));
}

/** For a field that the chosen options hide. */
const ignoredTextSchema = pipe(
  string(),
  transform(() => null)
);

export const newPerDaySchema = createIntegerSchema(MIN_NEW_PER_DAY, MAX_NEW_PER_DAY);

type ValidPlanForm = Pick<Plan, "examDate" | "goalType" | "goalScore"> & {
  newPerDay: number | null;
};

/** `savedExamDate` stays valid as it nears, so that the goal can be changed in the last week too. */
export function createPlanFormSchema(
  today: LocalDate,
  savedExamDate: LocalDate | null | undefined
): GenericSchema<PlanFormValues, ValidPlanForm> {
  const isAllowedDate = (date: LocalDate): boolean =>
    countDaysBetween(today, date) >= (date === savedExamDate ? 0 : MIN_DAYS_TO_EXAM);
  return intersect([
    variant("examDate", [
      object({ examDate: null_(), newPerDay: newPerDaySchema }),
      object({ examDate: pipe(string(), check(isAllowedDate)), newPerDay: ignoredTextSchema }),
    ]),
    variant("goalType", [
      object({ goalType: literal("pass"), goalScore: ignoredTextSchema }),
      object({
        goalType: literal("score"),
        goalScore: createIntegerSchema(MIN_GOAL_SCORE, MAX_SCORE),
      }),
    ]),
  ]);
}
