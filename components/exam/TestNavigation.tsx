import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type PressableProps } from "react-native";

import { Opacity } from "../../constants/Colors";
import { Radius, Spacing } from "../../constants/Layout";
import { useLearner } from "../../contexts/LearnerContext";
import type { AttemptItem } from "../../domain/exam/attempt";
import { useColors } from "../../hooks/useColors";
import { saveResponse, selectItem } from "../../storage/learner/mockTests";
import { Button } from "../button/Button";
import { Touchable } from "../button/Touchable";
import { Icon, type IconName } from "../icon/Icon";
import { ScreenFooter } from "../screen/ScreenFooter";

const ROUND_BUTTON_SIZE = 46;

type RoundButtonProps = Omit<PressableProps, "style"> & { icon: IconName; isFilled?: boolean };

function RoundButton({ icon, isFilled = false, ...props }: RoundButtonProps): ReactElement {
  const colors = useColors();
  const backgroundColor = isFilled ? colors.accent : colors.surface;
  return (
    <Touchable
      style={[styles.roundButton, { backgroundColor }, props.disabled && styles.disabled]}
      {...props}
    >
      <Icon name={icon} color={isFilled ? "onPrimary" : "foreground"} />
    </Touchable>
  );
}

type TestNavigationProps = {
  item: AttemptItem;
  itemIndex: number;
  isLastItem: boolean;
  onShowOverview: () => void;
};

export function TestNavigation({
  item: { chosenIndex, isFlagged },
  itemIndex,
  isLastItem,
  onShowOverview,
}: TestNavigationProps): ReactElement {
  const { t } = useTranslation();
  const { store } = useLearner();
  const isAnswered = chosenIndex !== null;
  const forwardAction = isLastItem
    ? { label: t("exam.run.finish"), onPress: onShowOverview }
    : {
        label: t(isAnswered ? "exam.run.next" : "common.skip"),
        onPress: () => selectItem(store, itemIndex + 1),
      };
  return (
    <ScreenFooter>
      <View style={styles.row}>
        <RoundButton
          icon="back"
          aria-label={t("exam.run.previous")}
          disabled={itemIndex === 0}
          onPress={() => selectItem(store, itemIndex - 1)}
        />
        <RoundButton icon="grid" aria-label={t("exam.overview.title")} onPress={onShowOverview} />
        <RoundButton
          icon="flag"
          role="checkbox"
          aria-label={t("exam.run.flag")}
          aria-checked={isFlagged}
          isFilled={isFlagged}
          onPress={() => saveResponse(store, { isFlagged: !isFlagged })}
        />
        <Button
          variant={isAnswered ? "primary" : "surface"}
          style={styles.forward}
          {...forwardAction}
        />
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: Spacing.small },
  roundButton: {
    width: ROUND_BUTTON_SIZE,
    height: ROUND_BUTTON_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: Radius.pill,
  },
  disabled: { opacity: Opacity.disabled },
  forward: { flex: 1, paddingHorizontal: Spacing.small },
});
