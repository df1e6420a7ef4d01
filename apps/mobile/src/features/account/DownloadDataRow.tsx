import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../theme';
import { ListRow } from '../../ui';
import { useErrorSnackbar } from '../forms/useErrorSnackbar';
import { useSharePersonalDataMutation } from './accountMutations';

export function DownloadDataRow(): ReactElement {
  const { colors } = useTheme();
  const showError = useErrorSnackbar();
  const { mutate: sharePersonalData, isPending } = useSharePersonalDataMutation();

  return (
    <ListRow
      icon="download-outline"
      title="Download my data"
      subtitle="A copy to keep, in one file"
      showChevron={false}
      disabled={isPending}
      trailing={isPending && <ActivityIndicator aria-label="Preparing" color={colors.accent} />}
      onPress={() => sharePersonalData(undefined, { onError: showError })}
    />
  );
}
