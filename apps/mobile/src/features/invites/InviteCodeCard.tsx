import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../api/types';
import { useCurrentTeam } from '../../auth/currentTeam';
import { Button, Card, playSuccessHaptic, Stack, Text, useSnackbar } from '../../ui';
import { InviteQrCode } from './InviteQrCode';
import { formatExpiryDate, formatInviteCode, formatInviteMessage } from './inviteText';
import { useShareMessage } from './useShareMessage';

export function InviteCodeCard({ invite }: { invite: Schemas['Invite'] }): ReactNode {
  const team = useCurrentTeam();
  const showSnackbar = useSnackbar();
  const shareMessage = useShareMessage();

  async function copyCode(): Promise<void> {
    await setStringAsync(formatInviteCode(invite));
    playSuccessHaptic();
    showSnackbar({ message: 'Code copied' });
  }

  return (
    <Card>
      <Stack align="center">
        <InviteQrCode url={invite.url} />
        <Stack gap="none" align="center">
          <Text
            testID="invite-code"
            variant="title"
            color="accent"
            selectable
            maxFontSizeMultiplier={1.2}
            style={styles.code}
          >
            {formatInviteCode(invite)}
          </Text>
          <Text color="textMuted" align="center">
            Works once, until {formatExpiryDate(invite, team.timeZone)}
          </Text>
        </Stack>
      </Stack>
      <Stack direction="row" gap="sm">
        <Stack flex>
          <Button label="Copy" icon="copy-outline" variant="secondary" onPress={copyCode} />
        </Stack>
        <Stack flex>
          <Button
            label="Share"
            icon="share-outline"
            onPress={() => shareMessage(formatInviteMessage(invite, team))}
          />
        </Stack>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 3 } });
