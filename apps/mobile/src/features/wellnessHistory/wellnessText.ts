import type { Schemas } from '../../api/types';
import { formatCount } from '../../lib/format';
import { WELLNESS_ITEMS, type WellnessAnswers, type WellnessItem } from '../wellness/wellnessItems';

const ORDINARY_ANSWER = 4;
const MAX_NAMED_ANSWER_COUNT = 2;

/** Returns "17 below usual", "3 above usual" or "same as usual". */
export function describeDifference(score: number, baselineScore: number): string {
  const difference = score - Math.round(baselineScore);
  if (difference === 0) return 'same as usual';
  return `${Math.abs(difference)} ${difference > 0 ? 'above' : 'below'} usual`;
}

function describeAnswer(item: WellnessItem, value: number): string {
  const words = item.answers[value - 1]?.toLowerCase() ?? '';
  // "Low" and "Very low" do not name their item.
  return item.key === 'mood' && value <= 2 ? `${words} mood` : words;
}

/**
 * Returns the words of up to two answers that are worse than an ordinary day: those of 1 first,
 * then those furthest below `baseline`.
 */
export function describeWorstAnswers(
  answers: WellnessAnswers,
  baseline: Schemas['Baseline'] | null = null,
): string[] {
  const getSeverity = ({ key }: WellnessItem): number =>
    answers[key] === 1
      ? Number.MAX_SAFE_INTEGER
      : (baseline?.[key] ?? ORDINARY_ANSWER) - answers[key];

  return WELLNESS_ITEMS.filter(({ key }) => answers[key] < ORDINARY_ANSWER)
    .sort((first, second) => getSeverity(second) - getSeverity(first))
    .slice(0, MAX_NAMED_ANSWER_COUNT)
    .map((item) => describeAnswer(item, answers[item.key]));
}

/** Returns a chart's text alternative. `values` has one element for each day, oldest first. */
export function summarizeValues(name: string, values: readonly (number | null)[]): string {
  const presentValues = values.filter((value) => value !== null);
  const period = `${name}, last ${values.length} days`;
  if (presentValues.length === 0) return `${period}: no entries.`;
  const count = formatCount(presentValues.length, 'entry', 'entries');
  const range = `from ${Math.min(...presentValues)} to ${Math.max(...presentValues)}`;
  return `${period}: ${count}, ${range}. The latest is ${presentValues.at(-1)}.`;
}
