import type { ReactNode } from 'react';

import type { PaidPlan } from '../../platform/billing';
import { useIsOnline } from '../../sync/deviceState';
import { Banner, Button } from '../../ui';
import { PLAN_NAMES } from './planText';
import { getPurchaseErrorMessage, type PurchaseMutation } from './usePurchaseMutation';

type Props = {
  /** Undefined when no larger plan is on sale. */
  plan: PaidPlan | undefined;
  purchase: PurchaseMutation;
};

export function PurchaseBar({ plan, purchase }: Props): ReactNode {
  const isOnline = useIsOnline();
  const isPurchasing = purchase.isPending && purchase.variables !== 'restore';
  const isRestoring = purchase.isPending && purchase.variables === 'restore';

  return (
    <>
      <PurchaseStatus purchase={purchase} isOnline={isOnline} />
      {plan && (
        <Button
          label={isPurchasing ? 'Waiting for the store…' : `Get ${PLAN_NAMES[plan]}`}
          loading={isPurchasing}
          disabled={!isOnline || isRestoring}
          onPress={() => purchase.mutate(plan)}
        />
      )}
      <Button
        label="Restore purchase"
        variant="text"
        compact
        loading={isRestoring}
        disabled={!isOnline || isPurchasing}
        onPress={() => purchase.mutate('restore')}
      />
    </>
  );
}

function PurchaseStatus({
  purchase,
  isOnline,
}: {
  purchase: PurchaseMutation;
  isOnline: boolean;
}): ReactNode {
  if (purchase.isError) {
    return <Banner tone="error" message={getPurchaseErrorMessage(purchase.error)} />;
  }
  if (purchase.data === 'pending') {
    const message = 'The store is waiting for approval. Your plan changes once it goes through.';
    return <Banner icon="hourglass-outline" message={message} />;
  }
  if (purchase.data === 'noPurchase') {
    return <Banner tone="neutral" message="This store account has no current purchase." />;
  }
  if (isOnline) return null;
  return (
    <Banner tone="neutral" icon="cloud-offline-outline" message="Reconnect to change your plan." />
  );
}
