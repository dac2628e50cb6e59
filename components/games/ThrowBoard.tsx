import { useState, type ReactElement } from "react";

import { formatMeanings, type Word } from "../../domain/content";
import { getHandShape, resolveThrow } from "../../domain/games/rockPaperScissors";
import type { Question, QuestionOption } from "../../domain/questions/question";
import { HandArt } from "../art/HandArt";
import { AnswerOptions } from "../question/AnswerOptions";
import { UnknownAnswerButton } from "../question/QuestionActions";
import { GameLayout, type GameTurn } from "./GameLayout";
import { PromptText } from "./HostPrompt";
import { ThrowScoreboard } from "./ThrowScoreboard";

function formatSpellingWithReading({ kanji, kana }: Word): string {
  return kanji ? `${kanji}（${kana}）` : kana;
}

type ThrowBoardProps = { question: Question; turn: GameTurn };

/** Rock-paper-scissors: each hand carries an option, and the correct one wins the throw. */
export function ThrowBoard({ question, turn }: ThrowBoardProps): ReactElement {
  const [chosenOption, setChosenOption] = useState<QuestionOption>();
  const { prompt, options } = question;
  const isGraded = turn.answer !== undefined;

  function chooseOption(option?: QuestionOption): void {
    setChosenOption(option);
    turn.onAnswer(option?.isCorrect ?? false);
  }

  const openTexts = prompt.isJapanese ? { japanese: prompt.text } : { translation: prompt.text };
  const gradedTexts = {
    translation: formatMeanings(turn.word),
    japanese: formatSpellingWithReading(turn.word),
  };
  return (
    <GameLayout
      turn={turn}
      prompt={<PromptText {...(isGraded ? gradedTexts : openTexts)} />}
      playArea={
        <ThrowScoreboard
          handThrow={isGraded ? resolveThrow(question, chosenOption) : undefined}
          playerScore={turn.correctCount}
          hostScore={turn.wrongCount}
        />
      }
      actions={<UnknownAnswerButton onPress={() => chooseOption()} />}
    >
      <AnswerOptions
        options={options}
        isGraded={isGraded}
        chosenOption={chosenOption}
        renderLeading={(optionIndex) => <HandArt shape={getHandShape(optionIndex)} size={40} />}
        onChoose={chooseOption}
      />
    </GameLayout>
  );
}
