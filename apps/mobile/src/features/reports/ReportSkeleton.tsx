import type { ReactNode } from 'react';

import { Skeleton } from '../../ui';

export function ReportSkeleton(): ReactNode {
  return (
    <>
      <Skeleton height={220} />
      <Skeleton height={300} />
    </>
  );
}
