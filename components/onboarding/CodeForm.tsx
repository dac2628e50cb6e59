import { valibotResolver } from "@hookform/resolvers/valibot";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { object, pipe, regex, transform } from "valibot";

import { readBody } from "../../api/client";
import { useSession } from "../../contexts/SessionContext";
import { useBackHandler } from "../../hooks/useBackHandler";
import { useCodeRequest } from "../../hooks/useCodeRequest";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { usePublicApi } from "../../hooks/usePublicApi";
import { Button } from "../button/Button";
import { ErrorText } from "../form/ErrorText";
import { FormField } from "../form/FormField";
import { SuccessText } from "../form/SuccessText";
import { typedTextSchema } from "../form/typedText";
import { ScreenFooter } from "../screen/ScreenFooter";
import { ScrollContent } from "../screen/ScrollContent";
import { Text } from "../text/Text";

const formSchema = object({
  code: pipe(
    typedTextSchema,
    transform((text) => text.replace(/[\s-]/g, "")),
    regex(/^\d{6}$/)
  ),
});

type CodeFormProps = { email: string; onChangeEmail: () => void };

export function CodeForm({ email, onChangeEmail }: CodeFormProps): ReactElement {
  const { t } = useTranslation();
  const api = usePublicApi();
  const { startSession } = useSession();
  const codeRequest = useCodeRequest();
  const signIn = useMutation({
    mutationFn: (code: string) =>
      readBody(api.POST("/auth/email/verify", { body: { email, code } })).then(startSession),
  });
  const errorMessage = useErrorMessage(signIn.error ?? codeRequest.error);
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(formSchema),
    defaultValues: { code: "" },
  });
  const submitForm = handleSubmit(({ code }) => signIn.mutate(code));
  useBackHandler(onChangeEmail);

  function resendCode(): void {
    signIn.reset();
    codeRequest.mutate(email);
  }

  return (
    <>
      <ScrollContent>
        <Text color="foregroundMuted">{t("onboarding.code.message", { email })}</Text>
        <FormField
          control={control}
          name="code"
          label={t("onboarding.code.label")}
          invalidMessage={t("onboarding.code.invalid")}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          onSubmitEditing={signIn.isPending ? undefined : () => void submitForm()}
          style={styles.code}
        />
        <ErrorText message={errorMessage} />
        {codeRequest.isSuccess && !errorMessage && (
          <SuccessText message={t("onboarding.code.resent")} />
        )}
        <Button
          variant="plain"
          label={t("onboarding.code.resend")}
          isBusy={codeRequest.isPending}
          onPress={resendCode}
        />
      </ScrollContent>
      <ScreenFooter>
        <Button
          label={t("onboarding.code.submit")}
          isBusy={signIn.isPending}
          onPress={() => void submitForm()}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ code: { fontSize: 26, letterSpacing: 6 } });
