import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { capitalize } from '../../lib/text';
import { spacing } from '../../theme';
import { BottomSheet, Button, Stack, Text } from '../../ui';
import { BodyMap } from './BodyMap';
import { BodyRegionList } from './BodyRegionList';
import { describeRegions, type RegionSelectionProps } from './bodyRegions';

const MAX_NAMED_REGION_COUNT = 2;

type Props = RegionSelectionProps & { onClose: () => void };

export function BodyMapSheet({ regions, onToggle, onClose }: Props): ReactNode {
  const [isListShown, setIsListShown] = useState(false);
  const Selector = isListShown ? BodyRegionList : BodyMap;

  return (
    <BottomSheet visible onClose={onClose} title="Where does it hurt?" scrollable={false}>
      <ScrollView style={styles.content}>
        <Selector regions={regions} onToggle={onToggle} />
      </ScrollView>
      <Text
        variant="bodyStrong"
        color={regions.length > 0 ? 'accent' : 'textMuted'}
        align="center"
        aria-live="polite"
        style={styles.summary}
      >
        {capitalize(describeRegions(regions, MAX_NAMED_REGION_COUNT)) || 'Tap each area that hurts'}
      </Text>
      <Stack direction="row" gap="sm" wrap>
        <Stack style={styles.action}>
          <Button
            label={isListShown ? 'Show body' : 'Show list'}
            icon={isListShown ? 'body-outline' : 'list-outline'}
            variant="secondary"
            onPress={() => setIsListShown(!isListShown)}
          />
        </Stack>
        <Stack style={styles.action}>
          <Button label="Done" onPress={onClose} />
        </Stack>
      </Stack>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // Two figures with full-size touch targets need the sheet's padding on a 360 pt screen.
  content: { marginHorizontal: -spacing.lg },
  action: { flexGrow: 1, minWidth: '45%' },
  summary: { flexShrink: 0 },
});
