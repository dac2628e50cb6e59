import { valibotResolver } from "@hookform/resolvers/valibot";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { includes, maxLength, object, pipe, rfcEmail } from "valibot";

import { useCodeRequest } from "../../hooks/useCodeRequest";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { Button } from "../button/Button";
import { ErrorText } from "../form/ErrorText";
import { FormField } from "../form/FormField";
import { typedTextSchema } from "../form/typedText";
import { ScreenFooter } from "../screen/ScreenFooter";
import { ScrollContent } from "../screen/ScrollContent";
import { Text } from "../text/Text";

const MAX_EMAIL_LENGTH = 254;
const formSchema = object({
  email: pipe(typedTextSchema, maxLength(MAX_EMAIL_LENGTH), rfcEmail(), includes(".")),
});

type EmailFormProps = { initialEmail: string; onCodeSent: (email: string) => void };

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps): ReactElement {
  const { t } = useTranslation();
  const codeRequest = useCodeRequest();
  const errorMessage = useErrorMessage(codeRequest.error, {
    invalid_request: "onboarding.email.invalid",
  });
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(formSchema),
    defaultValues: { email: initialEmail },
  });
  const submitForm = handleSubmit(({ email }) =>
    codeRequest.mutate(email, { onSuccess: () => onCodeSent(email) })
  );

  return (
    <>
      <ScrollContent>
        <Text color="foregroundMuted">{t("onboarding.email.message")}</Text>
        <FormField
          control={control}
          name="email"
          label={t("onboarding.email.label")}
          invalidMessage={t("onboarding.email.invalid")}
          autoFocus
          inputMode="email"
          autoComplete="email"
          returnKeyType="send"
          onSubmitEditing={codeRequest.isPending ? undefined : () => void submitForm()}
        />
        <ErrorText message={errorMessage} />
      </ScrollContent>
      <ScreenFooter>
        <Button
          label={t("onboarding.email.send")}
          isBusy={codeRequest.isPending}
          onPress={() => void submitForm()}
        />
      </ScreenFooter>
    </>
  );
}
