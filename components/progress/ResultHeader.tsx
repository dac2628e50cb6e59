import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";

import { RESULT_RING_SIZE, Spacing } from "../../constants/Layout";
import { FocusedHeading } from "../text/FocusedHeading";
import { Text } from "../text/Text";
import { ProgressRing } from "./ProgressRing";

type ResultHeaderProps = {
  art: ReactNode;
  ring: { ratio: number; label: string; text?: string };
  caption: string;
  title: string;
  message: string;
  /** Below `message`. */
  children?: ReactNode;
};

/** The result of a game or a mock test: a drawing beside the score's ring, above their texts. */
export function ResultHeader({
  art,
  ring,
  caption,
  title,
  message,
  children,
}: ResultHeaderProps): ReactElement {
  return (
    <>
      <Animated.View entering={ZoomIn} style={styles.figures}>
        {art}
        <ProgressRing {...ring} size={RESULT_RING_SIZE} />
      </Animated.View>
      <View>
        <Text variant="sectionHeader" color="foregroundMuted" isCentered>
          {caption}
        </Text>
        <FocusedHeading variant="largeTitle" isCentered>
          {title}
        </FocusedHeading>
        <Text color="foregroundMuted" isCentered>
          {message}
        </Text>
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: Spacing.large,
  },
});
