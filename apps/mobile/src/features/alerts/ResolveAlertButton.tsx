import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { Button, playSuccessHaptic, useSnackbar } from '../../ui';
import { useErrorSnackbar } from '../forms/useErrorSnackbar';
import { useResolveAlertMutation } from './alertQueries';

export function ResolveAlertButton({ detail }: { detail: Schemas['AlertDetail'] }): ReactNode {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const resolveAlert = useResolveAlertMutation(detail.alert.id);

  function finishResolving(): void {
    playSuccessHaptic();
    showSnackbar({ message: `Alert resolved for ${detail.alert.player.name}` });
    navigation.goBack();
  }

  return (
    <Button
      label="Mark as resolved"
      loading={resolveAlert.isPending}
      onPress={() =>
        resolveAlert.mutate(detail.alert.openedAt, {
          onSuccess: finishResolving,
          onError: showError,
        })
      }
    />
  );
}
