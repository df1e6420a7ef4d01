import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useApi } from '../../api/ApiContext';
import { ApiError } from '../../api/ApiError';
import { unwrap } from '../../api/client';
import { getErrorMessage } from '../../api/errorMessages';
import type { Schemas } from '../../api/types';
import { useCurrentTeamId } from '../../auth/currentTeam';
import { formatCount } from '../../lib/format';
import { Button, useSnackbar } from '../../ui';
import { useIsTeamWritable } from '../teams/useIsTeamWritable';

/** Shows while a wellness or RPE form is missing, and a player has an account to remind. */
export function RemindMissingButton({
  dashboard,
}: {
  dashboard: Schemas['Dashboard'];
}): ReactElement | null {
  const api = useApi();
  const id = useCurrentTeamId();
  const isWritable = useIsTeamWritable();
  const showSnackbar = useSnackbar();
  const remindMutation = useMutation({
    mutationFn: () => unwrap(api.POST('/teams/{id}/remind-missing', { params: { path: { id } } })),
    onSuccess: (result) => showSnackbar({ message: describeResult(result) }),
    onError: (error) => showSnackbar({ message: describeError(error) }),
  });

  const completions = [dashboard.wellnessCompletion, dashboard.rpeCompletion];
  const isComplete = completions.every(({ completed, expected }) => completed >= expected);
  if (!isWritable || isComplete || dashboard.joinedPlayerCount === 0) {
    return null;
  }
  return (
    <Button
      variant="secondary"
      compact
      icon="megaphone-outline"
      label="Remind missing"
      loading={remindMutation.isPending}
      onPress={remindMutation.mutate}
    />
  );
}

function describeResult({ remindedCount, noAccountCount }: Schemas['ReminderResult']): string {
  const reminded =
    remindedCount > 0 ? `Reminded ${formatCount(remindedCount, 'player')}.` : 'Nobody to remind.';
  return noAccountCount > 0
    ? `${reminded} ${formatCount(noAccountCount, 'player has', 'players have')} no account yet.`
    : reminded;
}

function describeError(error: unknown): string {
  const retryAfterSeconds =
    error instanceof ApiError ? error.details?.retryAfterSeconds : undefined;
  return retryAfterSeconds === undefined
    ? getErrorMessage(error)
    : `A reminder has just gone out. You can send another in ${Math.ceil(retryAfterSeconds / 60)} min.`;
}
