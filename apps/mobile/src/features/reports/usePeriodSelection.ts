import { useState } from 'react';

import { useApiErrorListener } from '../../api/ApiContext';
import type { PeriodSelection } from './reportQueries';

/** Returns to the current period when the plan no longer allows the selected one. */
export function usePeriodSelection(
  initialSelection: PeriodSelection,
): [PeriodSelection, (selection: PeriodSelection) => void] {
  const [selection, setSelection] = useState(initialSelection);

  useApiErrorListener(({ details }) => {
    if (details?.limit === 'reportHistory') setSelection({ ...selection, offset: 0 });
  });

  return [selection, setSelection];
}
