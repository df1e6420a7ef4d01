import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { spacing } from '../../theme';
import { Icon, Stack, Text } from '../../ui';
import { getAuthorName } from './alertText';

/** Tells the other staff, in a list row, that someone has already acted. */
export function LatestNoteLine({ note }: { note: Schemas['AlertNote'] }): ReactNode {
  return (
    <Stack direction="row" gap="sm" style={{ marginTop: spacing.xs }}>
      <Icon name="clipboard-outline" size={14} color="accent" />
      <Text variant="caption" numberOfLines={2}>
        <Text variant="captionStrong">{getAuthorName(note)}:</Text> {note.text}
      </Text>
    </Stack>
  );
}
