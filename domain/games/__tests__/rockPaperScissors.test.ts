import type { Question } from "../../questions/question";
import { resolveThrow } from "../rockPaperScissors";

function createQuestion(correctIndex: number): Question {
  return {
    wordId: "w00001",
    type: "meaning",
    mode: "meaning",
    prompt: { text: "猫", isJapanese: true },
    options: [0, 1, 2].map((index) => ({
      text: `option ${index}`,
      isJapanese: false,
      isCorrect: index === correctIndex,
    })),
  };
}

test.each([
  [0, "rock", "scissors"],
  [1, "paper", "rock"],
  [2, "scissors", "paper"],
])(
  "the correct option at index %i wins with %s against %s",
  (correctIndex, playerShape, hostShape) => {
    const question = createQuestion(correctIndex);

    expect(resolveThrow(question, question.options[correctIndex])).toEqual({
      playerShape,
      hostShape,
      result: "win",
    });
  }
);

test("a wrong option loses or ties", () => {
  const question = createQuestion(0);

  expect(question.options.map((option) => resolveThrow(question, option).result)).toEqual([
    "win",
    "loss",
    "tie",
  ]);
});

test("a throw without a chosen option is lost", () => {
  expect(resolveThrow(createQuestion(0))).toEqual({
    playerShape: "paper",
    hostShape: "scissors",
    result: "loss",
  });
});
