import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { radius, useTheme } from '../../theme';
import { PlayerAvatar } from '../photos/PlayerAvatar';

type Props = { player: Schemas['PlayerSummary']; isUnseen: boolean };

/** The player's avatar, with a dot while no staff member has seen the alert. */
export function AlertAvatar({ player, isUnseen }: Props): ReactNode {
  const { colors } = useTheme();

  return (
    <View>
      <PlayerAvatar player={player} />
      {isUnseen && (
        <View
          role="img"
          aria-label="New"
          style={[styles.dot, { backgroundColor: colors.accent, borderColor: colors.surface }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: -2,
    left: -2,
    width: 14,
    height: 14,
    borderRadius: radius.full,
    borderWidth: 2,
  },
});
