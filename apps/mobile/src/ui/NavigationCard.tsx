import type { ReactNode } from 'react';

import { Card } from './Card';
import { ListRow, type ListRowProps } from './ListRow';

type Props = ListRowProps & { highlighted?: boolean };

/** One `ListRow` as a card of its own. */
export function NavigationCard({ highlighted, ...rowProps }: Props): ReactNode {
  return (
    <Card highlighted={highlighted} style={{ paddingVertical: 2 }}>
      <ListRow {...rowProps} />
    </Card>
  );
}
