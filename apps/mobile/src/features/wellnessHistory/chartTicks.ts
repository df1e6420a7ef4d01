const SCORE_TICKS = [0, 20, 40, 60, 80, 100];

export const ITEM_TICKS = [1, 2, 3, 4, 5];

/** Starts at the last tick below every one of `scores`, so that the line fills the chart. */
export function listScoreTicks(scores: readonly (number | null)[]): number[] {
  const lowestScore = Math.min(...scores.filter((score) => score !== null));
  const firstIndex = SCORE_TICKS.findLastIndex((tick) => tick < lowestScore);
  return SCORE_TICKS.slice(Math.max(firstIndex, 0));
}
