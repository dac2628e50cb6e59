import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ColorName } from "../../constants/Colors";
import { Radius } from "../../constants/Layout";
import { getItemKana } from "../../domain/beginner/course";
import type { TrackedUnit } from "../../domain/beginner/courseProgress";
import { splitMorae } from "../../domain/beginner/kana";
import { isKanaItem } from "../../domain/studyItem";
import { useColors } from "../../hooks/useColors";
import { Icon, type IconName } from "../icon/Icon";
import { ListRow } from "../list-group/ListRow";
import { Tile } from "../tile/Tile";

const SYMBOL_SIZE = 44;

const STATUS_ICONS: Record<"locked" | "complete", { name: IconName; color?: ColorName }> = {
  locked: { name: "lock" },
  complete: { name: "check", color: "primary" },
};

function UnitSymbol({ unit: { kind, items } }: { unit: TrackedUnit }): ReactElement {
  const colors = useColors();
  const [mora = ""] = splitMorae(items.map(getItemKana).join(""));
  return (
    <View aria-hidden>
      {kind === "lesson" ? (
        <Tile text={mora} textSize={mora.length > 1 ? 14 : 22} size={SYMBOL_SIZE} />
      ) : (
        <View style={[styles.quizSymbol, { backgroundColor: colors.primaryContainer }]}>
          <Icon name="flag" color="primary" />
        </View>
      )}
    </View>
  );
}

type UnitRowProps = { unit: TrackedUnit; title: string; onPress: () => void };

/** Previews a lesson in romaji or by meaning, which a learner can read before taking it. */
export function UnitRow({ unit, title, onPress }: UnitRowProps): ReactElement {
  const { t } = useTranslation();
  const { kind, items, status } = unit;

  function getDetail(): string {
    if (kind === "lesson") {
      return items.map((item) => (isKanaItem(item) ? item.romaji : item.meanings[0])).join(" · ");
    }
    return status === "locked"
      ? t("beginner.units.lockedDetail")
      : t("beginner.units.questionCount", { count: items.length });
  }

  return (
    <ListRow
      leading={<UnitSymbol unit={unit} />}
      label={title}
      detail={getDetail()}
      trailing={
        status === "open" ? undefined : (
          <View accessible role="img" aria-label={t(`beginner.units.${status}`)}>
            <Icon {...STATUS_ICONS[status]} />
          </View>
        )
      }
      onPress={status === "locked" ? undefined : onPress}
    />
  );
}

const styles = StyleSheet.create({
  quizSymbol: {
    width: SYMBOL_SIZE,
    height: SYMBOL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: Radius.pill,
  },
});
