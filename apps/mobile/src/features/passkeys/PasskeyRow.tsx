import type { ReactElement } from 'react';

import type { Schemas } from '../../api/types';
import { formatDeviceDate } from '../../lib/format';
import { HeaderIconButton, ListRow } from '../../ui';
import { useConfirmedAction } from '../forms/useConfirmedAction';
import { useRemovePasskeyMutation } from './passkeyQueries';

export function PasskeyRow({ passkey }: { passkey: Schemas['Passkey'] }): ReactElement {
  const { id, name, createdAt, lastUsedAt } = passkey;
  const runAfterConfirmation = useConfirmedAction();
  const removePasskey = useRemovePasskeyMutation();
  const lastUse =
    lastUsedAt === null ? 'Not used yet' : `Last used ${formatDeviceDate(lastUsedAt)}`;

  function confirmRemoval(): void {
    runAfterConfirmation({
      title: 'Remove this passkey?',
      message: `The passkey from ${name} will no longer sign you in. You can always use an email code.`,
      confirmLabel: 'Remove passkey',
      destructive: true,
      action: () => removePasskey.mutateAsync(id),
    });
  }

  return (
    <ListRow
      icon="key-outline"
      title={name}
      subtitle={`Added ${formatDeviceDate(createdAt)}\n${lastUse}`}
      trailing={
        <HeaderIconButton
          icon="trash-outline"
          label={`Remove ${name}`}
          color="textMuted"
          onPress={confirmRemoval}
        />
      }
    />
  );
}
