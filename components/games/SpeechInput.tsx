import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Spacing } from "../../constants/Layout";
import { useServices } from "../../contexts/ServicesContext";
import { selectSpokenAnswer, type DictationAnswer } from "../../domain/games/dictation";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import type { RecognitionResult } from "../../services/speechRecognizer";
import { Button } from "../button/Button";
import { ErrorText } from "../form/ErrorText";
import { Icon } from "../icon/Icon";
import { JapaneseText } from "../text/JapaneseText";
import { Text } from "../text/Text";

type SpeechState =
  | { status: "idle" | "listening" | "denied" | "failed" }
  | { status: "unconfirmed"; answer: DictationAnswer };

type SpeechInputProps = { acceptedForms: string[]; onAnswer: (answer: DictationAnswer) => void };

/** An incorrect transcript can be a recognition error, so it is graded only once it is confirmed. */
export function SpeechInput({ acceptedForms, onAnswer }: SpeechInputProps): ReactElement {
  const { t } = useTranslation();
  const { speechRecognizer } = useServices();
  const [state, setState] = useState<SpeechState>({ status: "idle" });
  const isListening = state.status === "listening";
  useAnnouncement(
    state.status === "unconfirmed"
      ? `${t("games.speech.transcript")} ${state.answer.text}`
      : undefined
  );

  const handleResult = useEffectEvent((result: RecognitionResult) => {
    if (result.status !== "recognized") {
      setState(result);
      return;
    }
    const answer = selectSpokenAnswer(result.transcripts, acceptedForms);
    if (answer?.isCorrect) {
      onAnswer(answer);
    } else {
      setState(answer ? { status: "unconfirmed", answer } : { status: "failed" });
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    if (isListening) {
      void speechRecognizer
        .recognizeSpeech(controller.signal)
        .catch((): RecognitionResult => ({ status: "failed" }))
        .then((result) => {
          if (!controller.signal.aborted) {
            handleResult(result);
          }
        });
    }
    return () => controller.abort();
  }, [isListening, speechRecognizer]);

  return (
    <>
      {(state.status === "denied" || state.status === "failed") && (
        <ErrorText message={t(`games.speech.${state.status}`)} isCentered />
      )}
      {state.status === "unconfirmed" && (
        <View role="alert" style={styles.transcript}>
          <Text variant="subhead" color="foregroundMuted">
            {t("games.speech.transcript")}
          </Text>
          <JapaneseText>{state.answer.text}</JapaneseText>
          <Button
            variant="plain"
            label={t("games.speech.confirm")}
            onPress={() => onAnswer(state.answer)}
          />
        </View>
      )}
      <Button
        variant="secondary"
        icon={<Icon name="microphone" color={isListening ? "error" : "primary"} />}
        label={t(isListening ? "games.speech.stop" : "games.speech.start")}
        onPress={() => setState({ status: isListening ? "idle" : "listening" })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  transcript: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: Spacing.small,
  },
});
