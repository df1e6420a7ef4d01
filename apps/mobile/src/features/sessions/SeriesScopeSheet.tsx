import type { ReactNode } from 'react';

import { ActionSheet } from '../../ui';
import type { SeriesScope } from './sessionWrite';

type Props = { visible: boolean; onChoose: (scope: SeriesScope) => void; onClose: () => void };

export function SeriesScopeSheet({ onChoose, ...sheetProps }: Props): ReactNode {
  return (
    <ActionSheet
      {...sheetProps}
      title="Save changes to"
      actions={[
        { label: 'Only this session', icon: 'today-outline', onPress: () => onChoose('this') },
        {
          label: 'This and the following',
          description: 'They get only what you changed. A new day moves those on the same weekday.',
          icon: 'repeat',
          onPress: () => onChoose('thisAndFollowing'),
        },
      ]}
    />
  );
}
