import { Image, type ImageSource } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getInitials } from '../lib/text';
import { radius, useTheme } from '../theme';
import { Text } from './Text';

type Props = {
  name: string;
  size?: number;
  /** `{ uri, headers }`. The initials show until the image loads, and when it fails to. */
  source?: ImageSource | null;
};

export function Avatar({ name, size = 40, source }: Props): ReactNode {
  const { colors } = useTheme();

  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        {
          width: size,
          height: size,
          backgroundColor: colors.surfaceRaised,
          borderColor: colors.border,
        },
      ]}
    >
      <Text
        variant="bodyStrong"
        allowFontScaling={false}
        style={{ fontSize: size * 0.34, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
      {source && (
        <Image source={source} recyclingKey={source.uri} alt="" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.full,
    borderWidth: 1,
  },
});
