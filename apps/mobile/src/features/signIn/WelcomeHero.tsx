import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { ACCENTS, spacing, useTheme } from '../../theme';
import { LogoMark, Stack, Text } from '../../ui';

export function WelcomeHero(): ReactElement {
  const glowColor = ACCENTS[useTheme().appearance.accent].dark;

  return (
    <Stack align="center" justify="center" gap="lg" style={styles.hero}>
      <View style={StyleSheet.absoluteFill} aria-hidden>
        <Svg width="100%" height="100%">
          <Defs>
            <RadialGradient id="glow" cx="50%" cy="50%" r="50%">
              <Stop offset="0" stopColor={glowColor} stopOpacity={0.16} />
              <Stop offset="1" stopColor={glowColor} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#glow)" />
        </Svg>
      </View>
      <View>
        <LogoMark size={88} />
      </View>
      <Text variant="display" role="heading">
        Squadwell
      </Text>
      <Text color="textMuted" align="center" style={styles.tagline}>
        Know how every player is doing before training starts.
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, marginHorizontal: -spacing.lg, padding: spacing.xl },
  tagline: { maxWidth: 260, fontSize: 16, lineHeight: 22 },
});
