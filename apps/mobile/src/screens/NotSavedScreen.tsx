import type { ReactElement } from 'react';

import { UnsentWriteCard } from '../features/outbox/UnsentWriteCard';
import { useOutbox } from '../sync/OutboxProvider';
import { usePendingWrites, useRejectedWrites } from '../sync/useWrites';
import { EmptyState, Screen, SectionLabel } from '../ui';

export function NotSavedScreen(): ReactElement {
  const outbox = useOutbox();
  const rejectedWrites = useRejectedWrites();
  const pendingWrites = usePendingWrites();

  return (
    <Screen>
      {rejectedWrites.length > 0 && <SectionLabel title="Needs your attention" />}
      {rejectedWrites.map((write) => (
        <UnsentWriteCard key={write.id} write={write} />
      ))}
      {pendingWrites.length > 0 && (
        <SectionLabel
          title="Waiting to be sent"
          action={{ label: 'Send now', onPress: () => outbox.flush() }}
        />
      )}
      {pendingWrites.map((write) => (
        <UnsentWriteCard key={write.id} write={write} />
      ))}
      {rejectedWrites.length + pendingWrites.length === 0 && (
        <EmptyState
          icon="cloud-done-outline"
          title="Everything is saved"
          message="Anything that can't be sent waits here, so nothing you enter is lost."
        />
      )}
    </Screen>
  );
}
