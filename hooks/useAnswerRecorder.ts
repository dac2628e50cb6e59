import { useEffect } from "react";

import { useLearner } from "../contexts/LearnerContext";
import { useServices } from "../contexts/ServicesContext";
import {
  commitPendingAnswer,
  discardPendingAnswer,
  recordAnswer,
  type AnswerInput,
  type RecordedAnswer,
} from "../storage/learner/answers";

type AnswerRecorder = {
  /** Stores the answer at once. It can be undone until it is committed. */
  recordAnswer: (input: AnswerInput) => RecordedAnswer;
  undoAnswer: () => void;
  commitAnswer: () => void;
};

/** Unmounting commits the last answer, so leaving the screen loses nothing. */
export function useAnswerRecorder(): AnswerRecorder {
  const { store } = useLearner();
  const { createId } = useServices();
  useEffect(() => () => commitPendingAnswer(store), [store]);
  return {
    recordAnswer: (input) => recordAnswer(store, input, createId()),
    undoAnswer: () => discardPendingAnswer(store),
    commitAnswer: () => commitPendingAnswer(store),
  };
}
