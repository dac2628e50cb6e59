import type { ReactElement, ReactNode } from "react";

import { isKanaItem, type StudyItem } from "../../domain/studyItem";
import { KanaRow } from "../beginner/KanaRow";
import { WordRow } from "../word/WordRow";

type StudyItemRowProps = { item: StudyItem; trailing?: ReactNode };

/** A word or kana item in a list. It opens the item's card. */
export function StudyItemRow({ item, trailing }: StudyItemRowProps): ReactElement {
  return isKanaItem(item) ? (
    <KanaRow item={item} trailing={trailing} />
  ) : (
    <WordRow word={item} trailing={trailing} />
  );
}
