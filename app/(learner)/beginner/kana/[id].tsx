import { Redirect, router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CourseGate } from "../../../../components/beginner/CourseGate";
import { KanaCard } from "../../../../components/beginner/KanaCard";
import { NoteList } from "../../../../components/beginner/Note";
import { useUnitLinks } from "../../../../components/beginner/useUnitLinks";
import { Button } from "../../../../components/button/Button";
import { StageIndicator } from "../../../../components/progress/StageIndicator";
import { ScreenFooter } from "../../../../components/screen/ScreenFooter";
import { ScrollContent } from "../../../../components/screen/ScrollContent";
import { StackScreen } from "../../../../components/screen/StackScreen";
import type { BeginnerContent } from "../../../../domain/beginner/kana";
import { listNoteIds } from "../../../../domain/beginner/notes";
import { useTrackedUnits } from "../../../../hooks/useBeginnerCourse";
import { useProgress } from "../../../../hooks/useLearnerData";
import { useSettings } from "../../../../hooks/useSettings";

type KanaDetailProps = { itemId: string; content: BeginnerContent };

function KanaDetail({ itemId, content }: KanaDetailProps): ReactElement {
  const { t } = useTranslation();
  const { settings } = useSettings();
  const progress = useProgress();
  const getUnitLink = useUnitLinks();
  const lesson = useTrackedUnits().find((unit) => unit.items.some(({ id }) => id === itemId));
  const item = content.kanaItems.find(({ id }) => id === itemId);
  if (!item || !lesson) {
    return <Redirect href="/kana-chart" />;
  }
  const { title, href } = getUnitLink(lesson);
  return (
    <>
      <ScrollContent>
        <KanaCard item={item} kanaItems={content.kanaItems} autoplay={settings.autoplayOn} />
        <NoteList noteIds={listNoteIds(item, content, () => false)} />
      </ScrollContent>
      {!progress.has(itemId) && (
        <ScreenFooter>
          <Button
            label={t("beginner.units.start", { unit: title })}
            onPress={() => router.navigate(href)}
          />
        </ScreenFooter>
      )}
    </>
  );
}

export default function KanaScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const stage = useProgress().get(id)?.stage ?? 0;
  return (
    <StackScreen accessory={<StageIndicator stage={stage} />}>
      <CourseGate>{(content) => <KanaDetail key={id} itemId={id} content={content} />}</CourseGate>
    </StackScreen>
  );
}
