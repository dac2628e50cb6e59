import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { FontFamily } from "../../constants/Type";
import { gradeTypedAnswer, MAX_TYPED_ANSWER_LENGTH } from "../../domain/typedAnswer";
import { Button } from "../button/Button";
import { TextField } from "../form/TextField";

type TypedAnswerFormProps = {
  acceptedForms: string[];
  onAnswer: (isCorrect: boolean, input: string) => void;
};

/** Invalid input asks again without a penalty. The field is never rewritten, as an IME requires. */
export function TypedAnswerForm({ acceptedForms, onAnswer }: TypedAnswerFormProps): ReactElement {
  const { t } = useTranslation();
  const [input, setInput] = useState("");
  const [invalidInput, setInvalidInput] = useState<string | null>(null);

  function submitAnswer(): void {
    const grade = gradeTypedAnswer(input, acceptedForms);
    if (grade === "invalid") {
      setInvalidInput(input);
    } else {
      onAnswer(grade === "correct", input);
    }
  }

  return (
    <>
      <TextField
        label={t("study.typed.label")}
        error={input === invalidInput ? t("study.typed.invalid") : undefined}
        maxLength={MAX_TYPED_ANSWER_LENGTH}
        returnKeyType="done"
        onChangeText={setInput}
        onSubmitEditing={submitAnswer}
        style={styles.input}
      />
      <Button label={t("common.check")} onPress={submitAnswer} />
    </>
  );
}

const styles = StyleSheet.create({ input: { fontFamily: FontFamily.japanese, fontSize: 22 } });
