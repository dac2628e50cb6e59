import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Radius, Spacing } from "../../constants/Layout";
import { Card } from "../card/Card";
import { DoubleTapGuard } from "../screen/DoubleTapGuard";
import { ScrollContent } from "../screen/ScrollContent";

type QuestionLayoutProps = {
  /** Changes whenever the controls under the learner's thumb do. */
  stateKey: string;
  prompt: ReactNode;
  /** Stays visible below the answers, however long those are. */
  actions?: ReactNode;
  children: ReactNode;
};

/** The prompt in the middle of the screen, and the answers in a card within thumb reach. */
export function QuestionLayout({
  stateKey,
  prompt,
  actions,
  children,
}: QuestionLayoutProps): ReactElement {
  return (
    <DoubleTapGuard stateKey={stateKey}>
      <ScrollContent
        style={styles.promptArea}
        contentContainerStyle={styles.prompt}
        alwaysBounceVertical={false}
      >
        {prompt}
      </ScrollContent>
      <Card style={styles.answerCard}>
        <ScrollView
          tabIndex={0}
          style={styles.answerArea}
          contentContainerStyle={styles.answers}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
        >
          {children}
        </ScrollView>
        {actions}
      </Card>
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  promptArea: { flex: 1 },
  prompt: { justifyContent: "center", gap: Spacing.small, paddingBottom: Spacing.medium },
  answerCard: {
    maxHeight: "72%",
    marginHorizontal: Spacing.medium,
    paddingTop: Spacing.screen,
    borderRadius: Radius.answerCard,
    gap: Spacing.small,
  },
  answerArea: { flexGrow: 0 },
  answers: { gap: 10 },
});
