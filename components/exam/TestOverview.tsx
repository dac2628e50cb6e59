import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Radius, Spacing } from "../../constants/Layout";
import { useLearner } from "../../contexts/LearnerContext";
import { useServices } from "../../contexts/ServicesContext";
import type { AttemptItem } from "../../domain/exam/attempt";
import { useColors } from "../../hooks/useColors";
import { selectItem, submitAttempt } from "../../storage/learner/mockTests";
import { Button } from "../button/Button";
import { ButtonRow } from "../button/ButtonRow";
import { Touchable } from "../button/Touchable";
import { Card } from "../card/Card";
import { Metrics } from "../card/Metrics";
import { Section } from "../card/Section";
import { Icon } from "../icon/Icon";
import { ScreenFooter } from "../screen/ScreenFooter";
import { ScrollContent } from "../screen/ScrollContent";
import { Text } from "../text/Text";
import { Tile } from "../tile/Tile";

type ItemCellProps = { item: AttemptItem; number: number; onPress: () => void };

function ItemCell({
  item: { chosenIndex, isFlagged },
  number,
  onPress,
}: ItemCellProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isAnswered = chosenIndex !== null;
  const labels = [
    t("exam.questionNumber", { number }),
    t(isAnswered ? "exam.overview.answered" : "exam.overview.unanswered"),
    ...(isFlagged ? [t("exam.overview.flagged")] : []),
  ];
  return (
    <Touchable aria-label={labels.join(", ")} onPress={onPress} style={styles.cell}>
      <Tile size={48} state={isAnswered ? "available" : "empty"}>
        <Text variant={isAnswered ? "headline" : "body"} maxFontSizeMultiplier={1.4}>
          {number}
        </Text>
      </Tile>
      {isFlagged && (
        <View style={[styles.flag, { backgroundColor: colors.accent }]}>
          <Icon name="flag" size={14} color="onPrimary" />
        </View>
      )}
    </Touchable>
  );
}

type TestOverviewProps = { items: AttemptItem[]; onClose: () => void };

/** A grid of all items, and the button that submits the test. */
export function TestOverview({ items, onClose }: TestOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { store } = useLearner();
  const { dialogs } = useServices();
  const unansweredCount = items.filter((item) => item.chosenIndex === null).length;
  const flaggedCount = items.filter((item) => item.isFlagged).length;

  function openItem(itemIndex: number): void {
    selectItem(store, itemIndex);
    onClose();
  }

  async function confirmSubmission(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t("exam.submit.title"),
      message:
        unansweredCount > 0
          ? t("exam.submit.unanswered", { count: unansweredCount })
          : t("exam.submit.message"),
      confirmLabel: t("exam.submit.confirm"),
      cancelLabel: t("exam.run.keepGoing"),
    });
    if (isConfirmed) {
      submitAttempt(store);
    }
  }

  return (
    <>
      <ScrollContent>
        <Card>
          <Metrics
            metrics={[
              { value: String(items.length - unansweredCount), label: t("exam.overview.answered") },
              { value: String(unansweredCount), label: t("exam.overview.unanswered") },
              { value: String(flaggedCount), label: t("exam.overview.flagged") },
            ]}
          />
        </Card>
        <Section title={t("exam.overview.title")}>
          <View style={styles.grid}>
            {items.map((item, itemIndex) => (
              <ItemCell
                key={itemIndex}
                item={item}
                number={itemIndex + 1}
                onPress={() => openItem(itemIndex)}
              />
            ))}
          </View>
        </Section>
      </ScrollContent>
      <ScreenFooter>
        <ButtonRow>
          <Button variant="surface" label={t("common.back")} onPress={onClose} />
          <Button label={t("exam.submit.confirm")} onPress={() => void confirmSubmission()} />
        </ButtonRow>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -Spacing.tiny },
  // Just under a fifth, so that rounding cannot wrap the last cell of a row.
  cell: { flexBasis: "19%", flexGrow: 1, padding: Spacing.tiny },
  flag: { position: "absolute", top: 0, right: 0, padding: 3, borderRadius: Radius.pill },
});
