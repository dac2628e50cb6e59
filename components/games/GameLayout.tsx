import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Spacing } from "../../constants/Layout";
import type { Word } from "../../domain/content";
import { canChangeProgress } from "../../domain/games/round";
import type { GameId, ReviewMode } from "../../domain/learner";
import type { RecordedAnswer } from "../../storage/learner/answers";
import { GradedActions } from "../question/QuestionActions";
import { QuestionLayout } from "../question/QuestionLayout";
import { ScheduleNote } from "../question/ScheduleNote";
import { HostPrompt } from "./HostPrompt";

/** The state of the current item, and the actions on it. */
export type GameTurn = {
  gameId: GameId;
  word: Word;
  /** Undefined until the item is graded. */
  answer: RecordedAnswer | undefined;
  /** Both counts cover the round so far, including `answer`. */
  correctCount: number;
  wrongCount: number;
  onAnswer: (isCorrect: boolean, mode?: ReviewMode) => void;
  onUndo: () => void;
  onContinue: () => void;
};

type GameLayoutProps = {
  turn: GameTurn;
  /** Replaces the default instruction of the game. */
  instruction?: string;
  /** In the host's speech bubble, below `instruction`. */
  prompt?: ReactNode;
  /** Between the host and the answer card. Without it the host is centered. */
  playArea?: ReactNode;
  /** Undo and Continue replace them once the item is graded. */
  actions: ReactNode;
  children: ReactNode;
};

export function GameLayout({
  turn,
  instruction,
  prompt,
  playArea,
  actions,
  children,
}: GameLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { gameId, answer } = turn;
  const gradedActions = answer && (
    <GradedActions
      note={canChangeProgress(gameId) && <ScheduleNote answer={answer} />}
      onUndo={turn.onUndo}
      onContinue={turn.onContinue}
    />
  );
  return (
    <QuestionLayout
      stateKey={answer ? "graded" : "open"}
      prompt={
        <>
          <HostPrompt
            gameId={gameId}
            instruction={instruction ?? t(`games.instructions.${gameId}`)}
            isCorrect={answer?.isCorrect}
          >
            {prompt}
          </HostPrompt>
          {playArea && <View style={styles.playArea}>{playArea}</View>}
        </>
      }
      actions={gradedActions ?? actions}
    >
      {children}
    </QuestionLayout>
  );
}

const styles = StyleSheet.create({
  playArea: { flexGrow: 1, justifyContent: "center", gap: Spacing.small },
});
