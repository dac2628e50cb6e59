import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Spacing } from "../../constants/Layout";
import { Text } from "../text/Text";

type SectionProps = { title: string; note?: string; children?: ReactNode };

export function Section({ title, note, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="sectionHeader" color="foregroundMuted" style={styles.inset}>
        {title}
      </Text>
      {children}
      {note ? (
        <Text variant="footnote" color="foregroundMuted" style={styles.inset}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: Spacing.small },
  inset: { paddingHorizontal: Spacing.tiny },
});
