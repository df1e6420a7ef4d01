import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { Avatar } from '../../ui';

type Props = { player: Pick<Schemas['PlayerSummary'], 'name' | 'photoUrl'>; size?: number };

export function PlayerAvatar({ player, size }: Props): ReactNode {
  return <Avatar name={player.name} size={size} />;
}
