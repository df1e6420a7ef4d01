import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { Button, Stack } from '../../ui';
import { useIsTeamWritable } from '../teams/useIsTeamWritable';
import { ResolveAlertButton } from './ResolveAlertButton';

export function AlertActionBar({ detail }: { detail: Schemas['AlertDetail'] }): ReactNode {
  const navigation = useNavigation();
  const isTeamWritable = useIsTeamWritable();
  const { id: alertId, playerId, date, player, state } = detail.alert;

  return (
    <Stack direction="row" gap="sm" wrap>
      <View style={styles.action}>
        <Button
          label="Add note"
          variant="secondary"
          disabled={!isTeamWritable}
          onPress={() =>
            navigation.navigate('AlertNote', { alertId, playerId, date, playerName: player.name })
          }
        />
      </View>
      {state !== 'resolved' && (
        <View style={styles.action}>
          <ResolveAlertButton detail={detail} />
        </View>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexShrink: 1 } });
