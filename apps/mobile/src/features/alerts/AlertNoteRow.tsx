import type { ReactNode } from 'react';

import type { Schemas } from '../../api/types';
import { useAuth } from '../../auth/AuthProvider';
import { useCurrentTeam, useIsOwner } from '../../auth/currentTeam';
import { formatRelativeDateTime } from '../../lib/format';
import { useToday } from '../../sync/useNow';
import { HeaderIconButton, ListRow, Text } from '../../ui';
import { useConfirmedAction } from '../forms/useConfirmedAction';
import { useDeleteAlertNoteMutation } from './alertQueries';
import { getAuthorName } from './alertText';

export function AlertNoteRow({ note }: { note: Schemas['AlertNote'] }): ReactNode {
  const { timeZone } = useCurrentTeam();
  const today = useToday();
  const runAfterConfirmation = useConfirmedAction();
  const deleteNote = useDeleteAlertNoteMutation(note.id);
  const isAuthor = useAuth().credentials?.userId === note.authorId;
  const canDelete = useIsOwner() || isAuthor;

  function confirmDeletion(): void {
    runAfterConfirmation({
      title: 'Delete this note?',
      message: "It goes for all staff, and can't be brought back.",
      confirmLabel: 'Delete',
      destructive: true,
      action: () => deleteNote.mutateAsync(),
    });
  }

  return (
    <ListRow
      title={getAuthorName(note)}
      trailing={
        canDelete && (
          <HeaderIconButton
            icon="trash-outline"
            label={`Delete note by ${getAuthorName(note)}`}
            color="textMuted"
            disabled={deleteNote.isPending}
            onPress={confirmDeletion}
          />
        )
      }
    >
      <Text selectable>{note.text}</Text>
      <Text variant="caption" color="textMuted">
        {formatRelativeDateTime(note.createdAt, timeZone, today)}
      </Text>
    </ListRow>
  );
}
