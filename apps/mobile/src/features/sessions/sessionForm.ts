import type { Control } from 'react-hook-form';
import { z } from 'zod';

import {
  addDays,
  type CalendarDate,
  getCalendarDate,
  getIsoWeekday,
  getLocalTime,
  toInstant,
} from '../../lib/dates';
import { createTextSchema } from '../forms/textSchema';
import { getLastRepeatDate, listRepeatDates, type WeeklyRepeat } from './sessionRepeat';
import type { SessionFields } from './sessionWrite';

export const MAX_TITLE_LENGTH = 80;
export const MAX_NOTES_LENGTH = 1000;
const DEFAULT_REPEAT_DAY_COUNT = 12 * 7;

export const sessionFormSchema = z
  .object({
    title: createTextSchema(MAX_TITLE_LENGTH).min(1, 'Give the session a title.'),
    type: z.enum(['training', 'match', 'gym', 'recovery']),
    date: z.string(),
    time: z.string(),
    plannedMinutes: z.number(),
    plannedRpe: z.number().nullable(),
    allPlayers: z.boolean(),
    playerIds: z.array(z.string()),
    repeat: z.object({ weekdays: z.array(z.number()), until: z.string() }).nullable(),
    reminderMinutes: z.number().nullable(),
    notes: createTextSchema(MAX_NOTES_LENGTH),
  })
  .superRefine(({ allPlayers, playerIds, date, repeat }, context) => {
    if (!allPlayers && playerIds.length === 0) {
      const message = 'Choose at least one player.';
      context.addIssue({ code: 'custom', path: ['playerIds'], message });
    }
    const message = repeat && findRepeatError(date, repeat);
    if (message) context.addIssue({ code: 'custom', path: ['repeat'], message });
  });

export type SessionFormValues = z.infer<typeof sessionFormSchema>;
export type SessionFormControl = Control<SessionFormValues>;

export function findRepeatError(date: CalendarDate, repeat: WeeklyRepeat): string | undefined {
  if (repeat.weekdays.length === 0) return 'Choose at least one day.';
  if (repeat.until > getLastRepeatDate(date)) return 'A session can repeat for up to a year.';
  if (listRepeatDates(date, repeat).length === 0) return 'Choose a later end date.';
  return undefined;
}

export function createDefaultRepeat(date: CalendarDate): WeeklyRepeat {
  return { weekdays: [getIsoWeekday(date)], until: addDays(date, DEFAULT_REPEAT_DAY_COUNT) };
}

export function createDefaultValues(date: CalendarDate): SessionFormValues {
  return {
    title: '',
    type: 'training',
    date,
    time: '17:00',
    plannedMinutes: 90,
    plannedRpe: null,
    allPlayers: true,
    playerIds: [],
    repeat: null,
    reminderMinutes: 60,
    notes: '',
  };
}

export function toFormValues(session: SessionFields, timeZone: string): SessionFormValues {
  const { title, type, plannedMinutes, allPlayers, playerIds, reminderMinutes } = session;
  return {
    title,
    type,
    date: getCalendarDate(session.startsAt, timeZone),
    time: getLocalTime(session.startsAt, timeZone),
    plannedMinutes,
    plannedRpe: session.plannedRpe,
    allPlayers,
    playerIds,
    repeat: null,
    reminderMinutes,
    notes: session.notes ?? '',
  };
}

/** A repeat starts on the first of its weekdays from `date` on. */
export function toSessionFields(values: SessionFormValues, timeZone: string): SessionFields {
  const { date, time, repeat, notes, playerIds, ...fields } = values;
  const [firstDate = date] = repeat ? listRepeatDates(date, repeat) : [];
  return {
    ...fields,
    startsAt: toInstant(firstDate, time, timeZone).toISOString(),
    playerIds: fields.allPlayers ? [] : playerIds,
    notes: notes || null,
  };
}
