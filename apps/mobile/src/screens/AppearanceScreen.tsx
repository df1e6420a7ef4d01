import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type AccentName, ACCENTS, radius, useTheme } from '../theme';
import { OptionRow, RowGroup, Screen, SectionLabel, Text } from '../ui';

const MODES = [
  { mode: 'dark', title: 'Dark', icon: 'moon-outline' },
  { mode: 'light', title: 'Light', icon: 'sunny-outline' },
  { mode: 'system', title: 'Match my phone', icon: 'phone-portrait-outline' },
] as const;

const ACCENT_NAMES = Object.keys(ACCENTS) as AccentName[];

export function AppearanceScreen(): ReactNode {
  const { appearance, setAppearance, scheme } = useTheme();

  return (
    <Screen>
      <SectionLabel title="Theme" />
      <RowGroup>
        {MODES.map(({ mode, title, icon }) => (
          <OptionRow
            key={mode}
            title={title}
            icon={icon}
            selected={mode === appearance.mode}
            onPress={() => setAppearance({ ...appearance, mode })}
          />
        ))}
      </RowGroup>
      <SectionLabel title="Accent" />
      <RowGroup>
        {ACCENT_NAMES.map((accent) => (
          <OptionRow
            key={accent}
            title={ACCENTS[accent].label}
            leading={<Swatch color={ACCENTS[accent][scheme]} />}
            selected={accent === appearance.accent}
            onPress={() => setAppearance({ ...appearance, accent })}
          />
        ))}
      </RowGroup>
      <Text variant="caption" color="textMuted">
        Red, amber and purple are kept for alerts, so they stand out with any accent.
      </Text>
    </Screen>
  );
}

function Swatch({ color }: { color: string }): ReactNode {
  return (
    <View style={{ width: 40, height: 40, borderRadius: radius.md, backgroundColor: color }} />
  );
}
