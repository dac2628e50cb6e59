import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Spacing } from "../../constants/Layout";
import { SCRIPTS } from "../../domain/beginner/kana";
import { buildChartRows, CHART_KINDS } from "../../domain/beginner/kanaChart";
import type { KanaItem } from "../../domain/content";
import { MAX_STAGE } from "../../domain/scheduling";
import { openKanaCard } from "../../hooks/navigation";
import { useProgress } from "../../hooks/useLearnerData";
import { Touchable } from "../button/Touchable";
import { Section } from "../card/Section";
import { ChipGroup } from "../form/ChipGroup";
import { formatStage, StageIndicator } from "../progress/StageIndicator";
import { ScrollContent } from "../screen/ScrollContent";
import { KanaTile } from "./KanaTile";

function ChartTile({ item, stage }: { item: KanaItem; stage: number }): ReactElement {
  const { t } = useTranslation();
  const startedState = stage === MAX_STAGE ? "placed" : "available";
  return (
    <Touchable
      aria-label={`${item.char}, ${item.romaji}, ${formatStage(stage, t)}`}
      onPress={() => openKanaCard(item.id)}
    >
      <KanaTile item={item} state={stage === 0 ? "empty" : startedState} textSize={26}>
        <View aria-hidden style={styles.stage}>
          {stage > 0 && <StageIndicator stage={stage} scale={0.62} />}
        </View>
      </KanaTile>
    </Touchable>
  );
}

export function KanaChart({ kanaItems }: { kanaItems: KanaItem[] }): ReactElement {
  const { t } = useTranslation();
  const progress = useProgress();
  const [selectedScript, setSelectedScript] = useState<KanaItem["script"]>("hira");
  return (
    <>
      <View style={styles.scripts}>
        <ChipGroup
          label={t("beginner.chart.title")}
          chips={SCRIPTS.map((script) => ({
            label: t(`beginner.scripts.${script}`),
            isSelected: script === selectedScript,
            onPress: () => setSelectedScript(script),
          }))}
        />
      </View>
      <ScrollContent>
        {CHART_KINDS.map((kind) => {
          const rows = buildChartRows(kanaItems, selectedScript, kind);
          const items = rows.flat().filter((item) => item !== undefined);
          const startedCount = items.filter(({ id }) => progress.has(id)).length;
          return (
            <Section
              key={kind}
              title={`${t(`beginner.chart.${kind}`)} · ${startedCount} / ${items.length}`}
            >
              {rows.map((cells, rowIndex) => (
                <View key={rowIndex} style={styles.row}>
                  {cells.map((item, columnIndex) => (
                    <View key={columnIndex} style={styles.cell}>
                      {item && <ChartTile item={item} stage={progress.get(item.id)?.stage ?? 0} />}
                    </View>
                  ))}
                </View>
              ))}
            </Section>
          );
        })}
      </ScrollContent>
    </>
  );
}

const styles = StyleSheet.create({
  scripts: { paddingHorizontal: Spacing.screen, paddingBottom: Spacing.medium },
  row: { flexDirection: "row", gap: Spacing.small },
  cell: { flex: 1 },
  stage: { height: 11, marginHorizontal: -Spacing.small },
});
