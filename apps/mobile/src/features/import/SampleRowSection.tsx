import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { formatDate } from '../../lib/format';
import { ListRow } from '../../ui';
import { ExpandableSection } from './ExpandableSection';

export function SampleRowSection({ rows }: { rows: Schemas['ImportRow'][] }): ReactNode {
  return (
    <ExpandableSection
      title="How Squadwell reads it"
      items={rows}
      collapsedRowCount={3}
      renderRow={({ rowNumber, name, values }) => (
        <ListRow key={rowNumber} title={name} {...describeValues(values)} />
      )}
    />
  );
}

function describeValues(values: Schemas['ImportRowValues']): { subtitle: string; value?: string } {
  if (values.kind === 'roster') {
    const details = [values.position, values.email, ...values.tags];
    return { subtitle: details.filter(Boolean).join(' · ') };
  }
  return {
    subtitle: formatDate(values.date, 'full'),
    value:
      values.kind === 'rpe' ? `RPE ${values.rpe} · ${values.minutes} min` : `Score ${values.score}`,
  };
}
