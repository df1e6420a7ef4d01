import type { Schemas } from '../../api/types';
import type { IconName } from '../../ui';

export type SessionType = Schemas['SessionType'];

export const SESSION_TYPES: Record<SessionType, { label: string; icon: IconName }> = {
  training: { label: 'Training', icon: 'football-outline' },
  match: { label: 'Match', icon: 'trophy-outline' },
  gym: { label: 'Gym', icon: 'barbell-outline' },
  recovery: { label: 'Recovery', icon: 'water-outline' },
};
