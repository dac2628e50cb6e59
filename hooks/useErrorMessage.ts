import type { ParseKeys } from "i18next";
import { useTranslation } from "react-i18next";

import { ApiError, ConnectionError } from "../api/errors";
import type { ErrorCode } from "../api/schema.generated";

type MessageKeys = Partial<Record<ErrorCode, ParseKeys>>;

const MESSAGE_KEYS: MessageKeys = {
  rate_limited: "common.errors.rateLimited",
  invalid_code: "onboarding.errors.wrongCode",
  code_expired: "onboarding.errors.expiredCode",
  mail_unavailable: "onboarding.errors.mailUnavailable",
  email_code_required: "onboarding.errors.useEmail",
  provider_disabled: "onboarding.errors.useEmail",
};

/** Returns what to tell the learner about `error`, or undefined when there is no error. */
export function useErrorMessage(error: unknown, overrides: MessageKeys = {}): string | undefined {
  const { t } = useTranslation();
  if (!error) {
    return undefined;
  }
  if (error instanceof ConnectionError) {
    return t("common.errors.connection");
  }
  const key = error instanceof ApiError ? { ...MESSAGE_KEYS, ...overrides }[error.code] : undefined;
  return t(key ?? "common.errors.unexpected");
}
