import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getOutlineColor, getToneColorName, type Tone, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; tone?: Tone; size?: number };

/** An icon in a tinted rounded square. */
export function IconTile({ icon, tone = 'accent', size = 40 }: Props): ReactNode {
  const { colors } = useTheme();
  const colorName = getToneColorName(tone);

  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor: colors[`${tone}Soft`],
          borderColor: getOutlineColor(colors[colorName]),
        },
      ]}
    >
      <Icon name={icon} size={size / 2} color={colorName} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
});
