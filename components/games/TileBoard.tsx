import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { formatMeanings } from "../../domain/content";
import {
  getAnswerLengthRange,
  isCorrectArrangement,
  type PuzzleTile,
  type TilePuzzle,
} from "../../domain/games/tilePuzzle";
import { Button } from "../button/Button";
import { ButtonRow } from "../button/ButtonRow";
import { UnknownAnswerButton } from "../question/QuestionActions";
import { GameLayout, type GameTurn } from "./GameLayout";
import { PromptText } from "./HostPrompt";
import { SolutionRecap } from "./SolutionRecap";
import { TileBank } from "./TileBank";
import { TileSlots } from "./TileSlots";

function TilePrompt({ gameId, word }: Pick<GameTurn, "gameId" | "word">): ReactElement {
  if (gameId === "sentenceBuilding") {
    return <PromptText translation={word.exampleTranslation} />;
  }
  return (
    <PromptText
      translation={formatMeanings(word)}
      japanese={gameId === "kanji" ? word.kana : word.kanji}
    />
  );
}

/** The board of the spelling, kanji and sentence building games. */
export function TileBoard({ puzzle, turn }: { puzzle: TilePuzzle; turn: GameTurn }): ReactElement {
  const { t } = useTranslation();
  const [placedTiles, setPlacedTiles] = useState<PuzzleTile[]>([]);
  const { gameId, word, answer } = turn;
  const { minLength, maxLength } = getAnswerLengthRange(puzzle);

  function appendTile(tile: PuzzleTile): void {
    setPlacedTiles((tiles) =>
      tiles.length < maxLength && !tiles.includes(tile) ? [...tiles, tile] : tiles
    );
  }

  function removeTile(tile: PuzzleTile): void {
    setPlacedTiles((tiles) => tiles.filter((other) => other !== tile));
  }

  return (
    <GameLayout
      turn={turn}
      prompt={<TilePrompt gameId={gameId} word={word} />}
      playArea={
        <TileSlots
          puzzle={puzzle}
          placedTiles={placedTiles}
          isCorrect={answer?.isCorrect}
          onRemove={removeTile}
        />
      }
      actions={
        <ButtonRow>
          <UnknownAnswerButton variant="secondary" onPress={() => turn.onAnswer(false)} />
          <Button
            label={t("common.check")}
            disabled={placedTiles.length < minLength}
            onPress={() => turn.onAnswer(isCorrectArrangement(puzzle, placedTiles))}
          />
        </ButtonRow>
      }
    >
      {answer ? (
        <SolutionRecap word={word} showsExample={!answer.isCorrect} />
      ) : (
        <TileBank puzzle={puzzle} placedTiles={placedTiles} onSelect={appendTile} />
      )}
    </GameLayout>
  );
}
