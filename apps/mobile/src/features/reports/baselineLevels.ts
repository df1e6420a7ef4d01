import type { Schemas } from '../../api/types';
import { applyOpacity, type ColorName, type Colors } from '../../theme';
import { describeDifference } from '../wellnessHistory/wellnessText';

/** The drop that opens an early warning. */
const LARGE_DIFFERENCE = 15;
const NOTABLE_DIFFERENCE = 8;

export interface BaselineLevel {
  label: string;
  getFill: (colors: Colors) => string;
  textColor: ColorName;
}

export const BASELINE_LEVELS = {
  farBelow: {
    label: `${LARGE_DIFFERENCE}+ below`,
    getFill: (colors) => colors.earlyWarning,
    textColor: 'surface',
  },
  below: {
    label: `${NOTABLE_DIFFERENCE}+ below`,
    getFill: (colors) => applyOpacity(colors.earlyWarning, 0.36),
    textColor: 'text',
  },
  usual: { label: 'Usual', getFill: (colors) => colors.border, textColor: 'text' },
  above: {
    label: `${NOTABLE_DIFFERENCE}+ above`,
    getFill: (colors) => applyOpacity(colors.scoreNormal, 0.36),
    textColor: 'text',
  },
  noBaseline: {
    label: 'No usual yet',
    getFill: (colors) => applyOpacity(colors.accent, 0.3),
    textColor: 'text',
  },
  noEntry: { label: 'No form', getFill: (colors) => colors.background, textColor: 'textMuted' },
} satisfies Record<string, BaselineLevel>;

export function getBaselineLevel(row: Schemas['ReportRow'], bucketIndex: number): BaselineLevel {
  const difference = row.baselineDifferences[bucketIndex] ?? null;
  if (row.scores[bucketIndex] === null) return BASELINE_LEVELS.noEntry;
  if (difference === null) return BASELINE_LEVELS.noBaseline;
  if (difference <= -LARGE_DIFFERENCE) return BASELINE_LEVELS.farBelow;
  if (difference <= -NOTABLE_DIFFERENCE) return BASELINE_LEVELS.below;
  return difference >= NOTABLE_DIFFERENCE ? BASELINE_LEVELS.above : BASELINE_LEVELS.usual;
}

/** Puts first the players who spent the most below their own baseline. */
export function sortByDeficit(rows: readonly Schemas['ReportRow'][]): Schemas['ReportRow'][] {
  const sumDeficit = ({ baselineDifferences }: Schemas['ReportRow']): number =>
    baselineDifferences.reduce<number>((sum, difference) => sum + Math.min(difference ?? 0, 0), 0);
  return [...rows].sort((first, second) => sumDeficit(first) - sumDeficit(second));
}

/** Returns "45 · 30 below usual", "80" or "no form". */
export function describeCell(row: Schemas['ReportRow'], bucketIndex: number): string {
  const score = row.scores[bucketIndex] ?? null;
  const difference = row.baselineDifferences[bucketIndex] ?? null;
  if (score === null) return 'no form';
  return difference === null ? String(score) : `${score} · ${describeDifference(difference, 0)}`;
}
