import { Image, type ImageSource } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getInitials } from '../lib/text';
import { radius, useTheme } from '../theme';
import { Text } from './Text';

type Props = {
  name: string;
  size?: number;
  /** A photo fills a circle. A logo fits inside a rounded square. */
  variant?: 'photo' | 'logo';
  /** `{ uri, headers }`. The initials show until the image loads, and when it fails to. */
  source?: ImageSource | null;
};

export function Avatar({ name, size = 40, variant = 'photo', source }: Props): ReactNode {
  const { colors } = useTheme();
  const [loadedUri, setLoadedUri] = useState<string>();
  const isImageLoaded = Boolean(source) && source?.uri === loadedUri;

  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        {
          width: size,
          height: size,
          borderRadius: variant === 'logo' ? size * 0.3 : radius.full,
          backgroundColor: colors.surfaceRaised,
          borderColor: colors.border,
        },
      ]}
    >
      {!isImageLoaded && (
        <Text
          variant="bodyStrong"
          allowFontScaling={false}
          style={{ fontSize: size * 0.34, lineHeight: size * 0.5 }}
        >
          {getInitials(name)}
        </Text>
      )}
      {source && (
        <Image
          source={source}
          recyclingKey={source.uri}
          alt=""
          contentFit={variant === 'logo' ? 'contain' : 'cover'}
          cachePolicy="memory-disk"
          onLoad={() => setLoadedUri(source.uri)}
          testID={`image of ${name}`}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
  },
});
