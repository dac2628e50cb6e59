import type { ReactElement } from "react";
import { View } from "react-native";

import { getKanaPronunciation } from "../../domain/beginner/kana";
import type { KanaItem } from "../../domain/content";
import { Headword } from "../text/Headword";
import { Text } from "../text/Text";
import { RecapAudioButton } from "../word/AudioButton";

/** A kana item with its romaji and, for a combo, its meaning, centered. */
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
  return (
    <>
      <KanaHeading item={item} />
      <RecapAudioButton pronunciation={getKanaPronunciation(item)} background="surface" />
    </>
  );
}
