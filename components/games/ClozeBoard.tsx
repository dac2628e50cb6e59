import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { formatMeanings, getSpelling } from "../../domain/content";
import type { ClozeOption } from "../../domain/games/sentenceItems";
import {
  GAP_TEXT,
  joinSegmentText,
  parseSentence,
  replaceTarget,
} from "../../domain/text/sentence";
import { Card } from "../card/Card";
import { AnswerOption, getGradedState } from "../question/AnswerOption";
import { UnknownAnswerButton } from "../question/QuestionActions";
import { ExampleCard } from "../word/ExampleCard";
import { Sentence } from "../word/Sentence";
import { GameLayout, type GameTurn } from "./GameLayout";
import { PromptText } from "./HostPrompt";

type ClozeBoardProps = { options: ClozeOption[]; turn: GameTurn };

/** The translation would reveal the answer, so it appears only after grading. */
export function ClozeBoard({ options, turn }: ClozeBoardProps): ReactElement {
  const { t } = useTranslation();
  const [chosenOption, setChosenOption] = useState<ClozeOption | null>(null);
  const { word, answer } = turn;

  function chooseOption(option: ClozeOption | null): void {
    setChosenOption(option);
    turn.onAnswer(option?.isCorrect ?? false);
  }

  // Grading removes the other distractors to make room for the translation.
  const visibleOptions = options.filter(
    (option) => !answer || option.isCorrect || option === chosenOption
  );
  return (
    <GameLayout
      turn={turn}
      prompt={
        answer ? (
          <PromptText translation={formatMeanings(word)} japanese={getSpelling(word)} />
        ) : (
          <PromptText translation={t("games.clozePrompt")} />
        )
      }
      playArea={
        answer ? (
          <ExampleCard word={word} />
        ) : (
          <Card testID="cloze-sentence">
            <Sentence phrases={replaceTarget(parseSentence(word.exampleJa), GAP_TEXT)} />
          </Card>
        )
      }
      actions={<UnknownAnswerButton onPress={() => chooseOption(null)} />}
    >
      {visibleOptions.map((option) => (
        <AnswerOption
          key={joinSegmentText(option.phrase)}
          isJapanese
          state={answer ? getGradedState(option.isCorrect, option === chosenOption) : "idle"}
          onPress={answer ? undefined : () => chooseOption(option)}
        >
          <Sentence phrases={[option.phrase]} size={20} isInButton />
        </AnswerOption>
      ))}
    </GameLayout>
  );
}
