import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AboutSettings } from "../../../components/account/AboutSettings";
import { AccountSettings } from "../../../components/account/AccountSettings";
import { SyncSettings } from "../../../components/account/SyncSettings";
import { MembershipSettings } from "../../../components/membership/MembershipSettings";
import { ReminderSettings } from "../../../components/reminders/ReminderSettings";
import { TabScreen, TabScrollContent } from "../../../components/screen/TabScreen";
import { PlanSettings } from "../../../components/settings/PlanSettings";
import { StudySettings } from "../../../components/settings/StudySettings";

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabScreen title={t("common.tabs.settings")}>
      <TabScrollContent>
        <PlanSettings />
        <StudySettings />
        <ReminderSettings />
        <MembershipSettings />
        <SyncSettings />
        <AccountSettings />
        <AboutSettings />
      </TabScrollContent>
    </TabScreen>
  );
}
