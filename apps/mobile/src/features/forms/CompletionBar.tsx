import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { formatCompletion } from '../../lib/format';
import { ProgressBar } from '../../ui';

type Props = { label: string; completion: Omit<Schemas['Completion'], 'percent'> };

export function CompletionBar({ label, completion: { completed, expected } }: Props): ReactNode {
  return (
    <ProgressBar
      label={label}
      valueText={formatCompletion(completed, expected)}
      progress={completed / expected}
    />
  );
}
