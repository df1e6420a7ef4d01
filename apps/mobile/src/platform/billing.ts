export type PaidPlan = 'pro' | 'club';

/** A plan that the store sells. */
export interface StorePlan {
  plan: PaidPlan;
  /** Formatted by the store, in the user's currency. */
  price: string;
  billingPeriod: 'month' | 'year';
}

/** What the store holds for the device's store account. Only the server's check grants a plan. */
export interface BillingStatus {
  plan: PaidPlan | 'free';
  status: 'active' | 'grace' | 'expired';
  /** The proof to send to the server, or null without a purchase. */
  receipt: string | null;
}

/** `pending` means that the store waits for an approval or a payment. */
export type PurchaseResult = BillingStatus | 'pending' | 'cancelled';

/** Each method rejects when the store fails or is unreachable. */
export interface Billing {
  /** Resolves to an empty list when no store sells plans. */
  getPlans: () => Promise<StorePlan[]>;
  purchase: (plan: PaidPlan) => Promise<PurchaseResult>;
  /** Like `getStatus`, but it may ask the user to sign in to the store. */
  restore: () => Promise<BillingStatus>;
  getStatus: () => Promise<BillingStatus>;
}

export const NO_PURCHASE: BillingStatus = { plan: 'free', status: 'active', receipt: null };

/** For a build without a store, in which the server's operator sets plans. */
export const operatorBilling: Billing = {
  getPlans: () => Promise.resolve([]),
  purchase: (plan) => Promise.reject(new Error(`No store sells the plan "${plan}"`)),
  restore: () => Promise.resolve(NO_PURCHASE),
  getStatus: () => Promise.resolve(NO_PURCHASE),
};
