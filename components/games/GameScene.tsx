import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Spacing } from "../../constants/Layout";
import type { ForestId } from "../../domain/content";
import type { GameId } from "../../domain/learner";
import { HandArt } from "../art/HandArt";
import { LandscapeRow } from "../art/LandscapeRow";
import { VIEW_BOX_HEIGHT } from "../art/landscapes/geometry";
import { useLandscapePalette } from "../art/useLandscapePalette";
import { Icon } from "../icon/Icon";
import { Tile } from "../tile/Tile";
import { GameHost } from "./GameHost";

/** Each game's landscape, and the contents of two tiles that illustrate how it is played. */
const SCENES: Record<GameId, { forestId: ForestId; tiles: (string | ReactElement)[] }> = {
  spelling: { forestId: "personal", tiles: ["か", "な"] },
  rockPaperScissors: {
    forestId: "loanwords",
    tiles: [
      <HandArt key="scissors" shape="scissors" size={26} />,
      <HandArt key="paper" shape="paper" size={26} />,
    ],
  },
  cloze: { forestId: "idioms", tiles: ["（？）", "です"] },
  dictation: {
    forestId: "beginner",
    tiles: [
      <Icon key="speaker" name="speaker" color="primary" />,
      <Icon key="microphone" name="microphone" color="primary" />,
    ],
  },
  sentenceBuilding: { forestId: "homophones", tiles: ["雨が", "ふる"] },
  kanji: { forestId: "kanji", tiles: ["漢", "字"] },
};

export function GameScene({ gameId, width }: { gameId: GameId; width: number }): ReactElement {
  const { forestId, tiles } = SCENES[gameId];
  const palette = useLandscapePalette(forestId);
  return (
    <View aria-hidden style={[styles.scene, { backgroundColor: palette.cloud }]}>
      <View style={styles.landscape}>
        <LandscapeRow forestId={forestId} rowIndex={0} width={width} height={VIEW_BOX_HEIGHT} />
      </View>
      <GameHost gameId={gameId} mood="neutral" width={84} />
      <View style={styles.tiles}>
        {tiles.map((content, index) => (
          <View key={index} style={index === 0 ? styles.upperTile : styles.lowerTile}>
            {typeof content === "string" ? (
              <Tile text={content} size={36} />
            ) : (
              <Tile size={36}>{content}</Tile>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {
    height: 112,
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "center",
    paddingBottom: Spacing.tiny,
    overflow: "hidden",
  },
  landscape: { position: "absolute", top: 0, left: 0 },
  tiles: { alignItems: "center", gap: 2, paddingBottom: Spacing.tiny },
  upperTile: { transform: [{ rotate: "-8deg" }] },
  lowerTile: { transform: [{ translateX: 6 }, { rotate: "5deg" }] },
});
