import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { applyServerError } from '../../api/formErrors';
import type { Schemas } from '../../api/types';
import { useMeQuery } from '../../auth/useMeQuery';
import { Button, ListRow, RowGroup, Screen, SectionLabel } from '../../ui';
import { useRenameUserMutation } from '../account/accountMutations';
import { displayNameSchema, getChosenName } from '../account/displayName';
import { DisplayNameField } from '../account/DisplayNameField';
import { FormError } from '../forms/FormError';
import { FormIntro } from '../forms/FormIntro';
import { useRedeemInviteMutation } from '../teams/teamQueries';
import { useOpenTeam } from '../teams/useOpenTeam';

const formSchema = z.object({ displayName: displayNameSchema });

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
  const renameUser = useRenameUserMutation();
  const user = useMeQuery().data?.user;
  // A player's name is on the roster.
  const [needsDisplayName] = useState(
    invite.role !== 'player' && user !== undefined && getChosenName(user) === undefined,
  );
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { displayName: '' } });

  const joinTeam = form.handleSubmit(async ({ displayName }) => {
    try {
      if (displayName !== '') {
        await renameUser.mutateAsync(displayName);
      }
      openTeam((await redeemInvite.mutateAsync(code)).teamId);
    } catch (error) {
      applyServerError(form, error);
    }
  });

  return (
    <Screen
      footer={
        <>
          <FormError errors={form.formState.errors} />
          <Button label="Join team" loading={form.formState.isSubmitting} onPress={joinTeam} />
        </>
      }
    >
      <FormIntro
        icon="shield-checkmark-outline"
        title={invite.teamName}
        message={`You're joining as ${invite.playerName ?? 'a member of staff'}.`}
      />
      {needsDisplayName && (
        <DisplayNameField
          control={form.control}
          name="displayName"
          hint="Players and staff see it, also beside your notes."

          onSubmitEditing={joinTeam}
        />
      )}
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
