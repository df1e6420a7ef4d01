import type { ReactNode } from 'react';

import { Skeleton } from '../../ui';

export function PaywallSkeleton(): ReactNode {
  return (
    <>
      <Skeleton height={68} />
      <Skeleton height={244} />
      <Skeleton height={68} />
    </>
  );
}
