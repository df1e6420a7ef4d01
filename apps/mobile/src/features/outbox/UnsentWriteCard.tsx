import type { ReactElement } from 'react';

import { useOutbox } from '../../sync/OutboxProvider';
import type { Write } from '../../sync/writeKind';
import { Banner, Button, Card, Stack, Text } from '../../ui';
import { useConfirmedAction } from '../forms/useConfirmedAction';
import { useErrorSnackbar } from '../forms/useErrorSnackbar';
import { PendingSyncBadge } from './PendingSyncBadge';

/** Shows a pending write, or a rejected one with its reason and actions. */
export function UnsentWriteCard({ write }: { write: Write }): ReactElement {
  const outbox = useOutbox();
  const runAfterConfirmation = useConfirmedAction();
  const showError = useErrorSnackbar();
  const { title, content } = outbox.describeWrite(write);

  function dismissWrite(): void {
    runAfterConfirmation({
      title: 'Dismiss this item?',
      message: 'It was never saved, and will be deleted from this phone.',
      confirmLabel: 'Delete item',
      destructive: true,
      action: () => outbox.dismiss(write.id),
    });
  }

  return (
    <Card>
      <Stack gap="xs" align="flex-start">
        <Text variant="subheading">{title}</Text>
        <Text color="textMuted" selectable>
          {content}
        </Text>
        {write.status === 'pending' && <PendingSyncBadge />}
      </Stack>
      {write.status === 'rejected' && (
        <>
          <Banner tone="error" message={write.reason} />
          <Stack direction="row" justify="flex-end" gap="sm" wrap>
            <Button label="Dismiss" variant="text" compact onPress={dismissWrite} />
            <Button
              label="Try again"
              icon="refresh"
              variant="secondary"
              compact
              onPress={() => outbox.retry(write.id).catch(showError)}
            />
          </Stack>
        </>
      )}
    </Card>
  );
}
