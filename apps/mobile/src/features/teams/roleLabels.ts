import type { Schemas } from '../../api/types';

export const ROLE_LABELS: Record<Schemas['Role'], string> = {
  owner: 'Owner',
  staff: 'Staff',
  player: 'Player',
};
