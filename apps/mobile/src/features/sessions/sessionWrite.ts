import { unwrap } from '../../api/client';
import type { Schemas } from '../../api/types';
import { getCalendarDate } from '../../lib/dates';
import { formatDate } from '../../lib/format';
import type { WriteKind } from '../../sync/writeKind';
import type { WeeklyRepeat } from './sessionRepeat';
import { describeAssignment, describeReminder, formatSessionTime } from './sessionText';
import { SESSION_TYPES } from './sessionTypes';

export type SeriesScope = Schemas['SeriesScope'];

/** What the editor sets. */
export type SessionFields = Pick<
  Schemas['Session'],
  | 'title'
  | 'type'
  | 'startsAt'
  | 'plannedMinutes'
  | 'plannedRpe'
  | 'allPlayers'
  | 'playerIds'
  | 'reminderMinutes'
  | 'notes'
>;

/** A session as it was before the write. */
export type EditedSession = SessionFields & Pick<Schemas['Session'], 'id' | 'seriesId'>;

export type SessionPayload = { timeZone: string } & (
  | {
      action: 'create';
      teamId: string;
      id: string;
      fields: SessionFields;
      repeat: WeeklyRepeat | null;
    }
  | { action: 'update'; session: EditedSession; fields: SessionFields; scope: SeriesScope }
  | { action: 'delete'; session: EditedSession; scope: SeriesScope }
);

const ACTION_LABELS = { create: 'New session', update: 'Edit', delete: 'Delete' } as const;

/** One kind for all three actions, so that the overlay gets them in order. */
export const sessionWrite: WriteKind<SessionPayload> = {
  name: 'session',
  send: (api, payload, header) => {
    if (payload.action === 'create') {
      const { teamId, id, fields, repeat } = payload;
      const params = { path: { id: teamId }, header };
      return unwrap(api.POST('/teams/{id}/sessions', { params, body: { id, ...fields, repeat } }));
    }
    const params = { path: { id: payload.session.id }, query: { scope: payload.scope }, header };
    return payload.action === 'update'
      ? unwrap(api.PUT('/sessions/{id}', { params, body: payload.fields }))
      : unwrap(api.DELETE('/sessions/{id}', { params }));
  },
  describe: (payload) => {
    const fields = payload.action === 'delete' ? payload.session : payload.fields;
    const date = formatDate(getCalendarDate(fields.startsAt, payload.timeZone));
    const summary = [
      SESSION_TYPES[fields.type].label,
      `${date} ${formatSessionTime(fields.startsAt, payload.timeZone)}`,
      `${fields.plannedMinutes} min`,
      ...(fields.plannedRpe === null ? [] : [`Planned RPE ${fields.plannedRpe}`]),
      describeAssignment(fields),
      describeReminder(fields.reminderMinutes),
    ].join(' · ');
    return {
      title: `${ACTION_LABELS[payload.action]}: ${fields.title}`,
      content: [summary, describeSeries(payload), fields.notes].filter(Boolean).join('\n'),
    };
  },
};

function describeSeries(payload: SessionPayload): string | undefined {
  if (payload.action !== 'create') {
    return payload.scope === 'thisAndFollowing' ? 'This and the following sessions' : undefined;
  }
  return payload.repeat ? `Repeats until ${formatDate(payload.repeat.until, 'full')}` : undefined;
}
