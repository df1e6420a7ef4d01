import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { formatNumber } from '../../lib/format';
import { ListRow } from '../../ui';
import { ExpandableSection } from './ExpandableSection';
import { describeProblem, formatProblemLocation } from './problemText';

export function ProblemSection({ preview }: { preview: Schemas['ImportPreview'] }): ReactNode {
  const { problems, problemCount } = preview;
  const listedText = problems.length < problemCount ? `first ${problems.length} of ` : '';

  return (
    <ExpandableSection
      title={`Problems · ${listedText}${formatNumber(problemCount)}`}
      items={problems}
      collapsedRowCount={3}
      renderRow={(problem, index) => (
        <ListRow
          key={index}
          icon={problem.isRowSkipped ? 'alert-circle-outline' : 'information-circle-outline'}
          tone={problem.isRowSkipped ? 'error' : 'neutral'}
          title={formatProblemLocation(problem)}
          subtitle={describeProblem(problem)}
        />
      )}
    />
  );
}
