import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { formatCount } from '../../lib/format';
import { Banner, Card, Divider, Stack, Text } from '../../ui';
import type { PreviewPartProps } from './importOptions';
import { FIELD_LABELS, formatDateRange, formatRowCount } from './importText';
import { MissingColumnSection } from './MissingColumnSection';
import { SummaryCounts } from './SummaryCounts';

type Props = PreviewPartProps & { kind: Schemas['ImportKind'] };

/** What the import would do or, until that is known, what the user must answer first. */
export function PreviewSummary({ kind, preview, onChangeOptions }: Props): ReactNode {
  const { summary, remainingPlayerCapacity } = preview;
  if (preview.missingFields.length > 0) {
    return <MissingColumnSection preview={preview} onChangeOptions={onChangeOptions} />;
  }
  if (preview.hasOpenQuestion) {
    return <Banner icon="help-circle-outline" {...describeQuestion(preview)} />;
  }

  const changeCount = summary.addedCount + summary.updatedCount;
  const reversedLabels = preview.scales
    .filter(({ isLikelyReversed }) => isLikelyReversed)
    .map(({ field }) => FIELD_LABELS[field].toLowerCase());
  const dateRange = formatDateRange(summary);
  return (
    <>
      <Card>
        <Stack gap="xs" aria-live="polite">
          <Text variant="label">{changeCount > 0 ? 'Ready to import' : 'Nothing new'}</Text>
          <Text variant="heading" role="heading">
            {formatRowCount(kind, changeCount)}
          </Text>
          {dateRange !== null && <Text color="textMuted">{dateRange}</Text>}
        </Stack>
        <Divider />
        <SummaryCounts summary={summary} />
      </Card>
      {reversedLabels.length > 0 && (
        <Banner
          icon="swap-vertical"
          title={`Check the scale for ${reversedLabels.join(' and ')}`}
          message="Your numbers may count the other way round. You can change that below."
        />
      )}
      {summary.newPlayerCount > remainingPlayerCapacity && (
        <Banner
          tone="error"
          title={`The team's plan has room for ${formatCount(remainingPlayerCapacity, 'more player')}`}
          message={`This adds ${summary.newPlayerCount}. Leave some out below, or tap Import to see the plans.`}
        />
      )}
    </>
  );
}

function describeQuestion(preview: Schemas['ImportPreview']): { title: string; message: string } {
  if (preview.dateOrder?.order === null) {
    return { title: 'Day or month first?', message: 'These dates fit either way.' };
  }
  if (preview.scales.some(({ scale }) => scale === null)) {
    return { title: 'Which scale did you use?', message: "Some answers don't fit 1 to 5." };
  }
  if (preview.hasTooManyNames) {
    return { title: 'More than 500 different names', message: 'Check which column has the names.' };
  }
  return { title: 'Which player is this?', message: 'Two or more of your players share a name.' };
}
