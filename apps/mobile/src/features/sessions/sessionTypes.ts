import type { Schemas } from '../../api/types';
import type { IconName } from '../../ui';

export type SessionType = Schemas['SessionType'];

export const SESSION_TYPES: Record<SessionType, { label: string; icon: IconName }> = {
  training: { label: 'Training', icon: 'football-outline' },
  match: { label: 'Match', icon: 'trophy-outline' },
  gym: { label: 'Gym', icon: 'barbell-outline' },
  recovery: { label: 'Recovery', icon: 'water-outline' },
};

/** The range of planned and of actual minutes. */
export const MINUTES_RANGE = { min: 1, max: 300, step: 5 } as const;
