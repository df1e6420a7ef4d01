import type { Schemas } from '../../api/types';
import { formatCount, formatNumber } from '../../lib/format';
import { formatRatio } from '../load/loadText';
import { formatNumberOrDash, formatSignedNumber, MISSING_VALUE } from './reportText';

type ReportRow = Schemas['ReportRow'];

export interface PlayerColumn {
  label: string;
  /** The column's share of the table's width. */
  flex: number;
  getValue: (row: ReportRow) => number | null;
  formatValue: (value: number | null) => string;
  /** The first direction, which puts the players to look at on top. */
  isDescendingFirst: boolean;
}

export const PLAYER_COLUMNS = {
  score: {
    label: 'Score',
    flex: 1,
    getValue: (row) => row.figures.wellness?.score ?? null,
    formatValue: formatNumberOrDash,
    isDescendingFirst: false,
  },
  change: {
    label: 'Change',
    flex: 1.2,
    getValue: (row) => row.scoreChange,
    formatValue: formatSignedNumber,
    isDescendingFirst: false,
  },
  load: {
    label: 'Load',
    flex: 1.35,
    getValue: (row) => row.figures.load,
    formatValue: formatNumberOrDash,
    isDescendingFirst: true,
  },
  ratio: {
    label: 'Ratio',
    flex: 1,
    getValue: (row) => row.loadMetrics.ratio,
    formatValue: (ratio) => (ratio === null ? MISSING_VALUE : formatRatio(ratio)),
    isDescendingFirst: true,
  },
  forms: {
    label: 'Forms',
    flex: 1,
    getValue: (row) => row.figures.wellnessCompletion.percent,
    formatValue: (percent) => (percent === null ? MISSING_VALUE : `${formatNumber(percent)}%`),
    isDescendingFirst: false,
  },
  alerts: {
    label: 'Alerts',
    flex: 1,
    getValue: (row) => row.alertCount,
    formatValue: formatNumberOrDash,
    isDescendingFirst: true,
  },
} satisfies Record<string, PlayerColumn>;

export interface PlayerSort {
  column: PlayerColumn;
  isDescending: boolean;
}

/** Without `sort` the rows keep their order, by name. A missing value is last in both directions. */
export function sortRows(
  rows: readonly ReportRow[],
  sort: PlayerSort | null,
): readonly ReportRow[] {
  if (!sort) return rows;
  return [...rows].sort((firstRow, secondRow) => {
    const first = sort.column.getValue(firstRow);
    const second = sort.column.getValue(secondRow);
    if (first === null || second === null) return Number(first === null) - Number(second === null);
    return sort.isDescending ? second - first : first - second;
  });
}

/** Returns "Ratio: provisional, 2 RPE forms missing", or null when nothing weakens the ratio. */
export function describeRatioCaveats({ loadMetrics, missingFormCount }: ReportRow): string | null {
  const caveats = [
    loadMetrics.isProvisional && 'provisional',
    missingFormCount > 0 && `${formatCount(missingFormCount, 'RPE form')} missing`,
  ].filter(Boolean);
  return loadMetrics.ratio !== null && caveats.length > 0 ? `Ratio: ${caveats.join(', ')}` : null;
}
