import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { formatDate } from '../../lib/format';
import { Badge } from '../../ui';
import { AVAILABILITY_STATUSES } from './availabilityText';

type Props = { availability: Schemas['Availability']; showsReturnDate?: boolean };

export function AvailabilityBadge({ availability, showsReturnDate = false }: Props): ReactNode {
  const { label, icon, tone } = AVAILABILITY_STATUSES[availability.status];
  const date = showsReturnDate && availability.expectedReturnDate;

  return (
    <Badge
      label={date ? `${label} to ${formatDate(date, 'short')}` : label}
      icon={icon}
      tone={tone}
    />
  );
}
