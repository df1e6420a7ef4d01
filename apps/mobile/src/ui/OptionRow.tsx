import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

type Props = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading'> & {
  selected: boolean;
  onPress: () => void;
  /** `radio` for one choice of several, `checkbox` for any number. */
  role?: 'radio' | 'checkbox';
};

export function OptionRow({ selected, onPress, role = 'radio', ...rowProps }: Props): ReactNode {
  return (
    <Touchable role={role} aria-checked={selected} onPress={onPress}>
      <ListRow
        {...rowProps}
        trailing={
          <Icon
            name={selected ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={selected ? 'accent' : 'borderStrong'}
          />
        }
      />
    </Touchable>
  );
}
