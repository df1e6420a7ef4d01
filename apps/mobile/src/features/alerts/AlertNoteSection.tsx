import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { useOverlayWrites } from '../../sync/useWrites';
import { ListRow, RowGroup, SectionLabel, Text } from '../../ui';
import { PendingSyncBadge } from '../outbox/PendingSyncBadge';
import { AlertNoteRow } from './AlertNoteRow';
import { alertNoteWrite } from './alertNoteWrite';

type Props = {
  detail: Schemas['AlertDetail'];
  /** The `dataUpdatedAt` of the query that holds `detail`. */
  updatedAt: number;
};

/** The stored notes, then this device's notes that `detail` does not contain yet. */
export function AlertNoteSection({ detail: { alert, notes }, updatedAt }: Props): ReactNode {
  const localWrites = useOverlayWrites(alertNoteWrite, updatedAt).filter(
    ({ payload }) =>
      payload.playerId === alert.playerId &&
      payload.date === alert.date &&
      !notes.some(({ id }) => id === payload.body.id),
  );
  if (notes.length + localWrites.length === 0) return null;

  return (
    <>
      <SectionLabel title="Staff notes" />
      <RowGroup>
        {notes.map((note) => (
          <AlertNoteRow key={note.id} note={note} />
        ))}
        {localWrites.map(({ id, payload, status }) => (
          <ListRow key={id} title="You" badge={status === 'pending' && <PendingSyncBadge />}>
            <Text selectable>{payload.body.text}</Text>
          </ListRow>
        ))}
      </RowGroup>
    </>
  );
}
