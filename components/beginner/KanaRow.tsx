import type { ReactElement, ReactNode } from "react";

import type { KanaItem } from "../../domain/content";
import { openKanaCard } from "../../hooks/navigation";
import { ListRow } from "../list-group/ListRow";
import { JapaneseText } from "../text/JapaneseText";

/** A kana item in a list. It opens the item's card. */
export function KanaRow({
  item,
  trailing,
}: {
  item: KanaItem;
  trailing?: ReactNode;
}): ReactElement {
  const isCombo = item.kind === "combo";
  return (
    <ListRow
      leading={
        <JapaneseText size={isCombo ? 18 : 24} maxFontSizeMultiplier={isCombo ? 1 : 1.6}>
          {item.char}
        </JapaneseText>
      }
      label={item.romaji}
      color="foregroundMuted"
      trailing={trailing}
      onPress={() => openKanaCard(item.id)}
    />
  );
}
