import { useState, type ReactElement } from "react";

import { useLearner } from "../../contexts/LearnerContext";
import { useServices } from "../../contexts/ServicesContext";
import { buildGameItems, formatSolution, type GameItem } from "../../domain/games/gameItem";
import { canChangeProgress } from "../../domain/games/round";
import type { GameId } from "../../domain/learner";
import { useAnswerRecorder } from "../../hooks/useAnswerRecorder";
import { useGradeFeedback } from "../../hooks/useGradeFeedback";
import type { StudyMaterial } from "../../storage/content/studyMaterial";
import type { RecordedAnswer } from "../../storage/learner/answers";
import { saveGameScore } from "../../storage/learner/gameScores";
import { ExerciseScreen } from "../screen/ExerciseScreen";
import { ClozeBoard } from "./ClozeBoard";
import { DictationBoard } from "./DictationBoard";
import type { GameTurn } from "./GameLayout";
import { GameSummary } from "./GameSummary";
import { ThrowBoard } from "./ThrowBoard";
import { TileBoard } from "./TileBoard";

function GameBoard({ item, turn }: { item: GameItem; turn: GameTurn }): ReactElement {
  switch (item.type) {
    case "tiles":
      return <TileBoard puzzle={item.puzzle} turn={turn} />;
    case "throw":
      return <ThrowBoard question={item.question} turn={turn} />;
    case "cloze":
      return <ClozeBoard options={item.options} turn={turn} />;
    case "dictation":
      return <DictationBoard acceptedForms={item.acceptedForms} turn={turn} />;
  }
}

type GameRoundProps = { gameId: GameId; material: StudyMaterial; onReplay: () => void };

/** The flow of every game: records each item's answer, then shows the summary. */
export function GameRound({ gameId, material, onReplay }: GameRoundProps): ReactElement {
  const { store } = useLearner();
  const { random } = useServices();
  const { recordAnswer, undoAnswer, commitAnswer } = useAnswerRecorder();
  const signalGrade = useGradeFeedback();
  const [items] = useState(() => buildGameItems(gameId, material.words, { ...material, random }));
  const [previousBestScore] = useState(() => store.gameScores.get(gameId)?.bestScore ?? 0);
  const [itemIndex, setItemIndex] = useState(0);
  const [answers, setAnswers] = useState<RecordedAnswer[]>([]);
  const correctCount = answers.filter((answer) => answer.isCorrect).length;

  const item = items[itemIndex];
  if (!item) {
    return (
      <GameSummary
        gameId={gameId}
        score={correctCount}
        previousBestScore={previousBestScore}
        missedWords={material.words.filter((_, index) => !answers[index]?.isCorrect)}
        onReplay={onReplay}
      />
    );
  }

  const committedAnswers = answers.slice(0, itemIndex);
  const turn: GameTurn = {
    gameId,
    word: item.word,
    answer: answers[itemIndex],
    correctCount,
    wrongCount: answers.length - correctCount,
    onAnswer: (isCorrect, mode = "game") => {
      const changesProgress = canChangeProgress(gameId);
      const answer = recordAnswer({ wordId: item.word.id, mode, isCorrect, changesProgress });
      setAnswers([...committedAnswers, answer]);
      signalGrade(isCorrect, formatSolution(item));
    },
    onUndo: () => {
      undoAnswer();
      setAnswers(committedAnswers);
    },
    onContinue: () => {
      commitAnswer();
      if (answers.length === items.length) {
        saveGameScore(store, gameId, correctCount);
      }
      setItemIndex(itemIndex + 1);
    },
  };
  return (
    <ExerciseScreen completedCount={itemIndex} totalCount={items.length}>
      <GameBoard key={itemIndex} item={item} turn={turn} />
    </ExerciseScreen>
  );
}
