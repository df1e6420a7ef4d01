import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { formatNumber } from '../../lib/format';
import type { ColorName } from '../../theme';
import { Stack, Text, useIsTextLarge } from '../../ui';

/** What happens to the file's rows. The counts add up to all of them. */
export function SummaryCounts({ summary }: { summary: Schemas['ImportSummary'] }): ReactNode {
  return (
    <Stack direction="row" align="flex-start" justify="space-between" wrap>
      <Count label="New" count={summary.addedCount} color="scoreNormal" />
      <Count label="Updated" count={summary.updatedCount} color="accent" />
      <Count label="Already here" count={summary.existingCount} color="text" />
      <Count label="Left out" count={summary.skippedCount} color="error" />
    </Stack>
  );
}

type CountProps = { label: string; count: number; color: ColorName };

function Count({ label, count, color }: CountProps): ReactNode {
  const isTextLarge = useIsTextLarge();

  return (
    <Stack gap="none" accessible style={isTextLarge && { width: '47%' }}>
      <Text variant="subheading" color={count > 0 ? color : 'textMuted'} tabular>
        {formatNumber(count)}
      </Text>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </Stack>
  );
}
