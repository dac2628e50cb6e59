import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Spacing } from "../../constants/Layout";
import { listKanji } from "../../domain/text/japaneseText";
import { useContentQuery } from "../../hooks/useContentQuery";
import { readKanji } from "../../storage/content/kanji";
import { Touchable } from "../button/Touchable";
import { Card } from "../card/Card";
import { Section } from "../card/Section";
import { JapaneseText } from "../text/JapaneseText";
import { Text } from "../text/Text";

/** One link per kanji of `spelling`, to that kanji's details. */
export function KanjiLinks({ spelling }: { spelling: string }): ReactElement | null {
  const { t } = useTranslation();
  const characters = listKanji(spelling);
  const { data: kanjiByCharacter } = useContentQuery(["kanji", characters], (database) =>
    readKanji(database, characters)
  );
  if (characters.length === 0) {
    return null;
  }
  return (
    <Section title={t("study.kanji")}>
      <View style={styles.links}>
        {characters.map((character) => (
          <Touchable
            key={character}
            style={styles.link}
            onPress={() =>
              router.navigate({ pathname: "/kanji/[character]", params: { character } })
            }
          >
            <Card style={styles.card}>
              <JapaneseText size={32}>{character}</JapaneseText>
              <Text variant="subhead" color="foregroundMuted" style={styles.meaning}>
                {kanjiByCharacter?.get(character)?.meaning}
              </Text>
            </Card>
          </Touchable>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", gap: Spacing.medium },
  link: { flexGrow: 1, flexShrink: 1, minWidth: "45%" },
  card: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: Spacing.large,
    paddingVertical: Spacing.medium,
  },
  meaning: { flexShrink: 1 },
});
