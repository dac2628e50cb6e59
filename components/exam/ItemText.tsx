import type { ReactElement } from "react";

import { GAP_TEXT, parseSentence } from "../../domain/text/sentence";
import { Sentence } from "../word/Sentence";

type ItemTextProps = { markup: string; size: number; isInButton?: boolean };

/** A test item's prompt or option. As on the exam paper, a target is underlined and a gap is not. */
export function ItemText({ markup, ...sentenceProps }: ItemTextProps): ReactElement {
  return (
    <Sentence
      {...sentenceProps}
      phrases={parseSentence(markup)}
      underlinesTarget={!markup.includes(GAP_TEXT)}
    />
  );
}
