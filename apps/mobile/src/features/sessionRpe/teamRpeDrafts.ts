import { getAnswer, MAX_RPE, MINUTES_RANGE, type RpeAnswer } from '../rpe/rpeAnswer';
import type { LocalRpeEntry } from '../rpe/rpeOverlay';

/** One row of the team form, as typed. Empty `minutes` means the form's default. */
export interface RpeDraft {
  rpe: string;
  minutes: string;
  absent: boolean;
}

export type DraftError = { field: 'rpe' | 'minutes'; message: string };

/** A null `answer` is a row without an entry. */
type ParsedDraft =
  { answer: RpeAnswer | null; error?: never } | { answer?: never; error: DraftError };

export function createDraft(entry: LocalRpeEntry | undefined): RpeDraft {
  return {
    rpe: String(entry?.rpe ?? ''),
    minutes: String(entry?.minutes ?? ''),
    absent: entry?.absent ?? false,
  };
}

function parseInteger(text: string, min: number, max: number): number | undefined {
  const value = /^\d+$/.test(text.trim()) ? Number(text) : NaN;
  return value >= min && value <= max ? value : undefined;
}

export function parseDraft(draft: RpeDraft, defaultMinutes: number): ParsedDraft {
  if (draft.absent) return { answer: 'absent' };
  if (draft.rpe === '') {
    if (draft.minutes === '') return { answer: null };
    return { error: { field: 'rpe', message: 'Add an RPE, or clear the minutes.' } };
  }
  const rpe = parseInteger(draft.rpe, 0, MAX_RPE);
  if (rpe === undefined) {
    return { error: { field: 'rpe', message: `RPE is a whole number from 0 to ${MAX_RPE}.` } };
  }
  const { min, max } = MINUTES_RANGE;
  const minutes = draft.minutes === '' ? defaultMinutes : parseInteger(draft.minutes, min, max);
  if (minutes === undefined) {
    return { error: { field: 'minutes', message: `Minutes run from ${min} to ${max}.` } };
  }
  return { answer: { rpe, minutes } };
}

export function matchesEntry(answer: RpeAnswer | null, entry: LocalRpeEntry | undefined): boolean {
  const storedAnswer = entry ? getAnswer(entry) : null;
  if (answer && storedAnswer && answer !== 'absent' && storedAnswer !== 'absent') {
    return answer.rpe === storedAnswer.rpe && answer.minutes === storedAnswer.minutes;
  }
  return answer === storedAnswer;
}
