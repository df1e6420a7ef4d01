import { unwrap } from '../../api/client';
import type { Schemas } from '../../api/types';
import { type CalendarDate, getCalendarDate } from '../../lib/dates';
import { formatDate } from '../../lib/format';
import type { WriteKind } from '../../sync/writeKind';
import { describeAnswer, type RpeAnswer } from './rpeAnswer';

export interface RpeChange {
  playerId: string;
  /** Set when staff enter the answer on the player's behalf. */
  playerName?: string;
  /** Null deletes the stored entry. */
  answer: RpeAnswer | null;
}

export interface RpePayload {
  sessionId: string;
  sessionTitle: string;
  date: CalendarDate;
  changes: RpeChange[];
}

export function createRpePayload(
  session: Pick<Schemas['Session'], 'id' | 'title' | 'startsAt'>,
  timeZone: string,
  changes: RpeChange[],
): RpePayload {
  const date = getCalendarDate(session.startsAt, timeZone);
  return { sessionId: session.id, sessionTitle: session.title, date, changes };
}

export const rpeWrite: WriteKind<RpePayload> = {
  name: 'rpe',
  send: (api, { sessionId, changes }, header) => {
    const params = { path: { id: sessionId }, header };
    const entries = changes.flatMap(({ playerId, answer }) =>
      answer === null ? [] : [{ playerId, ...(answer === 'absent' ? { absent: true } : answer) }],
    );
    const [firstEntry] = entries;
    if (firstEntry && changes.length === 1) {
      return unwrap(api.POST('/sessions/{id}/rpe', { params, body: firstEntry }));
    }
    const deletedPlayerIds = changes
      .filter(({ answer }) => !answer)
      .map(({ playerId }) => playerId);
    const body = { entries, deletedPlayerIds };
    return unwrap(api.POST('/sessions/{id}/rpe/batch', { params, body }));
  },
  describe: ({ sessionTitle, date, changes }) => ({
    title: `RPE for ${sessionTitle}, ${formatDate(date)}`,
    content: changes
      .map(({ playerName, answer }) => {
        const text = answer ? describeAnswer(answer) : 'Entry deleted';
        return playerName ? `${playerName}: ${text}` : text;
      })
      .join('\n'),
  }),
};
