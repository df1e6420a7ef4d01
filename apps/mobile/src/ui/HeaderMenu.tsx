import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useLayoutEffect, useState } from 'react';

import { ActionSheet, type SheetAction } from './ActionSheet';
import { HeaderIconButton } from './HeaderIconButton';

type Props = {
  /** The button's accessible name. */
  label: string;
  title: string;
  actions: readonly SheetAction[];
};

/** Adds a button to the screen's header, and renders the sheet that it opens. */
export function HeaderMenu({ label, ...sheetProps }: Props): ReactNode {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <HeaderIconButton
          icon="ellipsis-horizontal"
          label={label}
          onPress={() => setIsOpen(true)}
        />
      ),
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [label, navigation]);

  return <ActionSheet {...sheetProps} visible={isOpen} onClose={() => setIsOpen(false)} />;
}
