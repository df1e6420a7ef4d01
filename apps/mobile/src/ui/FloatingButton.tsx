import type { ReactNode } from 'react';
import { FAB } from 'react-native-paper';

import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; label: string; onPress: () => void };

/** Pass it as a `Screen`'s `floatingButton`. `label` is the accessible name. */
export function FloatingButton({ icon, label, onPress }: Props): ReactNode {
  return (
    <FAB
      icon={({ size }) => <Icon name={icon} size={size} color="onAccent" />}
      accessibilityLabel={label}
      animated={false}
      onPress={() => onPress()}
    />
  );
}
