import type { Page } from '@playwright/test';

import { getButton, getText, openApp, openDemoApp, openTab } from '../support/app';
import { addPlayer, createTeam } from '../support/arrange';
import { setServerClock } from '../support/devServer';
import { API_URL } from '../support/environment';
import { captureScreen, demoTest, expect, test } from '../support/screenshots';

async function captureSection(page: Page, heading: RegExp, name: string): Promise<void> {
  await captureScreen(
    page,
    name,
    page.getByRole('heading', { name: heading }).filter({ visible: true }),
  );
}

async function openDemoReports(page: Page): Promise<void> {
  await openDemoApp(page, 'coach@squadwell.test');
  await openTab(page, 'Reports');
  await expect(getButton(page, 'Export Excel')).toBeVisible();
}

demoTest("the week's report and a player's", async ({ page }) => {
  await openDemoReports(page);
  await captureScreen(page, 'reports-week');
  await captureSection(page, /^Wellness by day/, 'reports-wellness');
  await captureSection(page, /^Against their own usual/, 'reports-grid');
  await captureSection(page, /^Load by day/, 'reports-load');
  await getButton(page, 'Sort by Ratio').click();
  await captureSection(page, /^Players · /, 'reports-table');

  await getButton(page, /^Tomás Reyes, Score/).click();
  await expect(getText(page, 'Against the team mean')).toBeVisible();
  await captureScreen(page, 'player-report');
  await captureSection(page, /^Wellness by day/, 'player-report-wellness');
  await captureSection(page, /^RPE by day/, 'player-report-load');
});

demoTest('longer ranges and the export', async ({ page }) => {
  await openDemoReports(page);
  await page.getByRole('radio', { name: '4 weeks' }).click();
  await captureSection(page, /^Against their own usual/, 'reports-four-weeks-grid');
  await page.getByRole('radio', { name: 'Season' }).click();
  await captureSection(page, /^Wellness by week/, 'reports-season-wellness');
  await captureSection(page, /^Load by week/, 'reports-season-load');

  await getButton(page, 'Export Excel').click();
  await captureScreen(page, 'export');
  await page.route(`${API_URL}/reports/export.xlsx?*`, (route) => route.abort());
  await getButton(page, 'Export and share').click();
  await expect(getText(page, 'Nothing was exported')).toBeVisible();
  await captureScreen(page, 'export-failed');
});

test('reports without entries, on Free', async ({ page }) => {
  await setServerClock('2027-03-11T08:30:00Z');
  const team = await createTeam();
  await openApp(page, team.coach, { teamId: team.teamId });
  await openTab(page, 'Reports');
  await expect(getText(page, 'Nothing to report yet')).toBeVisible();
  await captureScreen(page, 'reports-empty');

  await addPlayer(team, 'Maximiliana Featherstonehaugh-Cholmondeley de la Cruz');
  await page.getByRole('radio', { name: 'Season' }).click();
  await expect(getButton(page, 'See plans')).toBeVisible();
  await captureScreen(page, 'reports-free-season');
  await captureSection(page, /^Players · /, 'reports-no-entries');
});
