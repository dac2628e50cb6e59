import type { ErrorBoundaryProps } from "expo-router";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../contexts/ServicesContext";
import { ScreenFrame } from "../screen/ScreenFrame";
import { MessageState } from "../status/MessageState";

/** Reports a render error. The error has unmounted the navigator, so `retry` opens the first route. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const { errorReporter } = useServices();
  useEffect(() => {
    errorReporter.reportError(error);
  }, [errorReporter, error]);
  return (
    <ScreenFrame>
      <MessageState
        title={t("common.errors.title")}
        message={t("common.errors.crash")}
        actions={[{ label: t("common.backToForest"), onPress: () => void retry() }]}
      />
    </ScreenFrame>
  );
}
