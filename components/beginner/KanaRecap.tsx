import type { ReactElement } from "react";
import { View } from "react-native";

import { MIN_TOUCH_SIZE } from "../../constants/Layout";
import { getKanaPronunciation } from "../../domain/beginner/kana";
import type { KanaItem } from "../../domain/content";
import { useSettings } from "../../hooks/useSettings";
import { Headword } from "../text/Headword";
import { Text } from "../text/Text";
import { AudioButton } from "../word/AudioButton";

/** A kana item with its romaji and, for a combo, its meaning, centred. */
export function KanaHeading({ item }: { item: KanaItem }): ReactElement {
  return (
    <View>
      <Headword text={item.char} maxSize={64} />
      <Text variant="title" isCentered>
        {item.romaji}
      </Text>
      {item.kind === "combo" && (
        <Text variant="subhead" color="foregroundMuted" isCentered>
          {item.example?.meaning}
        </Text>
      )}
    </View>
  );
}

/** Replaces the prompt after an answer. */
export function KanaRecap({ item }: { item: KanaItem }): ReactElement {
  const { settings } = useSettings();
  return (
    <>
      <KanaHeading item={item} />
      <AudioButton
        pronunciation={getKanaPronunciation(item)}
        autoplay={settings.autoplayOn}
        size={MIN_TOUCH_SIZE}
        background="surface"
      />
    </>
  );
}
