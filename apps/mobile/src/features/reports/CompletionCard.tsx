import type { ReactNode } from 'react';

import { Text } from '../../ui';
import { CompletionBar } from '../forms/CompletionBar';
import { ReportCard, type SeriesProps } from './ReportCard';
import { formatPercent } from './reportText';

export function CompletionCard({ series, team }: Omit<SeriesProps, 'period'>): ReactNode {
  return (
    <ReportCard title="Forms completed">
      <CompletionBar label="Wellness" completion={series.current.wellnessCompletion} />
      <CompletionBar label="RPE" completion={series.rpeCompletion} />
      {team && (
        <Text variant="caption" color="textMuted">
          Team: wellness {formatPercent(team.current.wellnessCompletion)}, RPE{' '}
          {formatPercent(team.rpeCompletion)}
        </Text>
      )}
    </ReportCard>
  );
}
