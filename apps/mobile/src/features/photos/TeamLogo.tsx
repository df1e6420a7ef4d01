import type { ReactElement } from 'react';

import type { Schemas } from '../../api/types';
import { Avatar } from '../../ui';
import { useImageSource } from './useImageSource';

type Props = { team: Pick<Schemas['Team'], 'id' | 'name' | 'logoUrl'>; size?: number };

export function TeamLogo({ team, size }: Props): ReactElement {
  const source = useImageSource(team.id, team.logoUrl);
  return <Avatar variant="logo" name={team.name} size={size} source={source} />;
}
