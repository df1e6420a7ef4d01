import type { Schemas } from '../../api/types';
import { formatCount, formatDate } from '../../lib/format';
import type { IconName } from '../../ui';

type ImportKind = Schemas['ImportKind'];

interface KindText {
  label: string;
  icon: IconName;
  title: string;
  description: string;
  /** The singular and plural of what one row becomes. */
  nouns: [string, string];
  exampleRows: string[][];
}

export const KIND_TEXT: Record<ImportKind, KindText> = {
  roster: {
    label: 'Players',
    icon: 'people-outline',
    title: 'Your whole roster at once',
    description: 'Names are enough. Position, email and tags are optional.',
    nouns: ['player', 'players'],
    exampleRows: [
      ['Name', 'Position', 'Tags'],
      ['Maya Okafor', 'Winger', 'Rehab'],
    ],
  },
  wellness: {
    label: 'Wellness',
    icon: 'sunny-outline',
    title: "Know each player's usual",
    description: 'One row per player and day: sleep, pain, fatigue, stress and mood.',
    nouns: ['wellness entry', 'wellness entries'],
    exampleRows: [
      ['Date', 'Player', 'Sleep', 'Pain…'],
      ['4 Jan 27', 'Maya', '4', '5'],
    ],
  },
  rpe: {
    label: 'RPE',
    icon: 'barbell-outline',
    title: 'Load ratios from day one',
    description: 'One row per player and session. Three weeks give a first ratio.',
    nouns: ['RPE entry', 'RPE entries'],
    exampleRows: [
      ['Date', 'Player', 'RPE', 'Minutes'],
      ['4 Jan 27', 'Maya', '7', '90'],
    ],
  },
};

export const FIELD_LABELS: Record<Schemas['ImportField'], string> = {
  name: 'Player name',
  firstName: 'First name',
  lastName: 'Last name',
  position: 'Position',
  email: 'Email',
  tags: 'Tags',
  date: 'Date',
  sleep: 'Sleep',
  pain: 'Pain',
  fatigue: 'Fatigue',
  stress: 'Stress',
  mood: 'Mood',
  comment: 'Comment',
  rpe: 'RPE',
  minutes: 'Minutes',
};

/** Returns "18 players" or "1 RPE entry". */
export function formatRowCount(kind: ImportKind, count: number): string {
  return formatCount(count, ...KIND_TEXT[kind].nouns);
}

/** Returns the letters that a spreadsheet shows for the zero-based `index`: A, Z, AA. */
export function formatColumnLetters(index: number): string {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (index % 26));
  return index < 26 ? letter : formatColumnLetters(Math.floor(index / 26) - 1) + letter;
}

export function getColumnTitle({ header, index }: Schemas['ImportColumn']): string {
  return header ?? `Column ${formatColumnLetters(index)}`;
}

export function formatDateRange({ firstDate, lastDate }: Schemas['ImportSummary']): string | null {
  if (firstDate === null || lastDate === null) return null;
  const dates = firstDate === lastDate ? [firstDate] : [firstDate, lastDate];
  return dates.map((date) => formatDate(date, 'full')).join(' to ');
}
