import type { ReactNode } from 'react';

import { spacing } from '../../theme';
import { Card, Stepper } from '../../ui';
import { MINUTES_RANGE } from '../rpe/rpeAnswer';

type Props = { label: string; value: number; onChange: (minutes: number) => void };

export function MinutesCard(props: Props): ReactNode {
  return (
    <Card style={{ paddingVertical: spacing.sm, paddingRight: spacing.sm }}>
      <Stepper {...props} {...MINUTES_RANGE} />
    </Card>
  );
}
