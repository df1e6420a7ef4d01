import { formatNumber } from '../../lib/format';

export type Effort = { rpe: number; minutes: number };

export type RpeAnswer = Effort | 'absent';

export const MAX_RPE = 10;

/** The range of planned and of actual minutes. */
export const MINUTES_RANGE = { min: 1, max: 300, step: 5 } as const;

/** The CR-10 labels (Foster 2001), by RPE. 6, 8 and 9 have none. */
export const RPE_LABELS: Partial<Record<number, string>> = {
  0: 'Rest',
  1: 'Very, very easy',
  2: 'Easy',
  3: 'Moderate',
  4: 'Somewhat hard',
  5: 'Hard',
  7: 'Very hard',
  10: 'Maximal',
};

export const RPE_VALUES = Array.from({ length: MAX_RPE + 1 }, (_, rpe) => rpe);

/** Returns the session load in arbitrary units (AU). */
export function calculateLoad({ rpe, minutes }: Effort): number {
  return rpe * minutes;
}

export function formatLoad(load: number): string {
  return `${formatNumber(load)} AU`;
}

export function getAnswer(entry: { rpe: number | null; minutes: number | null }): RpeAnswer {
  const { rpe, minutes } = entry;
  return rpe === null || minutes === null ? 'absent' : { rpe, minutes };
}

/** Returns "RPE 7 · 90 min" or "Didn't take part". */
export function describeAnswer(answer: RpeAnswer): string {
  return answer === 'absent' ? "Didn't take part" : `RPE ${answer.rpe} · ${answer.minutes} min`;
}
