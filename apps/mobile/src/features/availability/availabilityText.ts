import type { Schemas } from '../../api/types';
import type { CalendarDate } from '../../lib/dates';
import { formatDate } from '../../lib/format';
import type { Tone } from '../../theme';
import type { IconName } from '../../ui';

type StatusStyle = { label: string; description: string; icon: IconName; tone: Tone };

/** Red and amber are reserved for alerts. */
export const AVAILABILITY_STATUSES: Record<Schemas['AvailabilityStatus'], StatusStyle> = {
  available: {
    label: 'Available',
    description: 'Trains and plays as usual',
    icon: 'checkmark-circle-outline',
    tone: 'scoreNormal',
  },
  modified: {
    label: 'Modified',
    description: 'Takes part with limits, and still rates sessions',
    icon: 'options-outline',
    tone: 'accent',
  },
  out: {
    label: 'Out',
    description: 'Owes no RPE and gets no session reminders',
    icon: 'medkit-outline',
    tone: 'neutral',
  },
};

export function describeReturn(date: CalendarDate | null, today: CalendarDate): string {
  if (date === null) return 'No return date yet';
  if (date === today) return 'Due back today';
  return `${date < today ? 'Was due back' : 'Due back'} ${formatDate(date)}`;
}
