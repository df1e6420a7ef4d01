import type { ReactNode } from 'react';

import { radius, spacing } from '../theme';
import { RowGroup } from './RowGroup';
import { Skeleton } from './Skeleton';
import { Stack } from './Stack';

export function SkeletonList({ rowCount = 5 }: { rowCount?: number }): ReactNode {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <Stack key={index} direction="row" style={{ paddingVertical: spacing.md }}>
          <Skeleton height={40} width={40} borderRadius={radius.full} />
          <Stack gap="sm" flex>
            <Skeleton height={14} width="55%" />
            <Skeleton height={12} width="35%" />
          </Stack>
        </Stack>
      ))}
    </RowGroup>
  );
}
