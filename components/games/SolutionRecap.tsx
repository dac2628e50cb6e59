import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { Word } from "../../domain/content";
import { parseSentence } from "../../domain/text/sentence";
import { Sentence } from "../word/Sentence";
import { CompactWordCard } from "../word/WordRecap";

type SolutionRecapProps = { word: Word; showsExample: boolean };

/** Replaces the tiles or the text field in the answer card once the item is graded. */
export function SolutionRecap({ word, showsExample }: SolutionRecapProps): ReactElement {
  return (
    <>
      <CompactWordCard word={word} style={styles.word} />
      {showsExample && <Sentence phrases={parseSentence(word.exampleJa)} size={19} />}
    </>
  );
}

const styles = StyleSheet.create({ word: { paddingHorizontal: 0, paddingVertical: 0 } });
