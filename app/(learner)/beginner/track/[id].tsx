import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CourseGate } from "../../../../components/beginner/CourseGate";
import { TrackDetail } from "../../../../components/beginner/TrackDetail";
import { StackScreen } from "../../../../components/screen/StackScreen";
import { isTrackId } from "../../../../domain/beginner/course";

export default function TrackScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  if (!isTrackId(id)) {
    return <Redirect href="/beginner" />;
  }
  return (
    <StackScreen title={t("forest.names.beginner")}>
      <CourseGate>{() => <TrackDetail trackId={id} />}</CourseGate>
    </StackScreen>
  );
}
