import { useEffect, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Spacing } from "../../constants/Layout";
import { useLearner } from "../../contexts/LearnerContext";
import { DoubleTapGuard } from "./DoubleTapGuard";
import { ScreenFooter } from "./ScreenFooter";
import { ScreenFrame } from "./ScreenFrame";
import { ScrollContent } from "./ScrollContent";

type SummaryScreenProps = { actions: ReactNode; children: ReactNode };

/** The frame of a finished study or game round. Mounting it uploads the round's answers. */
export function SummaryScreen({ actions, children }: SummaryScreenProps): ReactElement {
  const { scheduler } = useLearner();
  useEffect(() => void scheduler.syncNow(), [scheduler]);

  return (
    <ScreenFrame>
      <DoubleTapGuard>
        <ScrollContent contentContainerStyle={styles.content}>{children}</ScrollContent>
        <ScreenFooter>{actions}</ScreenFooter>
      </DoubleTapGuard>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: Spacing.section + Spacing.tiny } });
