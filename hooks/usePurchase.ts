import { useMutation } from "@tanstack/react-query";

import { useLearner } from "../contexts/LearnerContext";
import type { PurchaseOutcome } from "../sync/PurchaseVerifier";
import { useSnapshot } from "./useSnapshot";

type PurchaseRequest = { type: "purchase"; planId: string } | { type: "restore" | "verify" };

export type PurchaseFlow = {
  /** How the last request ended. "failed" means that the store rejected it. */
  outcome: PurchaseOutcome | "failed" | undefined;
  activeRequestType: PurchaseRequest["type"] | undefined;
  sendRequest: (request: PurchaseRequest) => void;
};

export function usePurchase(): PurchaseFlow {
  const { purchases, user } = useLearner();
  const hasUnverifiedPurchase = useSnapshot(purchases.hasUnverifiedPurchase);
  const { data, isError, isPending, variables, mutate } = useMutation({
    mutationFn(request: PurchaseRequest) {
      if (request.type === "purchase") {
        return purchases.purchasePlan(request.planId, user.id);
      }
      return request.type === "restore"
        ? purchases.restorePurchases()
        : purchases.verifyEntitlement();
    },
  });
  const lastOutcome = isError ? "failed" : data;
  return {
    outcome: hasUnverifiedPurchase ? "unverified" : lastOutcome,
    activeRequestType: isPending ? variables.type : undefined,
    sendRequest(request) {
      if (!isPending) {
        mutate(request);
      }
    },
  };
}
