import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Spacing } from "../../constants/Layout";
import type { TrackId } from "../../domain/beginner/course";
import { countCompleteUnits, type TrackedUnit } from "../../domain/beginner/courseProgress";
import { Card } from "../card/Card";
import { ProgressRing } from "../progress/ProgressRing";
import { Text } from "../text/Text";
import { Tile } from "../tile/Tile";

const TRACK_SYMBOLS: Record<TrackId, string> = {
  hiragana: "あ",
  katakana: "ア",
  dakuonYoon: "が",
  combos: "きっ",
  contrast: "シツ",
  starter: "ねこ",
};

type TrackCardProps = { trackId: TrackId; units: TrackedUnit[]; children?: ReactNode };

/** A track's title and description, and the share of its `units` that is complete. */
export function TrackCard({ trackId, units, children }: TrackCardProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`beginner.tracks.${trackId}.title`);
  const symbol = TRACK_SYMBOLS[trackId];
  return (
    <Card role="group" aria-label={title}>
      <View style={styles.summary}>
        <View aria-hidden>
          <Tile text={symbol} size={52} textSize={symbol.length > 1 ? 18 : 26} />
        </View>
        <View style={styles.texts}>
          <Text role="heading" variant="headline" maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          <Text variant="footnote" color="foregroundMuted" maxFontSizeMultiplier={1.5}>
            {t(`beginner.tracks.${trackId}.detail`)}
          </Text>
        </View>
        <ProgressRing
          ratio={countCompleteUnits(units) / units.length}
          label={t("common.progress")}
        />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: Spacing.medium },
  texts: { flex: 1 },
});
