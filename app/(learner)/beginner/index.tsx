import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CourseGate } from "../../../components/beginner/CourseGate";
import { TrackList } from "../../../components/beginner/TrackList";
import { StackScreen } from "../../../components/screen/StackScreen";

export default function TracksScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t("beginner.allTracks")}>
      <CourseGate>{() => <TrackList />}</CourseGate>
    </StackScreen>
  );
}
