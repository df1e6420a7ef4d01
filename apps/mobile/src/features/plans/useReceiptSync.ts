import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../platform/services';
import { useSubmitReceipt } from './planQueries';

/**
 * Sends the store's current receipt at each start and return to the app. This delivers renewals,
 * approved pending purchases, and purchases whose first submission failed.
 */
export function useReceiptSync(): void {
  const { billing } = useServices();
  const submitReceipt = useSubmitReceipt();

  useQuery({
    queryKey: ['receiptSync'],
    queryFn: async () => {
      const { status, receipt } = await billing.getStatus();
      if (receipt !== null && status !== 'expired') await submitReceipt(receipt);
      return null;
    },
  });
}
