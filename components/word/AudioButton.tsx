import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { ColorName } from "../../constants/Colors";
import { MIN_TOUCH_SIZE, Radius, Spacing } from "../../constants/Layout";
import type { Pronunciation } from "../../domain/content";
import { useColors } from "../../hooks/useColors";
import { usePronunciation, type PlaybackOptions } from "../../hooks/usePronunciation";
import { useSettings } from "../../hooks/useSettings";
import { Touchable } from "../button/Touchable";
import { Icon } from "../icon/Icon";
import { Text } from "../text/Text";

type AudioButtonProps = PlaybackOptions & {
  pronunciation: Pronunciation;
  size?: number;
  background?: ColorName;
};

export function AudioButton({
  pronunciation,
  size = 52,
  background = "canvas",
  ...playbackOptions
}: AudioButtonProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { playAudio, hasFailed } = usePronunciation(pronunciation, playbackOptions);
  const [wasPressed, setWasPressed] = useState(false);

  function handlePress(): void {
    setWasPressed(true);
    playAudio();
  }

  return (
    <View style={styles.container}>
      <Touchable
        aria-label={t("study.audio.play")}
        onPress={handlePress}
        style={[styles.button, { width: size, height: size, backgroundColor: colors[background] }]}
      >
        <Icon name="speaker" size={size * 0.48} color="primary" />
      </Touchable>
      {hasFailed && wasPressed && (
        <Text variant="caption" color="foregroundMuted" isCentered>
          {t("study.audio.unavailable")}
        </Text>
      )}
    </View>
  );
}

/** The small button of a graded answer. It follows the learner's autoplay setting. */
export function RecapAudioButton(
  props: Pick<AudioButtonProps, "pronunciation" | "background">
): ReactElement {
  const { settings } = useSettings();
  return <AudioButton {...props} autoplay={settings.autoplayOn} size={MIN_TOUCH_SIZE} />;
}

const styles = StyleSheet.create({
  container: { alignItems: "center", gap: Spacing.tiny },
  button: { alignItems: "center", justifyContent: "center", borderRadius: Radius.pill },
});
