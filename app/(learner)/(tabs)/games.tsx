import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TabScreen } from "../../../components/screen/TabScreen";

export default function GamesScreen(): ReactElement {
  const { t } = useTranslation();
  return <TabScreen title={t("common.tabs.games")}>{null}</TabScreen>;
}
