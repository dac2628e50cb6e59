import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Spacing } from "../../constants/Layout";
import { CompanionArt } from "../art/CompanionArt";
import { Button, type ButtonProps } from "../button/Button";
import { Text } from "../text/Text";

type MessageStateProps = {
  title: string;
  message?: string;
  /** Defaults to a sad fox, for errors. */
  art?: ReactNode;
  /** What the learner can do next. */
  actions?: ButtonProps[];
};

/** Fills a screen that is empty, offline or has failed. */
export function MessageState({
  title,
  message,
  art,
  actions = [],
}: MessageStateProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.container} alwaysBounceVertical={false}>
      {art ?? <CompanionArt companionId="fox" mood="sad" width={110} />}
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      {message ? (
        <Text variant="subhead" color="foregroundMuted" isCentered style={styles.message}>
          {message}
        </Text>
      ) : null}
      {actions.map((action) => (
        <Button key={action.label} style={styles.action} {...action} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: Spacing.medium,
    padding: Spacing.screen,
  },
  message: { marginBottom: Spacing.small },
  action: { minWidth: 200, maxWidth: "100%" },
});
