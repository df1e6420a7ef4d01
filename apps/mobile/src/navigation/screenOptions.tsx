import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { fontFamilies } from '../theme';
import { HeaderIconButton } from '../ui';

/** Shared by the stack and the tabs. */
export const headerOptions = {
  headerTitleAlign: 'center',
  // The header has a fixed height, and the native stack's title does not scale either.
  headerTitleAllowFontScaling: false,
  headerShadowVisible: false,
  headerBackButtonDisplayMode: 'minimal',
  headerTitleStyle: { fontFamily: fontFamilies.semiBold, fontSize: 17 },
} as const;

/** For a form: it slides up, and has a close button instead of a back button. */
export const formOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
  headerBackVisible: false,
  headerLeft: () => <CloseButton />,
} satisfies NativeStackNavigationOptions;

function CloseButton(): ReactElement {
  const navigation = useNavigation();
  // A form that a link opens while signed out has no route beneath it.
  const closeForm = () =>
    navigation.canGoBack()
      ? navigation.goBack()
      : navigation.reset({ routes: [{ name: 'Welcome' }] });

  return <HeaderIconButton icon="close" label="Close" color="text" onPress={closeForm} />;
}
