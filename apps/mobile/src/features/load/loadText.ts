import type { Schemas } from '../../api/types';
import { formatCount, formatNumber } from '../../lib/format';
import type { Tone } from '../../theme';
import { formatLoad } from '../rpe/rpeAnswer';

type LoadMetrics = Schemas['LoadMetrics'];
type LoadStatus = Schemas['LoadStatus'];

export const UNDERLOAD_RATIO = 0.8;
export const HIGH_LOAD_RATIO = 1.5;
export const ACUTE_DAY_COUNT = 7;
const MIN_HISTORY_DAY_COUNT = 21;
const FRACTION_DIGIT_COUNTS = [1, 2, 3, 4, 5];

export const LOAD_STATUSES: Record<LoadStatus, { label: string; tone: Tone }> = {
  underload: { label: 'Underload', tone: 'neutral' },
  normal: { label: 'Normal', tone: 'scoreNormal' },
  high: { label: 'High load', tone: 'highLoad' },
};

/** Uses one decimal, or as many as it takes to keep the number on its side of both limits. */
export function formatRatio(ratio: number): string {
  const digitCount = FRACTION_DIGIT_COUNTS.find((count) => {
    const rounded = Number(ratio.toFixed(count));
    return (
      rounded > HIGH_LOAD_RATIO === ratio > HIGH_LOAD_RATIO &&
      rounded < UNDERLOAD_RATIO === ratio < UNDERLOAD_RATIO
    );
  });
  return formatNumber(ratio, digitCount ?? FRACTION_DIGIT_COUNTS.length);
}

/** Returns what the ratio compares, or why there is none. */
export function explainRatio(metrics: LoadMetrics): string {
  const acuteText = `${formatLoad(metrics.acuteLoad)} in 7 days`;
  if (metrics.ratio !== null) {
    return `${acuteText}, against ${formatLoad(metrics.chronicLoad)} in an average week of the last four.`;
  }
  const remainingDayCount = MIN_HISTORY_DAY_COUNT - metrics.historyDayCount;
  return remainingDayCount > 0
    ? `${acuteText}. The ratio needs ${MIN_HISTORY_DAY_COUNT} days of history: ${formatCount(remainingDayCount, 'day')} to go.`
    : 'No load in the last 28 days, so there is no ratio.';
}

/** Returns the reasons to doubt the ratio, or that no form is missing. */
export function describeReliability({ metrics, forms }: Schemas['LoadTrend']): string {
  const missingCount = forms.expected - forms.completed;
  const sentences = [
    metrics.isProvisional &&
      `Provisional: day ${metrics.historyDayCount} of 28, so the ratio reads high.`,
    forms.expected > 0 && missingCount === 0 && 'No RPE forms missing in these 28 days.',
    missingCount > 0 &&
      `${missingCount} of ${formatCount(forms.expected, 'RPE form')} missing in these 28 days.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

/** Returns "+50%" for 0.5, and "−20%" for -0.2. */
export function formatChange(fraction: number): string {
  const percent = Math.round(fraction * 100);
  const sign = percent > 0 ? '+' : '−';
  return `${percent === 0 ? '' : sign}${formatNumber(Math.abs(percent))}%`;
}
