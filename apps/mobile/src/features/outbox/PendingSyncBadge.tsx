import type { ReactElement } from 'react';

import { Badge } from '../../ui';

export function PendingSyncBadge(): ReactElement {
  return <Badge label="Pending sync" icon="cloud-offline-outline" />;
}
