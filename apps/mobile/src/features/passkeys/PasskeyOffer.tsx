import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useAuth } from '../../auth/AuthProvider';
import { useServices } from '../../platform/services';
import { spacing } from '../../theme';
import { Button, Card, IconTile, Stack, Text } from '../../ui';
import { closePasskeyOffer, passkeyOfferStore } from './passkeyOfferStore';
import { usePasskeysQuery } from './passkeyQueries';
import { useAddPasskey } from './useAddPasskey';

/** Shows after a sign-in by code, until the user has a passkey or declines. It blocks nothing. */
export function PasskeyOffer(): ReactElement | null {
  const { passkeys } = useServices();
  const userId = useAuth().credentials?.userId ?? '';
  const isDue = useStore(passkeyOfferStore, (offers) => offers[userId] === 'due');

  return isDue && passkeys.isSupported() ? (
    <OfferCard onAnswered={() => closePasskeyOffer(userId)} />
  ) : null;
}

function OfferCard({ onAnswered }: { onAnswered: () => void }): ReactElement | null {
  const passkeyCount = usePasskeysQuery().data?.length;
  const addButtonProps = useAddPasskey(onAnswered);
  if (passkeyCount !== 0) {
    return null;
  }

  return (
    <Card style={{ paddingBottom: spacing.md }}>
      <Stack direction="row" align="flex-start">
        <IconTile icon="finger-print" />
        <Stack gap="none" flex>
          <Text variant="subheading" role="heading">
            Skip the code next time
          </Text>
          <Text color="textMuted">Sign in with your face, fingerprint or screen lock.</Text>
        </Stack>
      </Stack>
      <Stack direction="row" justify="flex-end" gap="sm" wrap>
        <Button label="Not now" variant="text" compact onPress={onAnswered} />
        <Button label="Add a passkey" variant="secondary" compact {...addButtonProps} />
      </Stack>
    </Card>
  );
}
