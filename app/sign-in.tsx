import { useState, type ReactElement } from "react";

import { CodeForm } from "../components/onboarding/CodeForm";
import { EmailForm } from "../components/onboarding/EmailForm";

export default function SignInScreen(): ReactElement {
  const [{ email, isCodeSent }, setState] = useState({ email: "", isCodeSent: false });
  if (isCodeSent) {
    return <CodeForm email={email} onChangeEmail={() => setState({ email, isCodeSent: false })} />;
  }
  return (
    <EmailForm
      initialEmail={email}
      onCodeSent={(recipient) => setState({ email: recipient, isCodeSent: true })}
    />
  );
}
