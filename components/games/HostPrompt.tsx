import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Radius, Spacing } from "../../constants/Layout";
import type { GameId } from "../../domain/learner";
import { useIsShortScreen } from "../../hooks/useIsShortScreen";
import { Card } from "../card/Card";
import { Icon } from "../icon/Icon";
import { FocusedHeading } from "../text/FocusedHeading";
import { JapaneseText } from "../text/JapaneseText";
import { Text } from "../text/Text";
import { GameHost } from "./GameHost";

const MAX_TITLE_LENGTH = 32;
const MAX_LARGE_JAPANESE_LENGTH = 6;

const REACTIONS = {
  correct: { mood: "happy", icon: "check", color: "primary" },
  incorrect: { mood: "sad", icon: "close", color: "error" },
} as const;

type PromptTextProps = { translation?: string; japanese?: string | null };

/** The content of a speech bubble. Long text and short screens get a smaller size. */
export function PromptText({ translation, japanese }: PromptTextProps): ReactElement {
  const isShortScreen = useIsShortScreen();
  return (
    <>
      {translation ? (
        <Text
          testID="prompt-translation"
          variant={isShortScreen || translation.length > MAX_TITLE_LENGTH ? "body" : "title"}
          maxFontSizeMultiplier={1.4}
        >
          {translation}
        </Text>
      ) : null}
      {japanese ? (
        <JapaneseText
          testID="prompt-japanese"
          size={japanese.length > MAX_LARGE_JAPANESE_LENGTH ? 19 : 28}
          maxFontSizeMultiplier={1.4}
        >
          {japanese}
        </JapaneseText>
      ) : null}
    </>
  );
}

type HostPromptProps = {
  gameId: GameId;
  instruction: string;
  /** Undefined until the item is graded. The grade then replaces `instruction`. */
  isCorrect: boolean | undefined;
  children: ReactNode;
};

export function HostPrompt({
  gameId,
  instruction,
  isCorrect,
  children,
}: HostPromptProps): ReactElement {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const grade = isCorrect ? "correct" : "incorrect";
  const reaction = isCorrect === undefined ? undefined : REACTIONS[grade];
  return (
    <View style={[styles.row, !isShortScreen && styles.regularRow]}>
      <GameHost
        gameId={gameId}
        mood={reaction?.mood ?? "neutral"}
        width={isShortScreen ? 64 : 112}
      />
      <Card style={[styles.bubble, isShortScreen && styles.shortBubble]}>
        <View style={styles.heading}>
          {reaction && <Icon name={reaction.icon} color={reaction.color} size={18} />}
          <FocusedHeading
            variant="sectionHeader"
            color={reaction?.color ?? "foregroundMuted"}
            maxFontSizeMultiplier={1.4}
            style={styles.headingText}
          >
            {reaction ? t(`study.${grade}`) : instruction}
          </FocusedHeading>
        </View>
        {children}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end", gap: Spacing.small },
  regularRow: { paddingTop: Spacing.medium },
  bubble: {
    flex: 1,
    gap: Spacing.tiny,
    marginBottom: Spacing.small,
    borderRadius: Radius.wordCard,
    borderBottomLeftRadius: Spacing.tiny,
  },
  shortBubble: {
    gap: 0,
    marginBottom: 0,
    paddingHorizontal: Spacing.large,
    paddingVertical: Spacing.small,
  },
  heading: { flexDirection: "row", alignItems: "center", gap: Spacing.tiny },
  headingText: { flexShrink: 1 },
});
