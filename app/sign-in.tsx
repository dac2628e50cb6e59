import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CodeForm } from "../components/onboarding/CodeForm";
import { EmailForm } from "../components/onboarding/EmailForm";
import { StackScreen } from "../components/screen/StackScreen";
import { closeScreenWithFallback } from "../hooks/navigation";

/** Both forms share one frame, because a new frame does not avoid a keyboard that is already open. */
export default function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const [{ email, isCodeSent }, setState] = useState({ email: "", isCodeSent: false });
  const showEmailForm = (): void => setState({ email, isCodeSent: false });
  return (
    <StackScreen
      title={t(isCodeSent ? "onboarding.code.title" : "onboarding.email.title")}
      onBack={isCodeSent ? showEmailForm : () => closeScreenWithFallback("/welcome")}
    >
      {isCodeSent ? (
        <CodeForm email={email} onChangeEmail={showEmailForm} />
      ) : (
        <EmailForm
          initialEmail={email}
          onCodeSent={(recipient) => setState({ email: recipient, isCodeSent: true })}
        />
      )}
    </StackScreen>
  );
}
