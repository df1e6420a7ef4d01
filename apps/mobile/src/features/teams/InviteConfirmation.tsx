import type { ReactElement } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import type { Schemas } from '../../api/types';
import { Banner, Button, ListRow, RowGroup, Screen, SectionLabel } from '../../ui';
import { FormIntro } from '../forms/FormIntro';
import { useRedeemInviteMutation } from './teamQueries';
import { useOpenTeam } from './useOpenTeam';

interface InviteConfirmationProps {
  code: string;
  invite: Schemas['InvitePreview'];
  onCancel: () => void;
}

export function InviteConfirmation({
  code,
  invite,
  onCancel,
}: InviteConfirmationProps): ReactElement {
  const openTeam = useOpenTeam();
  const redeemInvite = useRedeemInviteMutation();
  const joinTeam = () => redeemInvite.mutate(code, { onSuccess: ({ team }) => openTeam(team.id) });

  return (
    <Screen
      footer={
        <>
          {redeemInvite.isError && (
            <Banner tone="error" message={getErrorMessage(redeemInvite.error)} />
          )}
          <Button label="Join team" loading={redeemInvite.isPending} onPress={joinTeam} />
        </>
      }
    >
      <FormIntro
        icon="shield-checkmark-outline"
        title={invite.teamName}
        message={`You're joining as ${invite.playerName ?? 'a member of staff'}.`}
      />
      {invite.role === 'player' ? <PlayerAccess staffNames={invite.staffNames} /> : <StaffAccess />}
      <Button label="Use a different code" variant="text" onPress={onCancel} />
    </Screen>
  );
}

function PlayerAccess({ staffNames }: { staffNames: string[] }): ReactElement {
  return (
    <>
      <SectionLabel title="Who sees your answers" />
      <RowGroup>
        <ListRow
          icon="eye-outline"
          title="Your team's staff"
          subtitle={`${staffNames.join(', ')}, and any staff who join later.`}
        />
        <ListRow
          icon="eye-off-outline"
          tone="neutral"
          title="Never your teammates"
          subtitle="Players see only their own answers."
        />
      </RowGroup>
    </>
  );
}

function StaffAccess(): ReactElement {
  return (
    <>
      <SectionLabel title="What you can see" />
      <RowGroup>
        <ListRow
          icon="eye-outline"
          title="Every player's answers"
          subtitle="Wellness, comments and training load are health data. Keep them within the staff."
        />
      </RowGroup>
    </>
  );
}
