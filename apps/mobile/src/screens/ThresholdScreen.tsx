import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { useCurrentTeam } from '../auth/currentTeam';
import { useErrorSnackbar } from '../features/forms/useErrorSnackbar';
import { ReadOnlyBanner } from '../features/teams/ReadOnlyBanner';
import { useIsTeamWritable } from '../features/teams/useIsTeamWritable';
import {
  useSetThresholdMutation,
  useThresholdPreviewQuery,
} from '../features/teamSettings/teamSettingsQueries';
import { THRESHOLD_STEP, ThresholdPreview } from '../features/teamSettings/ThresholdPreview';
import {
  Button,
  Card,
  QueryContent,
  Screen,
  Skeleton,
  Stepper,
  Text,
  useSnackbar,
  useUnsavedChangesGuard,
} from '../ui';

const MIN_THRESHOLD = 30;
const MAX_THRESHOLD = 80;

export function ThresholdScreen(): ReactNode {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const isWritable = useIsTeamWritable();
  const savedThreshold = useCurrentTeam().lowWellnessThreshold;
  const previewQuery = useThresholdPreviewQuery();
  const saveThreshold = useSetThresholdMutation();
  const [threshold, setThreshold] = useState(savedThreshold);
  const canSave = isWritable && threshold !== savedThreshold;
  const { allowLeave } = useUnsavedChangesGuard(canSave);

  function submitThreshold(): void {
    saveThreshold.mutate(threshold, {
      onSuccess: () => {
        allowLeave();
        navigation.goBack();
        showSnackbar({ message: `New forms are flagged below ${threshold}` });
      },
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
          min={MIN_THRESHOLD}
          max={MAX_THRESHOLD}
          step={THRESHOLD_STEP}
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
