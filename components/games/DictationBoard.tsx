import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Spacing } from "../../constants/Layout";
import { formatMeanings, getSpelling } from "../../domain/content";
import { getDictationHint, type DictationAnswer } from "../../domain/games/dictation";
import { Button } from "../button/Button";
import { AnswerOption, getGradedState } from "../question/AnswerOption";
import { UnknownAnswerButton } from "../question/QuestionActions";
import { TypedAnswerForm } from "../question/TypedAnswerForm";
import { JapaneseText } from "../text/JapaneseText";
import { Text } from "../text/Text";
import { AudioButton } from "../word/AudioButton";
import { GameLayout, type GameTurn } from "./GameLayout";
import { PromptText } from "./HostPrompt";
import { SolutionRecap } from "./SolutionRecap";
import { SpeechInput } from "./SpeechInput";

type DictationBoardProps = { acceptedForms: string[]; turn: GameTurn };

/** The text form gives the meaning, a hint and the length of the reading, never the reading. */
export function DictationBoard({ acceptedForms, turn }: DictationBoardProps): ReactElement {
  const { t } = useTranslation();
  const [showsText, setShowsText] = useState(false);
  const [submittedText, setSubmittedText] = useState("");
  const { word, answer } = turn;

  function submitAnswer({ text, isCorrect }: DictationAnswer): void {
    setSubmittedText(text);
    turn.onAnswer(isCorrect, showsText ? "text_fallback" : "game");
  }

  const prompt =
    showsText || answer ? (
      <>
        <PromptText
          translation={formatMeanings(word)}
          japanese={answer ? getSpelling(word) : getDictationHint(word)}
        />
        <Text variant="footnote" color="foregroundMuted">
          {t("games.kanaCount", { count: word.kana.length })}
        </Text>
      </>
    ) : (
      <View style={styles.audio}>
        <AudioButton pronunciation={word} size={72} autoplay onFailure={() => setShowsText(true)} />
        <Button
          variant="plain"
          label={t("study.audio.showText")}
          onPress={() => setShowsText(true)}
        />
      </View>
    );
  return (
    <GameLayout
      turn={turn}
      instruction={showsText ? t("study.prompts.typedReading") : undefined}
      prompt={prompt}

      actions={<UnknownAnswerButton onPress={() => submitAnswer({ text: "", isCorrect: false })} />}
    >
      {answer ? (
        <>
          {submittedText !== "" && (
            <AnswerOption state={getGradedState(answer.isCorrect, true)}>
              <JapaneseText>{submittedText}</JapaneseText>
            </AnswerOption>
          )}
          <SolutionRecap word={word} showsExample={!answer.isCorrect} />
        </>
      ) : (
        <>
          <TypedAnswerForm
            acceptedForms={acceptedForms}
            onAnswer={(isCorrect, text) => submitAnswer({ text, isCorrect })}
          />
          <SpeechInput acceptedForms={acceptedForms} onAnswer={submitAnswer} />
        </>
      )}
    </GameLayout>
  );
}

const styles = StyleSheet.create({ audio: { paddingTop: Spacing.small } });
