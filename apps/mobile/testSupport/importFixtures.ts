import type { Schemas } from '../src/api/types';

export function buildImportSummary(
  overrides: Partial<Schemas['ImportSummary']> = {},
): Schemas['ImportSummary'] {
  return {
    rowCount: 2,
    addedCount: 2,
    updatedCount: 0,
    existingCount: 0,
    skippedCount: 0,
    newPlayerCount: 2,
    firstDate: null,
    lastDate: null,
    ...overrides,
  };
}

export function buildImportPreview(
  overrides: Partial<Schemas['ImportPreview']> = {},
): Schemas['ImportPreview'] {
  return {
    hasOpenQuestion: false,
    summary: buildImportSummary(),
    sheets: null,
    columns: [
      { index: 0, header: 'Athlete', examples: ['Maya', 'Jonas'], field: 'name' },
      { index: 1, header: 'Plays', examples: ['Winger'], field: null },
    ],
    availableFields: ['name', 'position'],
    missingFields: [],
    dateOrder: null,
    scales: [],
    hasTooManyNames: false,
    players: ['Maya', 'Jonas'].map((name) => ({
      name,
      status: 'new',
      matchedPlayerId: null,
      matchedPlayerName: null,
      rowCount: 1,
    })),
    remainingPlayerCapacity: 15,
    rows: [],
    problems: [],
    problemCount: 0,
    ...overrides,
  };
}
