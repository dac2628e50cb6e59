import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Question } from "../../domain/questions/question";
import { KanaHints } from "../beginner/KanaHints";
import { Button } from "../button/Button";
import { FocusedHeading } from "../text/FocusedHeading";
import { Headword } from "../text/Headword";
import { Text } from "../text/Text";
import { AudioButton } from "../word/AudioButton";
import { Sentence } from "../word/Sentence";

/** Fits between the header and the answer card while the keyboard is open. */
const TYPED_PROMPT_SIZE = 40;

export function Instruction({ text }: { text: string }): ReactElement {
  return (
    <FocusedHeading variant="sectionHeader" color="foregroundMuted" isCentered>
      {text}
    </FocusedHeading>
  );
}

/** The prompt of a question without audio, or the text form of one with audio. */
export function TextPrompt({
  question: { type, prompt, acceptedForms },
}: {
  question: Question;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Instruction text={t(`study.prompts.${type === "listening" ? "meaning" : type}`)} />
      {prompt.isJapanese ? (
        <Headword
          testID="question-prompt"
          text={prompt.text}
          maxSize={acceptedForms ? TYPED_PROMPT_SIZE : undefined}
        />
      ) : (
        <Text
          testID="question-prompt"
          variant={type === "romajiToKana" ? "display" : "largeTitle"}
          isCentered
        >
          {prompt.text}
        </Text>
      )}
    </>
  );
}

type QuestionPromptProps = { question: Question; showsText: boolean; onShowText: () => void };

export function QuestionPrompt({
  question,
  showsText,
  onShowText,
}: QuestionPromptProps): ReactElement {
  const { t } = useTranslation();
  const hints = <KanaHints items={question.kanaHints ?? []} />;
  if (question.sentence) {
    return (
      <>
        <Instruction text={t(`study.prompts.${question.type}`)} />
        <Sentence phrases={question.sentence} size={26} underlinesTarget />
        <Text testID="question-prompt" variant="subhead" color="foregroundMuted">
          {question.prompt.text}
        </Text>
      </>
    );
  }
  if (!question.pronunciation || showsText) {
    return (
      <>
        <TextPrompt question={question} />
        {hints}
      </>
    );
  }
  return (
    <>
      <Instruction text={t("study.prompts.listening")} />
      <AudioButton
        pronunciation={question.pronunciation}
        size={104}
        background="surface"
        autoplay
        onFailure={onShowText}
      />
      {/* A muted phone raises no error, so the text form is always on offer. */}
      <Button variant="plain" label={t("study.audio.showText")} onPress={onShowText} />
      {hints}
    </>
  );
}
