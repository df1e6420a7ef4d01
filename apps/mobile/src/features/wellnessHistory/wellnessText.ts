import type { Schemas } from '../../api/types';
import { formatCount } from '../../lib/format';
import { type BodyRegion, describeRegions } from '../bodyMap/bodyRegions';
import { WELLNESS_ITEMS, type WellnessAnswers, type WellnessItem } from '../wellness/wellnessItems';

const ORDINARY_ANSWER = 4;
const MAX_NAMED_ANSWER_COUNT = 2;
const MAX_NAMED_REGION_COUNT = 2;
const MIN_NOTABLE_DROP = 0.5;

/** Returns "17 below usual", "3 above usual" or "same as usual". */
export function describeDifference(score: number, baselineScore: number): string {
  const difference = score - Math.round(baselineScore);
  if (difference === 0) return 'same as usual';
  return `${Math.abs(difference)} ${difference > 0 ? 'above' : 'below'} usual`;
}

/** Returns the items that are at least half a point below `baseline`, the largest drop first. */
export function listDroppedItems(
  answers: WellnessAnswers,
  baseline: Schemas['Baseline'],
): WellnessItem[] {
  const getDrop = ({ key }: WellnessItem): number => baseline[key] - answers[key];
  return WELLNESS_ITEMS.filter((item) => getDrop(item) >= MIN_NOTABLE_DROP).sort(
    (first, second) => getDrop(second) - getDrop(first),
  );
}

/**
 * Returns the items that are worse than an ordinary day or have dropped below `baseline`: those of
 * 1 first, then those furthest below `baseline`.
 */
function listWorstItems(
  answers: WellnessAnswers,
  baseline: Schemas['Baseline'] | null,
): WellnessItem[] {
  const droppedItems = baseline ? listDroppedItems(answers, baseline) : [];
  const getSeverity = ({ key }: WellnessItem): number =>
    answers[key] === 1
      ? Number.MAX_SAFE_INTEGER
      : (baseline?.[key] ?? ORDINARY_ANSWER) - answers[key];

  return WELLNESS_ITEMS.filter(
    (item) => answers[item.key] < ORDINARY_ANSWER || droppedItems.includes(item),
  ).sort((first, second) => getSeverity(second) - getSeverity(first));
}

function describeAnswer(item: WellnessItem, value: number): string {
  // The words of an ordinary answer, such as "slept well", would not read as a drop.
  if (value >= ORDINARY_ANSWER) return `${item.label.toLowerCase()} down to ${value}`;
  const words = item.answers[value - 1]?.toLowerCase() ?? '';
  // "Low" and "Very low" do not name their item.
  return item.key === 'mood' && value <= 2 ? `${words} mood` : words;
}

/**
 * Returns the words of up to `maxCount` of the worst answers. Pain with `painRegions` is always
 * named, and ends the list: "pain 1, left knee". A worse answer, or another answer of 1, precedes it.
 */
export function describeWorstAnswers(
  answers: WellnessAnswers,
  painRegions: readonly BodyRegion[],
  baseline: Schemas['Baseline'] | null = null,
  maxCount = MAX_NAMED_ANSWER_COUNT,
): string[] {
  const items = listWorstItems(answers, baseline);
  const describeItem = (item: WellnessItem): string => describeAnswer(item, answers[item.key]);
  if (painRegions.length === 0) return items.slice(0, maxCount).map(describeItem);

  const worstOtherItems = items
    .filter(({ key }, index) => key !== 'pain' && (index === 0 || answers[key] === 1))
    .slice(0, 1);
  const regionText = describeRegions(painRegions, MAX_NAMED_REGION_COUNT);
  return [...worstOtherItems.map(describeItem), `pain ${answers.pain}, ${regionText}`];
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
