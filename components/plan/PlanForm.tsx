import { valibotResolver } from "@hookform/resolvers/valibot";
import type { ReactElement } from "react";
import { useController, useForm, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { fallback, parse } from "valibot";

import type { JlptLevel } from "../../domain/content";
import type { Plan } from "../../domain/learner";
import {
  calculatePace,
  DEFAULT_NEW_PER_DAY,
  MAX_NEW_PER_DAY,
  MAX_SCORE,
  MIN_DAYS_TO_EXAM,
  MIN_GOAL_SCORE,
  MIN_NEW_PER_DAY,
  PASS_SCORES,
  suggestExamDates,
} from "../../domain/plan";
import { toLocalDate, type LocalDate } from "../../domain/time/localDate";
import { useProgress } from "../../hooks/useLearnerData";
import { useNow } from "../../hooks/useNow";
import type { PlanInput } from "../../storage/learner/profile";
import { Button } from "../button/Button";
import { Section } from "../card/Section";
import { ChipGroup } from "../form/ChipGroup";
import { ErrorText } from "../form/ErrorText";
import { FormField } from "../form/FormField";
import { DoubleTapGuard } from "../screen/DoubleTapGuard";
import { ScreenFooter } from "../screen/ScreenFooter";
import { ScrollContent } from "../screen/ScrollContent";
import { StackScreen } from "../screen/StackScreen";
import { Text } from "../text/Text";
import { ExamDateField } from "./ExamDateField";
import { createPlanFormSchema, newPerDaySchema, type PlanFormValues } from "./planFormSchema";
import { WorkloadPreview } from "./WorkloadPreview";

const DEFAULT_GOAL_SCORE = 120;

type PlanFormProps = {
  targetLevel: JlptLevel;
  /** The words that the plan covers, started or not. */
  wordIds: string[];
  savedPlan?: Plan;
  submitLabel: string;
  onSubmit: (plan: PlanInput) => void;
};

function createDefaultValues(plan: Plan | undefined, today: LocalDate): PlanFormValues {
  const isPlanCurrent = plan !== undefined && (plan.examDate === null || plan.examDate >= today);
  return {
    examDate: isPlanCurrent ? plan.examDate : (suggestExamDates(today)[0] ?? null),
    newPerDay: String(plan?.examDate === null ? plan.newPerDay : DEFAULT_NEW_PER_DAY),
    goalType: plan?.goalType ?? "pass",
    goalScore: String(plan?.goalScore ?? DEFAULT_GOAL_SCORE),
  };
}

export function PlanForm({
  targetLevel,
  wordIds,
  savedPlan,
  submitLabel,
  onSubmit,
}: PlanFormProps): ReactElement {
  const { t } = useTranslation();
  const progress = useProgress();
  const now = useNow();
  const today = toLocalDate(now);
  const { control, handleSubmit } = useForm({
    mode: "onTouched",
    resolver: valibotResolver(createPlanFormSchema(today, savedPlan?.examDate)),
    defaultValues: createDefaultValues(savedPlan, today),
  });
  const { isSubmitting, isSubmitSuccessful } = useFormState({ control });
  const { field: examDate, fieldState: examDateState } = useController({
    control,
    name: "examDate",
  });
  const { field: goalType } = useController({ control, name: "goalType" });
  const newPerDay = parse(
    fallback(newPerDaySchema, DEFAULT_NEW_PER_DAY),
    useWatch({ control, name: "newPerDay" })
  );

  const unstartedCount = wordIds.filter((wordId) => !progress.has(wordId)).length;
  const pace = calculatePace({ examDate: examDate.value, newPerDay }, unstartedCount, today);
  const submitForm = handleSubmit((values) =>
    onSubmit({ ...values, targetLevel, newPerDay: pace.newPerDay })
  );

  return (
    <StackScreen
      title={t("plan.title", { level: targetLevel })}
      accessory={
        <Text variant="footnote" color="foregroundMuted" maxFontSizeMultiplier={1.3}>
          {t("common.wordCount", { count: unstartedCount })}
        </Text>
      }
    >
      <DoubleTapGuard>
        <ScrollContent>
          <Section title={t("plan.examDate")}>
            <ExamDateField examDate={examDate.value} today={today} onChange={examDate.onChange} />
            {examDateState.invalid && (
              <ErrorText message={t("plan.examDateInvalid", { days: MIN_DAYS_TO_EXAM })} />
            )}
            {examDate.value === null && (
              <FormField
                control={control}
                name="newPerDay"
                inputMode="numeric"
                label={t("plan.newPerDayLabel")}
                invalidMessage={t("plan.rangeInvalid", {
                  minimum: MIN_NEW_PER_DAY,
                  maximum: MAX_NEW_PER_DAY,
                })}
              />
            )}
          </Section>
          <Section title={t("plan.goal")}>
            <ChipGroup
              label={t("plan.goal")}
              chips={[
                {
                  label: t("plan.goalPass", { score: PASS_SCORES[targetLevel] }),
                  isSelected: goalType.value === "pass",
                  onPress: () => goalType.onChange("pass"),
                },
                {
                  label: t("plan.goalScore"),
                  isSelected: goalType.value === "score",
                  onPress: () => goalType.onChange("score"),
                },
              ]}
            />
            {goalType.value === "score" && (
              <FormField
                control={control}
                name="goalScore"
                inputMode="numeric"
                label={t("plan.goalScoreLabel", { maximum: MAX_SCORE })}
                invalidMessage={t("plan.rangeInvalid", {
                  minimum: MIN_GOAL_SCORE,
                  maximum: MAX_SCORE,
                })}
              />
            )}
          </Section>
          <WorkloadPreview pace={pace} unstartedCount={unstartedCount} now={now} />
        </ScrollContent>
        <ScreenFooter>
          <Button
            label={submitLabel}
            isBusy={isSubmitting || isSubmitSuccessful}
            onPress={() => void submitForm()}
          />
        </ScreenFooter>
      </DoubleTapGuard>
    </StackScreen>
  );
}
