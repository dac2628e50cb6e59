import type { Word } from "../content";
import type { Question, QuestionOption } from "../questions/question";
import { buildWordQuestion, type QuestionSource } from "../questions/wordQuestion";
import { shuffleItems } from "../random";

/** The option at each index of a question is carried by the shape at that index. */
const HAND_SHAPES = ["rock", "paper", "scissors"] as const;
export type HandShape = (typeof HAND_SHAPES)[number];

type ThrowResult = "win" | "tie" | "loss";
export type HandThrow = { playerShape: HandShape; hostShape: HandShape; result: ThrowResult };

const DEFEATED_SHAPES: Record<HandShape, HandShape> = {
  rock: "scissors",
  paper: "rock",
  scissors: "paper",
};

export function getHandShape(optionIndex: number): HandShape {
  const shape = HAND_SHAPES[optionIndex];
  if (!shape) {
    throw new RangeError(`optionIndex ${optionIndex} is outside HAND_SHAPES`);
  }
  return shape;
}

/** A meaning or reading question with one option per hand shape. */
export function buildThrowQuestion(word: Word, source: QuestionSource): Question {
  const question = buildWordQuestion(word, source.random() < 0.5 ? "meaning" : "reading", source);
  const options = [
    ...question.options.filter((option) => option.isCorrect),
    ...question.options.filter((option) => !option.isCorrect),
  ].slice(0, HAND_SHAPES.length);
  return { ...question, options: shuffleItems(options, source.random) };
}

/**
 * The host throws the shape that only the correct option defeats. Without a `chosenOption`, the
 * player throws the losing shape.
 */
export function resolveThrow({ options }: Question, chosenOption?: QuestionOption): HandThrow {
  const winningShape = getHandShape(options.findIndex((option) => option.isCorrect));
  const hostShape = DEFEATED_SHAPES[winningShape];
  const playerShape = chosenOption
    ? getHandShape(options.indexOf(chosenOption))
    : DEFEATED_SHAPES[hostShape];
  if (playerShape === hostShape) {
    return { playerShape, hostShape, result: "tie" };
  }
  return { playerShape, hostShape, result: playerShape === winningShape ? "win" : "loss" };
}
