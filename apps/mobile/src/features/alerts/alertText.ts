import type { Schemas } from '../../api/types';
import type { CalendarDate } from '../../lib/dates';
import { formatNumber, formatRelativeDate } from '../../lib/format';
import { formatRatio } from '../load/loadText';
import { describeDifference, describeWorstAnswers } from '../wellnessHistory/wellnessText';

type Alert = Schemas['Alert'];

/** Returns the reason in one line: "Score 65 · 17 below usual, slept badly". */
export function describeAlert({ kind, value, trigger }: Alert): string {
  if (trigger.type === 'load') {
    return `Load ratio ${formatRatio(value)} · ${formatNumber(trigger.acuteLoad)} AU in 7 days`;
  }
  const { items, painRegions, baseline } = trigger;
  const details =
    kind === 'earlyWarning' && baseline
      ? [
          describeDifference(value, baseline.score),
          ...describeWorstAnswers(items, painRegions, baseline, 1),
        ]
      : describeWorstAnswers(items, painRegions, baseline);
  return [`Score ${value}`, details.join(', ')].filter(Boolean).join(' · ');
}

/** Returns `describeAlert`, with the alert's day unless that is `today`, and any edit. */
export function describeCurrentAlert(alert: Alert, today: CalendarDate): string {
  const dayText = alert.date !== today && formatRelativeDate(alert.date, today);
  return [dayText, describeAlert(alert), alert.editedAt && 'edited'].filter(Boolean).join(' · ');
}

/** Returns the rule that opened the alert, as a sentence. */
export function explainAlert({ kind, value, trigger }: Alert): string {
  if (trigger.type === 'load') {
    const acuteLoad = formatNumber(trigger.acuteLoad);
    const chronicLoad = formatNumber(trigger.chronicLoad);
    return `${acuteLoad} AU in 7 days, against ${chronicLoad} AU in an average week of the last four.`;
  }
  if (kind === 'earlyWarning' && trigger.baseline) {
    const usualScore = Math.round(trigger.baseline.score);
    return `${usualScore - value} below their usual score of ${usualScore}.`;
  }
  return value < trigger.threshold
    ? `Below the team's threshold of ${trigger.threshold}.`
    : 'At least one answer is the lowest possible.';
}

/** One entry can open both wellness alerts, and the low wellness alert then describes its answers. */
export function repeatsLowWellnessAlert(alert: Alert, alerts: readonly Alert[]): boolean {
  return (
    alert.kind === 'earlyWarning' &&
    alerts.some(({ kind, date }) => kind === 'lowWellness' && date === alert.date)
  );
}

export function describeAlertState({ state, seenAt }: Alert): string {
  if (state === 'resolved') return seenAt === null ? 'Resolved, never seen' : 'Resolved';
  return state === 'open' ? 'New' : 'Seen';
}

export function getAuthorName({ authorName }: Schemas['AlertNote']): string {
  return authorName ?? 'Former staff member';
}
