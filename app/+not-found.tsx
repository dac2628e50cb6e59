import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ScreenFrame } from "../components/screen/ScreenFrame";
import { MessageState } from "../components/status/MessageState";
import { useSession } from "../contexts/SessionContext";

export default function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const { session } = useSession();
  const action = {
    label: t("common.backToForest"),
    onPress: () => router.dismissTo(session ? "/" : "/welcome"),
  };
  return (
    <ScreenFrame>
      <MessageState title={t("common.errors.notFound")} actions={[action]} />
    </ScreenFrame>
  );
}
