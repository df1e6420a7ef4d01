import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, server, type Route } from '../../../testSupport/fakeServer';
import { advanceTime, openTab, pressButton } from '../../../testSupport/interactions';
import { buildLoadTrend } from '../../../testSupport/loadFixtures';
import { buildSubscription } from '../../../testSupport/planFixtures';
import { renderApp } from '../../../testSupport/renderApp';
import {
  buildFigures,
  buildReportPeriod,
  buildReportRow,
  buildReportSeries,
  buildTeamReport,
} from '../../../testSupport/reportFixtures';

const EXPORT_ROUTE = 'GET /reports/export.xlsx';

async function openReports(report = buildTeamReport()) {
  server.on('GET /teams/{id}/report', report);
  server.on('GET /me/subscription', buildSubscription('free'));
  const services = await renderApp();
  await openTab('Reports');
  await screen.findByText(/2027$/);
  return services;
}

function getLastQuery(route: Route) {
  return Object.fromEntries(server.getRequests(route).at(-1)?.url.searchParams ?? []);
}

function listTableNames() {
  return screen
    .getAllByLabelText(/, Score /)
    .map(({ props }) => String(props.accessibilityLabel ?? props['aria-label']).split(',')[0]);
}

describe('the report', () => {
  test('completion rounds down', async () => {
    await openReports();

    expect(screen.getByRole('progressbar', { name: 'Wellness' })).toHaveTextContent(
      /199\/200 · 99%/,
    );
  });

  test('completion is a dash when nothing is expected', async () => {
    await openReports();

    expect(screen.getByRole('progressbar', { name: 'RPE' })).toHaveTextContent('RPE–');
  });

  test('the arrow steps back one period', async () => {
    await openReports();
    await pressButton('Earlier period');
    expect(getLastQuery('GET /teams/{id}/report')).toEqual({ range: 'week', offset: '1' });
  });

  test('a new range starts at its current period', async () => {
    await openReports();
    await pressButton('Earlier period');

    fireEvent.press(screen.getByRole('radio', { name: 'Season' }));
    await advanceTime(0);

    expect(getLastQuery('GET /teams/{id}/report')).toEqual({ range: 'season', offset: '0' });
  });

  test('a tag filters the report', async () => {
    const items = [{ id: 'tag-1', label: 'Keepers', color: '#3CC8F0' }];
    server.on('GET /teams/{id}/tags', { items, nextCursor: null });
    await openReports();

    fireEvent.press(await screen.findByRole('radio', { name: 'Keepers' }));
    await advanceTime(0);

    expect(getLastQuery('GET /teams/{id}/report').tagId).toBe('tag-1');
  });

  test('selecting an item charts it', async () => {
    await openReports();

    fireEvent.press(screen.getByRole('checkbox', { name: 'Chart Sleep, mean 3.5 of 5' }));

    expect(screen.getByRole('img', { name: /^Sleep by day: lowest 3.5/ })).toBeOnTheScreen();
  });

  test('a team without players is told to add some', async () => {
    await openReports(buildTeamReport({ players: [] }));

    expect(screen.getByRole('button', { name: 'Add players' })).toBeOnTheScreen();
  });

  test("stepping back past the plan's history opens the Paywall", async () => {
    await openReports(
      buildTeamReport({ period: buildReportPeriod({ historyStart: '2027-03-05' }) }),
    );

    await pressButton('Earlier period');

    expect(await screen.findByText('Report history limit reached')).toBeOnTheScreen();
  });

  test('a period that the plan shortens has a notice', async () => {
    const period = buildReportPeriod({ historyStart: '2027-03-05', isTruncated: true });

    await openReports(buildTeamReport({ period }));

    expect(screen.getByText(/^The Free plan shows reports from/)).toBeOnTheScreen();
  });
});

