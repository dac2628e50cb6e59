import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Spacing } from "../../constants/Layout";
import { sumBy } from "../../domain/math";
import { ANSWERS_PER_CHEST } from "../../domain/rewards";
import { calculateStreak } from "../../domain/streak";
import { toLocalDate } from "../../domain/time/localDate";
import { useFormatters } from "../../hooks/useFormatters";
import { useDailyTotals } from "../../hooks/useLearnerData";
import { useNow } from "../../hooks/useNow";
import { useChestState, useFruit } from "../../hooks/useRewards";
import { ChestArt } from "../art/ChestArt";
import { FlameArt } from "../art/FlameArt";
import { FruitArt } from "../art/FruitArt";
import { Counter, COUNTER_MAX_FONT_SCALE, type CounterContent } from "./Counter";
import { Wobble } from "./Wobble";

const ART_SIZE = 18;
/** The header's margins, gaps, paddings and icons. */
const HEADER_FIXED_WIDTH = 198;
const TITLE_WIDTH = 90;
const CHARACTER_WIDTH = 9;

/** Estimates the width of the forest's header with each counter's text beside its drawing. */
function estimateHeaderWidth(counters: CounterContent[], fontScale: number): number {
  const characterCount = sumBy(counters, ({ text }) => text?.length ?? 2);
  const textWidth = TITLE_WIDTH + characterCount * CHARACTER_WIDTH;
  return HEADER_FIXED_WIDTH + textWidth * Math.min(fontScale, COUNTER_MAX_FONT_SCALE);
}

function useChestCounter(): Omit<CounterContent, "href"> {
  const { t } = useTranslation();
  const chest = useChestState();
  const art = <ChestArt size={ART_SIZE} isOpen={chest.status === "opened"} />;
  switch (chest.status) {
    case "locked":
      return {
        art,
        value: chest.answerCount,
        text: `${chest.answerCount}/${ANSWERS_PER_CHEST}`,
        label: t("rewards.counter.locked", {
          answerCount: chest.answerCount,
          total: ANSWERS_PER_CHEST,
        }),
      };
    case "ready":
      return {
        art: <Wobble>{art}</Wobble>,
        text: t("rewards.counter.open"),
        label: t("rewards.counter.ready"),
        isHighlighted: true,
      };
    case "opened":
      return { art, text: null, label: t("rewards.counter.opened") };
  }
}

export function RewardCounters(): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { formatNumber } = useFormatters();
  const totals = useDailyTotals();
  const today = toLocalDate(useNow());
  const fruit = useFruit();
  const chestCounter = useChestCounter();
  const streak = calculateStreak([...totals.keys()], today);
  const counters: CounterContent[] = [
    {
      art: <FlameArt size={ART_SIZE} />,
      value: streak,
      text: String(streak),
      label: t("forest.streak", { count: streak }),
      href: "/stats",
    },
    {
      art: <FruitArt size={ART_SIZE} />,
      value: fruit,
      text: formatNumber(fruit),
      label: t("forest.fruit", { count: fruit }),
      href: "/companions",
    },
    { ...chestCounter, href: "/chest" },
  ];
  const isStacked = estimateHeaderWidth(counters, fontScale) > width;
  return (
    <View style={styles.counters}>
      {counters.map((counter, index) => (
        <Counter key={index} {...counter} isStacked={isStacked} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ counters: { flexDirection: "row", gap: Spacing.tiny } });
