import { fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse, server } from '../../../testSupport/fakeServer';
import { TODAY } from '../../../testSupport/fixtures';
import { buildImportPreview, buildImportSummary } from '../../../testSupport/importFixtures';
import { advanceTime, fillField, pressButton } from '../../../testSupport/interactions';
import { navigateTo, renderApp } from '../../../testSupport/renderApp';
import { buildRosterPlayer } from '../../../testSupport/staffFixtures';
import type { Schemas } from '../../api/types';
import { pickDocument, type PickedDocument } from '../../platform/documentPicker';

jest.mock('../../platform/documentPicker', () => ({ pickDocument: jest.fn() }));

const PREVIEW_ROUTE = 'POST /teams/{id}/imports/preview';
const IMPORT_ROUTE = 'POST /teams/{id}/imports';

async function openImport(document: PickedDocument | null = null) {
  jest.mocked(pickDocument).mockResolvedValue(document);
  await renderApp();
  navigateTo('Import');
}

async function pasteList() {
  await openImport();
  await fillField('Or paste a list', 'Maya\nJonas');
  await pressButton('Preview');
}

async function openPreview(overrides: Partial<Schemas['ImportPreview']> = {}) {
  server.on(PREVIEW_ROUTE, buildImportPreview(overrides));
  server.on(IMPORT_ROUTE, buildImportSummary());
  await pasteList();
}

async function chooseOption(name: RegExp) {
  fireEvent.press(await screen.findByRole('radio', { name }));
  await advanceTime(0);
}

function getLastOptions(route: typeof PREVIEW_ROUTE | typeof IMPORT_ROUTE): unknown {
  const { options } = server.getRequestBodies(route).at(-1) as { options: string };
  return JSON.parse(options);
}

test('a preview imports nothing', async () => {
  await openPreview();

  expect(await screen.findByText('Ready to import')).toBeOnTheScreen();
  expect(server.getRequests(IMPORT_ROUTE)).toEqual([]);
});

test('an import ends with its result', async () => {
  await openPreview();

  await pressButton('Import 2 players');

  expect(await screen.findByText('2 players imported')).toBeOnTheScreen();
});

test('a changed column applies to the import', async () => {
  await openPreview();
  await pressButton('Plays: Not used');
  await chooseOption(/Position/);

  await pressButton('Import 2 players');

  expect(getLastOptions(IMPORT_ROUTE)).toEqual({ columns: [{ index: 1, field: 'position' }] });
});

test('an open question disables the import', async () => {
  await openPreview({ hasOpenQuestion: true, missingFields: ['name'] });

  expect(await screen.findByRole('button', { name: 'Answer above to continue' })).toBeDisabled();
});

test('the chosen date order goes to the server', async () => {
  const readings: Schemas['DateReading'][] = [
    { order: 'dayFirst', date: '2027-02-01' },
    { order: 'monthFirst', date: '2027-01-02' },
  ];
  await openPreview({
    hasOpenQuestion: true,
    dateOrder: { order: null, example: '01/02/2027', readings },
  });

  await chooseOption(/Month first/);

  expect(getLastOptions(PREVIEW_ROUTE)).toEqual({ dateOrder: 'monthFirst' });
});

test('a reversed scale goes to the server', async () => {
  const scale = { range: 'oneToFive', isReversed: false } as const;
  await openPreview({ scales: [{ field: 'pain', scale, isLikelyReversed: true }] });
  await pressButton(/Looks the other way round/);

  await chooseOption(/1 to 5, 1 is best/);

  expect(getLastOptions(PREVIEW_ROUTE)).toEqual({
    scales: [{ field: 'pain', scale: { range: 'oneToFive', isReversed: true } }],
  });
});

test('a scale that looks reversed is pointed out beside the summary', async () => {
  const scale = { range: 'oneToFive', isReversed: false } as const;

  await openPreview({ scales: [{ field: 'pain', scale, isLikelyReversed: true }] });

  expect(await screen.findByText('Check the scale for pain')).toBeOnTheScreen();
});

test('a name can be matched to a player of the team', async () => {
  const players = [buildRosterPlayer({ id: 'maya', name: 'Maya Okafor' })];
  server.on('GET /teams/{id}/roster', { date: TODAY, players, tags: [] });
  await openPreview();
  await pressButton('Maya: New');

  await chooseOption(/Maya Okafor/);

  expect(getLastOptions(PREVIEW_ROUTE)).toEqual({
    players: [{ name: 'Maya', target: { type: 'existing', id: 'maya' } }],
  });
});

test('a problem names its row, column and value', async () => {
  const problem = { rowNumber: 7, columnIndex: 2, value: '11', isRowSkipped: true };
  await openPreview({
    problems: [{ ...problem, field: 'rpe', code: 'outOfRange' }],
    problemCount: 1,
  });

  expect(await screen.findByText('Row 7, column C')).toBeOnTheScreen();
  expect(screen.getByText('RPE “11” is outside 0 to 10.')).toBeOnTheScreen();
});

test('leaving rows out needs a confirmation', async () => {
  await openPreview({ summary: buildImportSummary({ skippedCount: 3 }) });

  await pressButton('Import 2 players');

  expect(await screen.findByText('Leave out 3 rows?')).toBeOnTheScreen();
  expect(server.getRequests(IMPORT_ROUTE)).toEqual([]);
});

test('the player limit shows before the import', async () => {
  await openPreview({ remainingPlayerCapacity: 1 });

  expect(await screen.findByText("The team's plan has room for 1 more player")).toBeOnTheScreen();
});

test('a failed import keeps the preview', async () => {
  await openPreview();
  server.on(IMPORT_ROUTE, createErrorResponse(503, 'unavailable'));

  await pressButton('Import 2 players');

  expect(await screen.findByText(/Squadwell is unavailable/)).toBeOnTheScreen();
  expect(screen.getByText('Ready to import')).toBeOnTheScreen();
});

test('a refused file names the limit', async () => {
  server.on(PREVIEW_ROUTE, createErrorResponse(422, 'tooManyRows'));

  await pasteList();

  expect(await screen.findByText(/more than 200,000 rows/)).toBeOnTheScreen();
});

test('a preview that failed to load can be retried', async () => {
  await pasteList();
  await screen.findByText("Couldn't preview this");
  server.on(PREVIEW_ROUTE, buildImportPreview());

  await pressButton('Try again');

  expect(await screen.findByText('Ready to import')).toBeOnTheScreen();
});

test('pasted text is still there after leaving the preview', async () => {
  await openPreview();

  await pressButton('Change');

  expect(await screen.findByDisplayValue('Maya\nJonas')).toBeOnTheScreen();
});

test('a file over 10 MB is refused without an upload', async () => {
  const content = new Blob([new Uint8Array(10 * 1024 * 1024 + 1)]);
  await openImport({ name: 'all.csv', content, discard: jest.fn() });

  await pressButton(/Choose a file/);

  expect(await screen.findByText(/all.csv is over the 10 MB limit/)).toBeOnTheScreen();
  expect(server.getRequests(PREVIEW_ROUTE)).toEqual([]);
});

test("the picker's copy is deleted after the import", async () => {
  const discard = jest.fn();
  server.on(PREVIEW_ROUTE, buildImportPreview());
  server.on(IMPORT_ROUTE, buildImportSummary());
  await openImport({ name: 'roster.csv', content: new Blob(['Maya']), discard });
  await pressButton(/Choose a file/);

  await pressButton('Import 2 players');

  await screen.findByText('2 players imported');
  expect(discard).toHaveBeenCalledTimes(1);
});
