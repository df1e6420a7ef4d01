import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { Card, Stack, Text } from '../../ui';

export type SeriesProps = {
  period: Schemas['ReportPeriod'];
  series: Schemas['ReportSeries'];
  /** In a player's report, the team's figures to compare with. */
  team?: Schemas['ReportSeries'];
};

type Props = { title: string; value?: string; valueCaption?: string; children: ReactNode };

export function ReportCard({ title, value, valueCaption, children }: Props): ReactNode {
  return (
    <Card>
      <Stack direction="row" justify="space-between" align="baseline" gap="xs" wrap>
        <Text variant="label" role="heading">
          {title}
        </Text>
        {value !== undefined && (
          <Text color="textMuted">
            <Text variant="heading">{value}</Text> {valueCaption}
          </Text>
        )}
      </Stack>
      {children}
    </Card>
  );
}
