import { createContext, use } from "react";

import type { Session } from "../storage/deviceState";
import type { LearnerRuntime } from "../sync/learnerRuntime";
import { useRequiredContext } from "./useRequiredContext";

export type Learner = LearnerRuntime & { user: Session["user"] };

const LearnerContext = createContext<Learner | null>(null);

export const LearnerProvider = LearnerContext.Provider;

export function useLearner(): Learner {
  return useRequiredContext(LearnerContext, "LearnerProvider");
}

export function useHasLearner(): boolean {
  return use(LearnerContext) !== null;
}
