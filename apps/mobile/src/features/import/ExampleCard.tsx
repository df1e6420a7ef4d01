import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { radius, spacing, useTheme } from '../../theme';
import { Card, Stack, Text } from '../../ui';
import { KIND_TEXT } from './importText';

/** What a kind of import is for, with a picture of a sheet that fits it. */
export function ExampleCard({ kind }: { kind: Schemas['ImportKind'] }): ReactNode {
  const { colors } = useTheme();
  const { title, description, exampleRows } = KIND_TEXT[kind];

  return (
    <Card>
      <Stack gap="xs">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text color="textMuted">{description}</Text>
      </Stack>
      <View
        aria-hidden
        style={[styles.sheet, { backgroundColor: colors.border, borderColor: colors.border }]}
      >
        {exampleRows.map((cells, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {cells.map((cell) => (
              <View
                key={cell}
                style={[
                  styles.cell,
                  { backgroundColor: rowIndex === 0 ? colors.surfaceRaised : colors.surface },
                ]}
              >
                <Text
                  variant={rowIndex === 0 ? 'captionStrong' : 'caption'}
                  color={rowIndex === 0 ? 'accent' : 'text'}
                  numberOfLines={1}
                  // The sheet is a picture, so it keeps its size as an image would.
                  allowFontScaling={false}
                >
                  {cell}
                </Text>
              </View>
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The background shows through the gaps as grid lines.
  sheet: { gap: 1, borderWidth: 1, borderRadius: radius.sm, overflow: 'hidden' },
  row: { flexDirection: 'row', gap: 1 },
  cell: { flex: 1, padding: spacing.sm },
});
