import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { Card, CardHeader, type CardHeaderProps } from '../../ui';

export type SeriesProps = {
  period: Schemas['ReportPeriod'];
  series: Schemas['ReportSeries'];
  /** In a player's report, the team's figures to compare with. */
  team?: Schemas['ReportSeries'];
};

type Props = CardHeaderProps & { children: ReactNode };

export function ReportCard({ children, ...headerProps }: Props): ReactNode {
  return (
    <Card>
      <CardHeader {...headerProps} />
      {children}
    </Card>
  );
}
