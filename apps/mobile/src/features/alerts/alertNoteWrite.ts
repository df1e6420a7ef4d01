import { unwrap } from '../../api/client';
import type { CalendarDate } from '../../lib/dates';
import type { WriteKind } from '../../sync/writeKind';

export interface AlertNotePayload {
  alertId: string;
  /** With `date`, it selects the alerts that show the note. */
  playerId: string;
  date: CalendarDate;
  playerName: string;
  body: { id: string; text: string };
}

export const alertNoteWrite: WriteKind<AlertNotePayload> = {
  name: 'alertNote',
  send: (api, { alertId, body }, header) =>
    unwrap(api.POST('/alerts/{id}/notes', { params: { path: { id: alertId }, header }, body })),
  describe: ({ playerName, body }) => ({ title: `Note on ${playerName}`, content: body.text }),
};
