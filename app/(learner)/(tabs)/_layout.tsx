import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../../contexts/ServicesContext";
import { useColors } from "../../../hooks/useColors";
import { useSettings } from "../../../hooks/useSettings";
import type { Tab } from "../../../services/TabNavigator";

export default function TabLayout(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { TabNavigator } = useServices();
  const { settings } = useSettings();
  if (settings.studyPath === null) {
    return <Redirect href="/level" />;
  }
  const tabs: Tab[] = [
    {
      routeName: "index",
      label: t("common.tabs.forest"),
      symbol: { ios: "tree", android: "park" },
    },
    {
      routeName: "games",
      label: t("common.tabs.games"),
      symbol: { ios: "dice", android: "casino" },
    },
    {
      routeName: "words",
      label: t("common.tabs.words"),
      symbol: { ios: "magnifyingglass", android: "search" },
    },
    {
      routeName: "progress",
      label: t("common.tabs.progress"),
      symbol: { ios: "chart.bar", android: "bar_chart" },
    },
    {
      routeName: "settings",
      label: t("common.tabs.settings"),
      symbol: { ios: "slider.horizontal.3", android: "tune" },
    },
  ];
  return <TabNavigator tabs={tabs} colors={colors} />;
}
