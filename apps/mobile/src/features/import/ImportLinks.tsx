import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button, HeaderIconButton, ListRow } from '../../ui';
import { useIsTeamWritable } from '../teams/useIsTeamWritable';

const ICON = 'cloud-upload-outline';
const LABEL = 'Import a spreadsheet';

function useImportAction(): { disabled: boolean; onPress: () => void } {
  const navigation = useNavigation();
  return { disabled: !useIsTeamWritable(), onPress: () => navigation.navigate('Import') };
}

export function ImportHeaderButton(): ReactNode {
  return <HeaderIconButton icon={ICON} label={LABEL} {...useImportAction()} />;
}

export function ImportLinkButton(): ReactNode {
  return <Button variant="text" compact icon={ICON} label={LABEL} {...useImportAction()} />;
}

export function ImportSettingsRow(): ReactNode {
  return (
    <ListRow
      icon={ICON}
      title={LABEL}
      subtitle="Players, wellness or RPE history"
      {...useImportAction()}
    />
  );
}