describe('the player table', () => {
  test('a column sorts both ways, with missing values last', async () => {
    const scores = { Amir: null, Bea: 90, Finn: 45 };
    const players = Object.entries(scores).map(([name, score]) =>
      buildReportRow({ id: name, name, figures: buildFigures(score) }),
    );
    await openReports(buildTeamReport({ players }));

    await pressButton('Sort by Score');
    expect(listTableNames()).toEqual(['Finn', 'Bea', 'Amir']);
    await pressButton('Sorted by Score, lowest first');
    expect(listTableNames()).toEqual(['Bea', 'Finn', 'Amir']);
  });

  test('a ratio comes with its status and its missing forms', async () => {
    const loadMetrics = buildLoadTrend({ ratio: 1.501, status: 'high' }).metrics;

    await openReports(
      buildTeamReport({ players: [buildReportRow({ loadMetrics, missingFormCount: 2 })] }),
    );

    expect(screen.getByRole('button', { name: /^Maya Okafor, Score/ })).toHaveTextContent(
      /Ratio: 2 RPE forms missing.*High load.*1\.501/,
    );
  });

  test("a row opens the player's report for the same period, against the team", async () => {
    server.on('GET /players/{id}/report', {
      period: buildReportPeriod(),
      player: buildReportRow(),
      series: buildReportSeries({ current: buildFigures(55) }),
      team: buildReportSeries(),
    });
    await openReports();
    await pressButton('Earlier period');

    await pressButton(/^Maya Okafor, Score/);

    expect(await screen.findByLabelText('Wellness: 55, team 72')).toBeOnTheScreen();
    expect(getLastQuery('GET /players/{id}/report')).toEqual({ range: 'week', offset: '1' });
  });
});

describe('the export', () => {
  beforeEach(() => server.on(EXPORT_ROUTE, () => new Response(Uint8Array.from([80, 75]))));

  async function startExport() {
    const services = await openReports();
    await pressButton('Export Excel');
    await pressButton('Export and share');
    return services.fileSharing;
  }

  test('the workbook goes to the share sheet', async () => {
    const { shareFile } = await startExport();

    await waitFor(() =>
      expect(shareFile).toHaveBeenCalledWith({
        name: 'U18 2027-03-05 to 2027-03-11.xlsx',
        mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
        bytes: Uint8Array.from([80, 75]),
      }),
    );
  });

  test('comments are left out by default', async () => {
    await startExport();

    expect(getLastQuery(EXPORT_ROUTE).includeComments).toBe('false');
  });

  test('the switch includes comments', async () => {
    await openReports();
    await pressButton('Export Excel');

    fireEvent(screen.getByLabelText('Include comments'), 'valueChange', true);
    await pressButton('Export and share');

    expect(getLastQuery(EXPORT_ROUTE).includeComments).toBe('true');
  });

  test('progress shows while the server builds the workbook', async () => {
    server.on(EXPORT_ROUTE, () => new Promise(() => {}));

    await startExport();

    expect(
      await screen.findByRole('progressbar', { name: 'Building the workbook' }),
    ).toBeOnTheScreen();
  });

  test('a download that breaks off shares nothing and offers a retry', async () => {
    server.on(EXPORT_ROUTE, () => new Response('PK', { headers: { 'Content-Length': '100' } }));

    const { shareFile } = await startExport();

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(shareFile).not.toHaveBeenCalled();
  });

  test('on Free it opens the Paywall', async () => {
    await openReports(buildTeamReport({ allowsExport: false }));

    await pressButton('Export Excel');

    expect(await screen.findByText('Excel export needs Pro')).toBeOnTheScreen();
  });

  test("the server's refusal replaces the sheet with the Paywall", async () => {
    server.on(
      EXPORT_ROUTE,
      createErrorResponse(402, 'planLimitReached', { details: { limit: 'export' } }),
    );

    await startExport();

    expect(await screen.findByText('Excel export needs Pro')).toBeOnTheScreen();
    expect(screen.queryByText('Include comments', { includeHiddenElements: true })).toBeNull();
  });

  test('signing out deletes the shared files', async () => {
    const { fileSharing } = await openReports();
    server.on('GET /teams/{id}/report', createErrorResponse(401, 'unauthenticated'));

    await pressButton('Earlier period');

    await waitFor(() => expect(fileSharing.deleteSharedFiles).toHaveBeenCalled());
  });
});
