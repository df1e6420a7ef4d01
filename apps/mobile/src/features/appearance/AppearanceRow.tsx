import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { capitalize } from '../../lib/text';
import { useTheme } from '../../theme';
import { ListRow } from '../../ui';

export function AppearanceRow(): ReactNode {
  const navigation = useNavigation();
  const { appearance } = useTheme();

  return (
    <ListRow
      title="Appearance"
      icon="color-palette-outline"
      value={capitalize(appearance.mode)}
      onPress={() => navigation.navigate('Appearance')}
    />
  );
}
