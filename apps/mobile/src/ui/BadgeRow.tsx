import type { PropsWithChildren, ReactNode } from 'react';

import { spacing } from '../theme';
import { Stack } from './Stack';

/** A wrapping line of badges, below a title or a subtitle. */
export function BadgeRow({ children }: PropsWithChildren): ReactNode {
  return (
    <Stack direction="row" gap="xs" wrap style={{ marginTop: spacing.xs }}>
      {children}
    </Stack>
  );
}
