import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { ApiError, isRejection } from '../../api/ApiError';
import { getErrorMessage } from '../../api/errorMessages';
import type { PaidPlan } from '../../platform/billing';
import { useServices } from '../../platform/services';
import { playSuccessHaptic } from '../../ui';
import { useSubmitReceipt } from './planQueries';

type PurchaseRequest = PaidPlan | 'restore';
type PurchaseOutcome = 'succeeded' | 'pending' | 'cancelled' | 'noPurchase';

export type PurchaseMutation = UseMutationResult<PurchaseOutcome, Error, PurchaseRequest>;

/** Buys a plan or restores a purchase, then has the server verify the receipt. */
export function usePurchaseMutation(): PurchaseMutation {
  const { billing } = useServices();
  const submitReceipt = useSubmitReceipt();

  return useMutation({
    mutationFn: async (request): Promise<PurchaseOutcome> => {
      const result = await (request === 'restore' ? billing.restore() : billing.purchase(request));
      if (typeof result === 'string') return result;
      if (result.receipt === null) return 'noPurchase';
      const { effective } = await submitReceipt(result.receipt);
      if (effective.plan === 'free') return 'noPurchase';
      playSuccessHaptic();
      return 'succeeded';
    },
  });
}

export function getPurchaseErrorMessage(error: Error): string {
  if (!(error instanceof ApiError)) return "The store couldn't complete this. Try again.";
  if (isRejection(error)) return getErrorMessage(error);
  return "Your purchase is safe, but we couldn't reach Squadwell. Tap Restore purchase when you're online.";
}
