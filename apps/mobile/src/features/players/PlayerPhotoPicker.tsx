import type { ReactElement } from 'react';

import type { Schemas } from '../../api/types';
import { ImagePickerButton } from '../photos/ImagePickerButton';
import { PlayerAvatar } from '../photos/PlayerAvatar';
import { useIsTeamWritable } from '../teams/useIsTeamWritable';

type Props = { player: Schemas['PlayerSummary'] & { removed?: boolean }; size: number };

/** A player's avatar, which changes their photo while the team and the player allow it. */
export function PlayerPhotoPicker({ player, size }: Props): ReactElement {
  const { id, name, photoUrl, removed } = player;
  const isWritable = useIsTeamWritable();
  const avatar = <PlayerAvatar player={player} size={size} />;

  return isWritable && !removed ? (
    <ImagePickerButton target={{ kind: 'photo', id, name }} url={photoUrl}>
      {avatar}
    </ImagePickerButton>
  ) : (
    avatar
  );
}
