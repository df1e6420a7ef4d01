import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { Badge, type IconName } from '../../ui';

/** Each kind is also the name of its `Tone`. */
export const ALERT_KINDS: Record<Schemas['AlertKind'], { label: string; icon: IconName }> = {
  lowWellness: { label: 'Low wellness', icon: 'alert-circle' },
  earlyWarning: { label: 'Early warning', icon: 'trending-down' },
  highLoad: { label: 'High load', icon: 'flash' },
};

export function AlertBadge({ kind }: { kind: Schemas['AlertKind'] }): ReactNode {
  return <Badge {...ALERT_KINDS[kind]} tone={kind} />;
}
