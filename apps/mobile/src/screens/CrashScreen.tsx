import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';

import { useTheme } from '../theme';
import { EmptyState } from '../ui';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { colors } = useTheme();
  useEffect(() => SplashScreen.hide(), []);

  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title="Something went wrong"
        message="Everything you submitted is safe. Restart Squadwell to carry on."
        action={{ label: 'Restart', onPress: resetErrorBoundary }}
      />
    </View>
  );
}
