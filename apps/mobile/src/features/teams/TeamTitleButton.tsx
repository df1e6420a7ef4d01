import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useCurrentTeam } from '../../auth/currentTeam';
import { MIN_TOUCH_TARGET, spacing } from '../../theme';
import { Icon, Text, Touchable } from '../../ui';

/** A header title that names the current team and opens the Team list. */
export function TeamTitleButton(): ReactNode {
  const navigation = useNavigation();
  const { name } = useCurrentTeam();

  return (
    <Touchable
      aria-label={`${name}, switch team`}
      onPress={() => navigation.navigate('TeamList')}
      style={styles.button}
    >
      <Text variant="subheading" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.name}>
        {name}
      </Text>
      <Icon name="chevron-down" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_TARGET,
    maxWidth: 220,
    paddingHorizontal: spacing.sm,
  },
  name: { fontSize: 17 },
});
