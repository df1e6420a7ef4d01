import type { ReactElement } from 'react';

import { useCurrentTeam } from '../../auth/currentTeam';
import { Stack } from '../../ui';
import { ImagePickerButton } from '../photos/ImagePickerButton';
import { TeamLogo } from '../photos/TeamLogo';
import { useIsTeamWritable } from '../teams/useIsTeamWritable';

/** The current team's logo, for staff. A change is saved at once, apart from any form around it. */
export function TeamLogoPicker(): ReactElement {
  const team = useCurrentTeam();
  const isWritable = useIsTeamWritable();
  const logo = <TeamLogo team={team} size={88} />;

  return (
    <Stack align="center">
      {isWritable ? (
        <ImagePickerButton
          target={{ kind: 'logo', id: team.id, name: team.name }}
          url={team.logoUrl}
        >
          {logo}
        </ImagePickerButton>
      ) : (
        logo
      )}
    </Stack>
  );
}
