import { type ReactNode, useState } from 'react';

import { useCurrentTeam } from '../auth/currentTeam';
import { useCloseAfterSave } from '../features/forms/useCloseAfterSave';
import { useErrorSnackbar } from '../features/forms/useErrorSnackbar';
import { ReadOnlyBanner } from '../features/teams/ReadOnlyBanner';
import { THRESHOLD_RANGE } from '../features/teams/teamSchemas';
import { useIsTeamWritable } from '../features/teams/useIsTeamWritable';
import {
  useSetThresholdMutation,
  useThresholdPreviewQuery,
} from '../features/teamSettings/teamSettingsQueries';
import { ThresholdPreview } from '../features/teamSettings/ThresholdPreview';
import { Button, Card, QueryContent, Screen, Skeleton, Stepper, Text } from '../ui';

export function ThresholdScreen(): ReactNode {
  const showError = useErrorSnackbar();
  const isWritable = useIsTeamWritable();
  const savedThreshold = useCurrentTeam().lowWellnessThreshold;
  const previewQuery = useThresholdPreviewQuery();
  const saveThreshold = useSetThresholdMutation();
  const [threshold, setThreshold] = useState(savedThreshold);
  const canSave = isWritable && threshold !== savedThreshold;
  const closeForm = useCloseAfterSave(canSave);

  function submitThreshold(): void {
    saveThreshold.mutate(threshold, {
      onSuccess: () => closeForm(`New forms are flagged below ${threshold}`),
      onError: showError,
    });
  }

  return (
    <Screen
      footer={
        <Button
          label="Save"
          disabled={!canSave}
          loading={saveThreshold.isPending}
          onPress={submitThreshold}
        />
      }
    >
      <ReadOnlyBanner />
      <Card>
        <Stepper
          label="Alert below"
          value={threshold}
          {...THRESHOLD_RANGE}
          onChange={setThreshold}
        />
        <Text color="textMuted">
          A wellness score below {threshold} alerts your staff. So does any answer of 1, whatever
          the score.
        </Text>
      </Card>
      <Card>
        <Text variant="label">Last 28 days</Text>
        <QueryContent query={previewQuery} skeleton={<Skeleton height={168} />}>
          {(preview) => <ThresholdPreview preview={preview} threshold={threshold} />}
        </QueryContent>
      </Card>
      <Text variant="caption" color="textMuted" align="center">
        A change applies to forms sent from now on. Existing alerts stay as they are.
      </Text>
    </Screen>
  );
}
