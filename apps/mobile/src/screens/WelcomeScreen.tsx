import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useAuth } from '../auth/AuthProvider';
import { WelcomeHero } from '../features/signIn/WelcomeHero';
import { Banner, Button, NavigationCard, Screen, Stack, Text } from '../ui';

export function WelcomeScreen(): ReactElement {
  const navigation = useNavigation();
  const { signOutReason } = useAuth();

  return (
    <Screen hasHeader={false}>
      <WelcomeHero />
      {signOutReason === 'tokenRejected' && (
        <Banner
          title="You've been signed out"
          message="Sign in again to carry on. Anything unsent is kept for you."
        />
      )}
      {signOutReason === 'accountDeleted' && (
        <Banner icon="checkmark-circle-outline" message="Your account has been deleted." />
      )}
      <NavigationCard
        highlighted
        icon="clipboard-outline"
        title="I coach"
        subtitle="Set up a team in two minutes"
        onPress={() => navigation.navigate('SignIn', { purpose: 'coach' })}
      />
      <NavigationCard
        icon="ticket-outline"
        title="I have an invite code"
        subtitle="Join your team"
        onPress={() => navigation.navigate('JoinTeam')}
      />
      <Stack direction="row" justify="center" gap="none" wrap>
        <Text color="textMuted">Already have an account?</Text>
        <Button
          label="Sign in"
          variant="text"
          compact
          onPress={() => navigation.navigate('SignIn', { purpose: 'return' })}
        />
      </Stack>
    </Screen>
  );
}
