import type { Page } from '@playwright/test';

import { getButton, getText, openApp } from '../support/app';
import { addPlayer, createTeam } from '../support/arrange';
import { pickImportFile } from '../support/importFile';
import { captureScreen, test } from '../support/screenshots';

const NAMES = [
  'Maya Okafor',
  'bea ibanez',
  'Jonas Lind',
  'Maximiliana Featherstonehaugh-Lindqvist',
];

/** Twelve days of responses, in which soreness counts upwards. */
function buildResponseLines(): string[] {
  const rows = Array.from({ length: 12 }, (_, dayIndex) =>
    NAMES.map((name, nameIndex) => {
      const answer = 3 + ((dayIndex + nameIndex) % 3);
      return `${dayIndex + 1}/03/2025,${name},${answer},${6 - answer},${answer},4,${answer},9`;
    }),
  );
  return [
    'Timestamp,Your name,How did you sleep?,Muscle soreness,Fatigue,Stress,Mood,Shirt number',
    ...rows.flat(),
    '12/03/2025,Kofi Danso,4,2,tired,4,4,5',
    'yesterday,Kofi Danso,4,2,4,4,4,5',
  ];
}

async function openImport(page: Page): Promise<void> {
  const team = await createTeam();
  await addPlayer(team, 'Maya Okafor');
  await addPlayer(team, 'Bea Ibáñez');
  await openApp(page, team.coach, { teamId: team.teamId });
  await getButton(page, 'Import a spreadsheet').click();
  await getText(page, 'Choose a file').waitFor();
}

async function captureSection(page: Page, title: RegExp, name: string): Promise<void> {
  await captureScreen(page, name, getText(page, title));
}

test('import of a pasted roster', async ({ page }) => {
  await openImport(page);
  await captureScreen(page, 'import-start');

  const list = Array.from({ length: 14 }, (_, index) => `Trialist ${index + 1}, Winger`);
  await page.getByLabel('Or paste a list').fill(list.join('\n'));
  await captureScreen(page, 'import-paste');
  await getButton(page, 'Preview').click();
  await getText(page, 'Ready to import').waitFor();
  await captureScreen(page, 'import-player-limit');
});

test('import of form responses', async ({ page }) => {
  test.slow();
  await openImport(page);
  await pickImportFile(page, 'Wellness', 'Morning form (Responses).csv', buildResponseLines());
  await getText(page, 'Day or month first?').waitFor();
  await captureScreen(page, 'import-date-question');

  await page.getByRole('radio', { name: /Day first/ }).click();
  await getText(page, 'Ready to import').waitFor();
  await captureScreen(page, 'import-preview');
  await captureSection(page, /^Problems/, 'import-problems');
  await captureSection(page, /^Players ·/, 'import-players');
  await captureSection(page, /^Columns/, 'import-columns');
  await captureSection(page, /^How Squadwell reads it/, 'import-rows');

  await getButton(page, /Looks the other way round/).click();
  await getText(page, 'Pain in your file').waitFor();
  await captureScreen(page, 'import-scale');
  await page.getByRole('radio', { name: /1 to 5, 1 is best/ }).click();
  await getText(page, '1 No pain · 5 Severe pain').first().waitFor();

  await getButton(page, 'Import 48 wellness entries').click();
  await getButton(page, 'Import the rest').click();
  await getText(page, '48 wellness entries imported').waitFor();
  await captureScreen(page, 'import-result');
});

test('import of a file that does not fit', async ({ page }) => {
  await openImport(page);
  await pickImportFile(page, 'RPE', 'load.csv', ['Name,Date,Felt,Time', 'Maya,2025-03-01,7,90']);
  await getText(page, 'Which column is which?').waitFor();
  await captureScreen(page, 'import-missing-columns');

  await getButton(page, 'Change').click();
  await pickImportFile(page, 'RPE', 'load.xls', ['\0']);
  await getText(page, "Couldn't preview this").waitFor();
  await captureScreen(page, 'import-unreadable');
});
