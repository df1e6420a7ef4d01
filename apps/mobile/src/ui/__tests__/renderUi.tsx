import Ionicons from '@expo/vector-icons/Ionicons';
import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { UiProvider } from '../UiProvider';

// An icon whose font is not loaded yet updates its state outside `act`.
beforeAll(() => Ionicons.loadFont());

function Providers({ children }: PropsWithChildren) {
  return (
    <GestureHandlerRootView>
      <UiProvider>
        <NavigationContainer>{children}</NavigationContainer>
      </UiProvider>
    </GestureHandlerRootView>
  );
}

export function renderUi(element: ReactElement) {
  return render(element, { wrapper: Providers });
}
