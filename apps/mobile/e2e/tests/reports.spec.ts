import { readFile } from 'node:fs/promises';
import { inflateRawSync } from 'node:zlib';

import { getButton, getText, openApp, openTab } from '../support/app';
import { addJoinedPlayer, createTeam, putWellness, type TestTeam } from '../support/arrange';
import { setPlan, setServerClock } from '../support/devServer';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/test';

/** Returns one deflated entry of a ZIP file as text. */
function readZipEntry(zip: Buffer, entryName: string): string {
  const nameIndex = zip.indexOf(entryName);
  const extraFieldLength = zip.readUInt16LE(nameIndex - 2);
  return inflateRawSync(zip.subarray(nameIndex + entryName.length + extraFieldLength)).toString();
}

/** Maya scores 75 on each of the `dayCount` days that end on 28 March 2027. */
async function createProTeamWithEntries(dayCount: number): Promise<TestTeam> {
  const dates = Array.from(
    { length: dayCount },
    (_, index) => `2027-03-${String(29 - dayCount + index).padStart(2, '0')}`,
  );
  await setServerClock(`${dates[0]}T12:00:00Z`);
  const team = await createTeam();
  await setPlan(team.coach.email, 'pro');
  const player = await addJoinedPlayer(team, 'Maya Okafor');
  for (const date of dates) {
    await setServerClock(`${date}T12:00:00Z`);
    await putWellness(player, date, [4, 4, 4, 4, 4]);
  }
  return team;
}

test('acceptance check 10: Pro exports 4 weeks as a workbook with three sheets', async ({
  page,
}) => {
  const { coach, teamId } = await createProTeamWithEntries(28);
  await openApp(page, coach, { teamId });
  await openTab(page, 'Reports');
  await page.getByRole('radio', { name: '4 weeks' }).click();
  await getButton(page, 'Export Excel').click();

  // The browser's stand-in for the share sheet downloads the file.
  const downloadEvent = page.waitForEvent('download');
  await getButton(page, 'Export and share').click();
  const download = await downloadEvent;

  expect(download.suggestedFilename()).toBe('U18 2027-03-01 to 2027-03-28.xlsx');
  const workbook = await readFile(await download.path());
  const sheetNames = readZipEntry(workbook, 'xl/workbook.xml').match(/(?<=<sheet name=")\w+/g);
  expect(sheetNames).toEqual(['Wellness', 'RPE', 'Summary']);
  expect(readZipEntry(workbook, 'xl/worksheets/sheet1.xml').match(/<row /g)).toHaveLength(29);
});

test('a failed download shares nothing until it is retried', async ({ page }) => {
  const { coach, teamId } = await createProTeamWithEntries(1);
  const fileNames: string[] = [];
  page.on('download', (download) => fileNames.push(download.suggestedFilename()));
  await page.route(`${API_URL}/reports/export.xlsx?*`, (route) => route.abort(), { times: 1 });
  await openApp(page, coach, { teamId });
  await openTab(page, 'Reports');
  await getButton(page, 'Export Excel').click();
  await getButton(page, 'Export and share').click();
  await expect(getText(page, 'Nothing was exported')).toBeVisible();
  expect(fileNames).toEqual([]);

  await getButton(page, 'Try again').click();

  await expect.poll(() => fileNames).toEqual(['U18 2027-03-22 to 2027-03-28.xlsx']);
});

test('touching a chart shows the value of that day', async ({ page }) => {
  const { coach, teamId } = await createProTeamWithEntries(7);
  await openApp(page, coach, { teamId });
  await openTab(page, 'Reports');

  await page.getByRole('img', { name: /^Wellness by day/ }).click();

  await expect(getText(page, 'Wellness: 75')).toBeVisible();
});

test("touching the grid compares that day with the player's usual", async ({ page }) => {
  const { coach, teamId } = await createProTeamWithEntries(14);
  await openApp(page, coach, { teamId });
  await openTab(page, 'Reports');

  await page.getByRole('img', { name: /^Maya Okafor/ }).click();

  await expect(getText(page, '75 · same as usual')).toBeVisible();
});
