import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { formatCount, formatDate } from '../../lib/format';
import { Badge, Stack, Text } from '../../ui';
import { AlertBadge } from '../alerts/AlertBadge';
import { explainRatio, formatRatio, LOAD_STATUSES } from '../load/loadText';
import { ReportCard } from './ReportCard';
import { MISSING_VALUE } from './reportText';

export function PlayerRatioCard({ row }: { row: Schemas['ReportRow'] }): ReactNode {
  const { date, ratio, status, isProvisional } = row.loadMetrics;

  return (
    <ReportCard
      title={`Ratio on ${formatDate(date, 'short')}`}
      value={ratio === null ? MISSING_VALUE : formatRatio(ratio)}
      valueCaption="acute:chronic"
    >
      <Text>{explainRatio(row.loadMetrics)}</Text>
      {status && (
        <Stack direction="row" gap="xs" wrap>
          {status === 'high' ? (
            <AlertBadge kind="highLoad" />
          ) : (
            <Badge {...LOAD_STATUSES[status]} />
          )}
          {isProvisional && <Badge label="Provisional" />}
          {row.missingFormCount > 0 && (
            <Badge label={`${formatCount(row.missingFormCount, 'RPE form')} missing in 28 days`} />
          )}
        </Stack>
      )}
    </ReportCard>
  );
}
