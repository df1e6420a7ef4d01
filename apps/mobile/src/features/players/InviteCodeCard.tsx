import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { Share, StyleSheet } from 'react-native';

import { useCurrentTeam } from '../../auth/currentTeam';
import { getCalendarDate } from '../../lib/dates';
import { formatDate } from '../../lib/format';
import { spacing } from '../../theme';
import { Button, Card, playSuccessHaptic, Stack, Text, useSnackbar } from '../../ui';

type Props = { code: string; expiresAt: string };

export function InviteCodeCard({ code, expiresAt }: Props): ReactNode {
  const team = useCurrentTeam();
  const showSnackbar = useSnackbar();
  const groupedCode = `${code.slice(0, 4)}-${code.slice(4)}`;
  const expiryText = formatDate(getCalendarDate(expiresAt, team.timeZone));

  async function copyCode(): Promise<void> {
    await setStringAsync(groupedCode);
    playSuccessHaptic();
    showSnackbar({ message: 'Code copied' });
  }

  function shareCode(): void {
    const message = `Join ${team.name} on Squadwell. Open the app, choose "I have an invite code" and enter ${groupedCode}. It works until ${expiryText}.`;
    Share.share({ message }).catch(() =>
      showSnackbar({ message: "Couldn't open sharing. Copy the code instead." }),
    );
  }

  return (
    <Card>
      <Stack gap="xs" align="center" style={styles.codeArea}>
        <Text variant="label">Invite code</Text>
        <Text
          testID="invite-code"
          variant="display"
          color="accent"
          selectable
          maxFontSizeMultiplier={1.1}
          style={styles.code}
        >
          {groupedCode}
        </Text>
        <Text color="textMuted" align="center">
          Works once, until {expiryText}
        </Text>
      </Stack>
      <Stack direction="row" gap="sm">
        <Stack flex>
          <Button label="Copy" icon="copy-outline" variant="secondary" onPress={copyCode} />
        </Stack>
        <Stack flex>
          <Button label="Share" icon="share-outline" onPress={shareCode} />
        </Stack>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  codeArea: { paddingVertical: spacing.md },
  code: { letterSpacing: 3 },
});
