import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BottomSheet } from './BottomSheet';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import type { Action } from './types';

export type SheetAction = Action & { icon: IconName; description?: string; destructive?: boolean };

type Props = {
  visible: boolean;
  onClose: () => void;
  title: string;
  actions: readonly SheetAction[];
};

/** A menu. It closes before it runs the chosen action. */
export function ActionSheet({ actions, ...sheetProps }: Props): ReactNode {
  return (
    <BottomSheet {...sheetProps}>
      <View>
        {actions.map(({ label, description, icon, destructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={description}
            icon={icon}
            destructive={destructive}
            showChevron={false}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
