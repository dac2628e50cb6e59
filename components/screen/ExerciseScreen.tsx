import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Spacing } from "../../constants/Layout";
import { closeScreen } from "../../hooks/navigation";
import { IconButton } from "../button/IconButton";
import { ProgressBar } from "../progress/ProgressBar";
import { Text } from "../text/Text";
import { HeaderRow } from "./HeaderRow";
import { ScreenFrame } from "./ScreenFrame";

type ExerciseScreenProps = {
  completedCount: number;
  totalCount: number;
  accessory?: ReactNode;
  onClose?: () => void;
  children: ReactNode;
};

/** The frame of lessons, reviews, games and tests: a close button and a progress bar. */
export function ExerciseScreen({
  completedCount,
  totalCount,
  accessory,
  onClose = closeScreen,
  children,
}: ExerciseScreenProps): ReactElement {
  const { t } = useTranslation();
  const itemNumber = Math.min(completedCount + 1, totalCount);
  const header = (
    <HeaderRow paddingBottom={Spacing.small}>
      <IconButton icon="close" label={t("common.close")} onPress={onClose} />
      <View style={styles.bar}>
        <ProgressBar ratio={itemNumber / totalCount} label={t("common.progress")} />
      </View>
      <Text
        variant="footnote"
        color="foregroundMuted"
        maxFontSizeMultiplier={1.4}
      >{`${itemNumber} / ${totalCount}`}</Text>
      {accessory}
    </HeaderRow>
  );
  return <ScreenFrame header={header}>{children}</ScreenFrame>;
}

const styles = StyleSheet.create({ bar: { flex: 1, marginRight: Spacing.small } });
