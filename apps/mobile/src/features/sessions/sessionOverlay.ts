/** Previews queued session writes, until the server's own result replaces the preview. */

import type { Schemas } from '../../api/types';
import {
  addDays,
  getCalendarDate,
  getDayDifference,
  getIsoWeekday,
  getLocalTime,
  MINUTE_MS,
  toInstant,
} from '../../lib/dates';
import type { Write } from '../../sync/writeKind';
import type { LocalRpeEntry } from '../rpe/rpeOverlay';
import { deriveOccurrenceId, listRepeatDates } from './sessionRepeat';
import type { EditedSession, SessionFields, SessionPayload } from './sessionWrite';

export type LocalSession = Omit<Schemas['Session'], 'ownEntry' | 'reminderAt' | 'rpeReminderAt'> & {
  ownEntry: LocalRpeEntry | null;
  /** Whether a write of this session is still in the outbox. */
  isPending?: boolean;
};

type PayloadOf<Action> = Extract<SessionPayload, { action: Action }>;

const RPE_FORM_MINUTES = 48 * 60;
const RPE_CORRECTION_MINUTES = 28 * 24 * 60;
const NO_RESULTS = { completion: null, ownEntry: null, isExcused: false };

/** Returns `sessions` with `writes` applied, earliest first. It can add sessions of any date. */
export function applySessionWrites(
  sessions: readonly LocalSession[],
  writes: readonly Write<SessionPayload>[],
): LocalSession[] {
  const sessionsById = new Map(sessions.map((session) => [session.id, session]));
  for (const { payload, status } of writes) {
    const storeSession = (session: LocalSession) =>
      sessionsById.set(session.id, { ...session, isPending: status === 'pending' });
    if (payload.action === 'create') {
      listOccurrences(payload).forEach(storeSession);
      continue;
    }
    const { session: original, scope } = payload;
    const followingSessions =
      scope === 'thisAndFollowing'
        ? [...sessionsById.values()].filter((session) => isLaterInSeries(session, original))
        : [];
    if (payload.action === 'delete') {
      [original, ...followingSessions].forEach(({ id }) => sessionsById.delete(id));
    } else {
      followingSessions.forEach((session) => storeSession(applyChangedFields(session, payload)));
      storeSession(
        applyFields(
          { ...NO_RESULTS, ...original, ...sessionsById.get(original.id) },
          payload.fields,
        ),
      );
    }
  }
  return [...sessionsById.values()].sort(compareStarts);
}

function compareStarts(left: LocalSession, right: LocalSession): number {
  return Date.parse(left.startsAt) - Date.parse(right.startsAt) || (left.id < right.id ? -1 : 1);
}

function isLaterInSeries(session: LocalSession, original: EditedSession): boolean {
  return (
    session.seriesId !== null &&
    session.seriesId === original.seriesId &&
    Date.parse(session.startsAt) > Date.parse(original.startsAt)
  );
}

function estimateTimes({ startsAt, plannedMinutes }: SessionFields) {
  const addMinutes = (minutes: number) =>
    new Date(Date.parse(startsAt) + minutes * MINUTE_MS).toISOString();

  return {
    opensAt: startsAt,
    endsAt: addMinutes(plannedMinutes),
    closesAt: addMinutes(plannedMinutes + RPE_FORM_MINUTES),
    correctableUntil: addMinutes(plannedMinutes + RPE_FORM_MINUTES + RPE_CORRECTION_MINUTES),
  };
}

function applyFields(
  session: EditedSession & Pick<LocalSession, 'completion' | 'ownEntry' | 'isExcused'>,
  fields: SessionFields,
): LocalSession {
  return { ...session, ...fields, ...estimateTimes(fields) };
}

function listOccurrences({ id, fields, repeat, timeZone }: PayloadOf<'create'>): LocalSession[] {
  const firstDate = getCalendarDate(fields.startsAt, timeZone);
  const time = getLocalTime(fields.startsAt, timeZone);
  const followingStarts = (repeat ? listRepeatDates(addDays(firstDate, 1), repeat) : []).map(
    (date) => toInstant(date, time, timeZone).toISOString(),
  );
  return [fields.startsAt, ...followingStarts].map((startsAt, index) => ({
    ...fields,
    ...estimateTimes({ ...fields, startsAt }),
    id: index === 0 ? id : deriveOccurrenceId(id, index),
    seriesId: repeat ? id : null,
    startsAt,
    ...NO_RESULTS,
  }));
}

/** A following occurrence takes only the fields that the edit changed. */
function applyChangedFields(session: LocalSession, payload: PayloadOf<'update'>): LocalSession {
  const { session: original, fields } = payload;
  const getValue = <Key extends keyof SessionFields>(key: Key) =>
    (String(fields[key]) === String(original[key]) ? session : fields)[key];
  return applyFields(session, {
    title: getValue('title'),
    type: getValue('type'),
    startsAt: moveStart(session.startsAt, payload),
    plannedMinutes: getValue('plannedMinutes'),
    plannedRpe: getValue('plannedRpe'),
    allPlayers: getValue('allPlayers'),
    playerIds: getValue('playerIds'),
    reminderMinutes: getValue('reminderMinutes'),
    notes: getValue('notes'),
  });
}

/** A new time applies to every occurrence, and a new date only to those on the same weekday. */
function moveStart(startsAt: string, { session, fields, timeZone }: PayloadOf<'update'>): string {
  const toLocal = (instant: string) => ({
    date: getCalendarDate(instant, timeZone),
    time: getLocalTime(instant, timeZone),
  });
  const oldStart = toLocal(session.startsAt);
  const newStart = toLocal(fields.startsAt);
  const { date, time } = toLocal(startsAt);
  const isSameWeekday = getIsoWeekday(date) === getIsoWeekday(oldStart.date);
  return toInstant(
    addDays(date, isSameWeekday ? getDayDifference(newStart.date, oldStart.date) : 0),
    newStart.time === oldStart.time ? time : newStart.time,
    timeZone,
  ).toISOString();
}
