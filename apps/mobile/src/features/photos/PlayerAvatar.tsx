import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { Avatar } from '../../ui';
import { useImageSource } from './useImageSource';

type Props = { player: Schemas['PlayerSummary']; size?: number };

export function PlayerAvatar({ player, size }: Props): ReactNode {
  const source = useImageSource(player.id, player.photoUrl);
  return <Avatar name={player.name} size={size} source={source} />;
}
