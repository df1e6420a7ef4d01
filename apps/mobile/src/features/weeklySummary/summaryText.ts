import type { Schemas } from '../../api/types';
import { formatCount, formatNumber } from '../../lib/format';

const NOTABLE_SCORE_DROP = 10;

export function describeScoreChange(
  score: number | undefined,
  previousScore: number | undefined,
): string {
  if (score === undefined || previousScore === undefined) {
    return 'No wellness to compare with the week before.';
  }
  const change = Math.round(score) - Math.round(previousScore);
  return change === 0
    ? 'Wellness held steady on the week before.'
    : `Wellness was ${change > 0 ? 'up' : 'down'} ${Math.abs(change)} on the week before.`;
}

export function describeLoadChange(load: number, previousLoad: number | undefined): string {
  if (!previousLoad) {
    return 'AU per player';
  }
  const percent = Math.round((load / previousLoad - 1) * 100);
  const change =
    percent === 0
      ? 'unchanged'
      : `${percent > 0 ? 'up' : 'down'} ${formatNumber(Math.abs(percent))}%`;
  return `AU per player, ${change}`;
}

/** Lists the player's alerts, score drop and lack of forms. It is empty when none applies. */
export function listWatchReasons({
  alertCount,
  scoreChange,
  figures,
}: Schemas['ReportRow']): string[] {
  const scoreDrop = Math.round(-(scoreChange ?? 0));
  return [
    alertCount > 0 && formatCount(alertCount, 'alert'),
    scoreDrop >= NOTABLE_SCORE_DROP && `Wellness down ${scoreDrop}`,
    figures.wellnessCompletion.completed === 0 && 'No wellness forms',
  ].filter((reason) => reason !== false);
}
