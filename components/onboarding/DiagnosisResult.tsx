import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Radius, RESULT_RING_SIZE, Spacing } from "../../constants/Layout";
import { shouldSuggestBeginnerPath } from "../../domain/diagnosis/estimate";
import { useDiagnosisResult } from "../../hooks/useDiagnosisResult";
import { useStudyPath } from "../../hooks/useStudyPath";
import type { DiagnosisDraft } from "../../storage/learner/deviceValues";
import { Button } from "../button/Button";
import { Card } from "../card/Card";
import { ListGroup } from "../list-group/ListGroup";
import { ListRow } from "../list-group/ListRow";
import { ProgressRing } from "../progress/ProgressRing";
import { DoubleTapGuard } from "../screen/DoubleTapGuard";
import { ScreenFooter } from "../screen/ScreenFooter";
import { ScrollContent } from "../screen/ScrollContent";
import { StackScreen } from "../screen/StackScreen";
import { Text } from "../text/Text";

type DiagnosisResultProps = { draft: DiagnosisDraft; onRetake: () => void; onContinue: () => void };

export function DiagnosisResult({
  draft,
  onRetake,
  onContinue,
}: DiagnosisResultProps): ReactElement {
  const { t } = useTranslation();
  const startStudyPath = useStudyPath();
  const { levels, knownWordIds, unknownWordIds } = useDiagnosisResult(draft);
  const knownIds = new Set(knownWordIds);
  const suggestsBeginnerPath = shouldSuggestBeginnerPath(draft.targetLevel, draft.answers);

  return (
    <StackScreen title={t("onboarding.diagnosis.resultTitle")}>
      <DoubleTapGuard>
        <ScrollContent>
          <Card style={styles.result}>
            <ProgressRing
              ratio={knownIds.size / (knownIds.size + unknownWordIds.length)}
              size={RESULT_RING_SIZE}
              label={t("onboarding.diagnosis.knownShare")}
            />
            <Text variant="sectionHeader" color="foregroundMuted" isCentered>
              {t("onboarding.diagnosis.knownShare")}
            </Text>
            <Text variant="title" isCentered>
              {t("onboarding.diagnosis.unknownCount", { count: unknownWordIds.length })}
            </Text>
            <Text variant="subhead" color="foregroundMuted" isCentered>
              {t("onboarding.diagnosis.estimateNote")}
            </Text>
          </Card>
          {suggestsBeginnerPath && (
            <Card>
              <Text variant="subhead">{t("onboarding.diagnosis.suggestBeginner")}</Text>
              <Button
                variant="secondary"
                label={t("onboarding.diagnosis.startBeginner")}
                onPress={() => startStudyPath("beginner")}
              />
            </Card>
          )}
          <ListGroup>
            {levels.map(({ level, wordIds }) => (
              <ListRow
                key={level}
                label={level}
                value={t("onboarding.diagnosis.levelKnown", {
                  known: wordIds.filter((wordId) => knownIds.has(wordId)).length,
                  total: wordIds.length,
                })}
              />
            ))}
          </ListGroup>
          <Button variant="plain" label={t("onboarding.diagnosis.retake")} onPress={onRetake} />
        </ScrollContent>
        <ScreenFooter>
          <Button label={t("onboarding.diagnosis.makePlan")} onPress={onContinue} />
        </ScreenFooter>
      </DoubleTapGuard>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  result: { alignItems: "center", paddingVertical: Spacing.section, borderRadius: Radius.wordCard },
});
