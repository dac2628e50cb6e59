import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useErrorMessage } from "../../hooks/useErrorMessage";
import { LoadingState } from "./LoadingState";
import { MessageState } from "./MessageState";

/** What to show while `query` has no data. */
export function QueryStatus({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useTranslation();
  const message = useErrorMessage(query.error);
  if (!message) {
    return <LoadingState />;
  }
  return (
    <MessageState
      title={t("common.errors.title")}
      message={message}
      actions={[{ label: t("common.retry"), onPress: () => void query.refetch() }]}
    />
  );
}
