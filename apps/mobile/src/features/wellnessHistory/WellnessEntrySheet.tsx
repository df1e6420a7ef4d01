import type { ReactNode } from 'react';

import { useCurrentTeam } from '../../auth/currentTeam';
import { formatDate, formatTime } from '../../lib/format';
import { Badge, BottomSheet, FigureRow, ScoreRing, Stack, Text } from '../../ui';
import { PainRegionCard } from '../bodyMap/PainRegionCard';
import { PendingSyncBadge } from '../outbox/PendingSyncBadge';
import { ReadByStaffBadge } from '../wellness/ReadByStaffBadge';
import type { LocalWellnessEntry } from '../wellness/wellnessOverlay';
import { CommentCard } from './CommentCard';
import { getEntryTone } from './entryTone';
import { WellnessAnswerRows } from './WellnessAnswerRows';

type Props = { entry: LocalWellnessEntry; onClose: () => void };

function describeSource({ source, capturedAt }: LocalWellnessEntry, timeZone: string): string {
  if (source === 'import') return 'Imported from a file';
  if (capturedAt === undefined) return 'Saved on this phone';
  const time = formatTime(capturedAt, timeZone);
  return source === 'staff' ? `Entered by staff at ${time}` : `Submitted at ${time}`;
}

export function WellnessEntrySheet({ entry, onClose }: Props): ReactNode {
  const { timeZone } = useCurrentTeam();

  return (
    <BottomSheet visible onClose={onClose} title={formatDate(entry.date, 'long')}>
      <FigureRow
        figure={
          <ScoreRing score={entry.score} caption="wellness" tone={getEntryTone(entry)} size={96} />
        }
      >
        <Stack gap="sm" align="flex-start">
          <Text variant="subheading">{describeSource(entry, timeZone)}</Text>
          {entry.isLow && <Badge label="Low wellness" tone="lowWellness" icon="alert-circle" />}
          {entry.isPending && <PendingSyncBadge />}
          <ReadByStaffBadge entry={entry} />
        </Stack>
      </FigureRow>
      {entry.comment ? <CommentCard label="Comment" comment={entry.comment} /> : null}
      <PainRegionCard regions={entry.painRegions} />
      <WellnessAnswerRows answers={entry} />
    </BottomSheet>
  );
}
