import type { ReactNode } from 'react';

import { Badge, BadgeRow } from '../../ui';
import type { LocalWellnessEntry } from './wellnessOverlay';

type Props = { entry: LocalWellnessEntry };

/** Absent from an entry that staff entered or imported, which counts as read from the start. */
export function ReadByStaffBadge({ entry: { readAt, source } }: Props): ReactNode {
  if (!readAt || source !== 'player') return null;

  return (
    <BadgeRow>
      <Badge label="Read by staff" icon="checkmark-done" tone="accent" />
    </BadgeRow>
  );
}
