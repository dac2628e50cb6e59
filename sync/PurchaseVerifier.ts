import { readBody, type ApiClient } from "../api/client";
import { hasErrorCode } from "../api/errors";
import type { StoreTransaction } from "../modules/store-billing";
import type { Billing } from "../services/billing";
import type { LearnerStore } from "../storage/learner/LearnerStore";
import { Observable } from "../storage/Observable";

/** The first of these that any transaction has is the result of a whole list. */
const RESULTS_BY_PRIORITY = [
  "granted",
  "unverified",
  "pending",
  "otherAccount",
  "inactive",
] as const;
type VerificationResult = (typeof RESULTS_BY_PRIORITY)[number];

export type PurchaseOutcome = VerificationResult | "cancelled";

type Dependencies = {
  api: ApiClient;
  billing: Billing;
  store: LearnerStore;
  /** Must pull again: a pull that is under way would bring back the earlier VIP status. */
  onGranted: () => void;
  onError: (error: unknown) => void;
};

function classifyError(error: unknown): VerificationResult {
  if (hasErrorCode(error, "receipt_belongs_to_other_account")) {
    return "otherAccount";
  }
  return hasErrorCode(error, "purchase_pending") ? "pending" : "unverified";
}

/**
 * Takes the store's transactions to the server, and finishes each one only after it is verified.
 * The store keeps unfinished transactions across launches, so the app stores none.
 */
export class PurchaseVerifier {
  /** True while the store holds a payment whose verification has failed. */
  readonly hasUnverifiedPurchase = new Observable(false);
  private readonly dependencies: Dependencies;
  /** Transactions with a final result, which are not sent again in the background. */
  private readonly settledIds = new Set<string>();

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
  }

  /** Rejects when the store fails. Buys nothing while the store account has a subscription. */
  async purchasePlan(planId: string, userId: string): Promise<PurchaseOutcome> {
    const existingResult = await this.verifyEntitlement();
    if (existingResult !== "inactive") {
      return existingResult;
    }
    const purchase = await this.dependencies.billing.purchase(planId, userId);
    return purchase.status === "purchased"
      ? this.verifyTransactions([purchase.transaction])
      : purchase.status;
  }

  async restorePurchases(): Promise<PurchaseOutcome> {
    return this.verifyTransactions(await this.dependencies.billing.restore());
  }

  async verifyEntitlement(): Promise<PurchaseOutcome> {
    return this.verifyTransactions(await this.dependencies.billing.entitlement());
  }

  /** Runs in the background and never rejects: a device may have no usable store. */
  async verifyUnfinishedTransactions(): Promise<void> {
    const transactions = await this.dependencies.billing.entitlement().catch(() => []);
    const unfinishedTransactions = transactions.filter(
      ({ id, isFinished }) => !isFinished && !this.settledIds.has(id)
    );
    if (unfinishedTransactions.length > 0) {
      await this.verifyTransactions(unfinishedTransactions);
    }
  }

  private async verifyTransactions(transactions: StoreTransaction[]): Promise<VerificationResult> {
    const results: VerificationResult[] = [];
    for (const transaction of transactions) {
      const result = await this.verifyTransaction(transaction).catch(classifyError);
      if (result !== "unverified" && result !== "pending") {
        this.settledIds.add(transaction.id);
      }
      results.push(result);
    }
    const result = RESULTS_BY_PRIORITY.find((value) => results.includes(value)) ?? "inactive";
    this.hasUnverifiedPurchase.set(result === "unverified");
    if (result === "granted") {
      this.dependencies.onGranted();
    }
    return result;
  }

  private async verifyTransaction({ id, receipt }: StoreTransaction): Promise<VerificationResult> {
    const { api, billing, store, onError } = this.dependencies;
    const { isVip, vipExpiresAt } = await readBody(
      api.POST("/billing/verify", { body: { store: billing.store, receipt } })
    );
    store.serverState.set({ ...store.serverState.getSnapshot(), vipExpiresAt });
    // Also when it has expired: StoreKit can answer a new purchase with an unfinished transaction.
    await billing.finishTransaction(id).catch(onError);
    return isVip ? "granted" : "inactive";
  }
}
