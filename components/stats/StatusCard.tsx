import { router, type Href } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Spacing } from "../../constants/Layout";
import { Button } from "../button/Button";
import { Card } from "../card/Card";
import { ProgressRing } from "../progress/ProgressRing";
import { Text } from "../text/Text";

const RING_SIZE = 92;
/** With less room than this at font scale 1, the text moves below the ring. */
const MIN_TEXT_WIDTH = 120;

export type StatusContent = {
  title: string;
  message: string;
  action?: { label: string; href: Href };
};

type StatusCardProps = StatusContent & { ring: { ratio: number; label: string } | undefined };

export function StatusCard({ ring, title, message, action }: StatusCardProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Card>
      <View style={styles.row}>
        {ring && (
          <View style={styles.ring}>
            <ProgressRing {...ring} size={RING_SIZE} />
            <Text
              aria-hidden
              variant="caption"
              color="foregroundMuted"
              isCentered
              maxFontSizeMultiplier={1.4}
            >
              {ring.label}
            </Text>
          </View>
        )}
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text variant="footnote" color="foregroundMuted">
            {message}
          </Text>
        </View>
      </View>
      {action && (
        <Button
          variant="secondary"
          label={action.label}
          onPress={() => router.navigate(action.href)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: Spacing.large },
  ring: { width: RING_SIZE, gap: Spacing.tiny },
  texts: { flexGrow: 1, flexShrink: 1 },
});
