import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useLayoutEffect } from 'react';

import { AlertNoteForm, type AlertNoteSubject } from '../features/alerts/AlertNoteForm';
import { getFirstName } from '../lib/text';

export function AlertNoteScreen({ route }: StaticScreenProps<AlertNoteSubject>): ReactNode {
  const navigation = useNavigation();
  const { playerName } = route.params;

  useLayoutEffect(() => {
    navigation.setOptions({ title: `Note on ${getFirstName(playerName)}` });
  }, [navigation, playerName]);

  return <AlertNoteForm subject={route.params} />;
}
