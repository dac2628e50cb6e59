import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Spacing } from "../../constants/Layout";
import { IconButton } from "../button/IconButton";
import { Text } from "../text/Text";
import { Card } from "./Card";

export const NOTICE_ART_WIDTH = 56;

type NoticeCardProps = {
  art: ReactNode;
  title: string;
  messages: string[];
  onDismiss?: () => void;
  /** Controls below the text. */
  children?: ReactNode;
};

/** A card with a drawing beside a short message. */
export function NoticeCard({
  art,
  title,
  messages,
  onDismiss,
  children,
}: NoticeCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={styles.row}>
        {art}
        <View style={styles.texts}>
          <Text role="heading" variant="headline" style={onDismiss && styles.insetTitle}>
            {title}
          </Text>
          {messages.map((message) => (
            <Text key={message} variant="footnote" color="foregroundMuted">
              {message}
            </Text>
          ))}
        </View>
      </View>
      {children}
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton icon="close" label={t("forest.dismiss")} onPress={onDismiss} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: Spacing.medium },
  texts: { flex: 1, gap: 2 },
  insetTitle: { marginRight: Spacing.section },
  dismiss: { position: "absolute", top: 2, right: 2 },
});
