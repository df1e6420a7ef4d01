import type { ReactNode } from 'react';
import { Switch } from 'react-native-paper';

import { playSelectionHaptic } from './haptics';
import { ListRow, type ListRowProps } from './ListRow';

type Props = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> & {
  value: boolean;
  onValueChange: (value: boolean) => void;
};

export function SwitchRow({ value, onValueChange, disabled, ...rowProps }: Props): ReactNode {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          disabled={disabled}
          hitSlop={12}
          onValueChange={(nextValue) => {
            playSelectionHaptic();
            onValueChange(nextValue);
          }}
        />
      }
    />
  );
}
