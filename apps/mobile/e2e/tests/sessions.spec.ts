import { getButton, getText, openApp, openTab } from '../support/app';
import { addJoinedPlayer, addPlayer, createTeam } from '../support/arrange';
import { setServerClock } from '../support/devServer';
import { logLoad, scheduleSession } from '../support/sessions';
import { expect, test } from '../support/test';

test.beforeEach(() => setServerClock('2027-03-01T12:00:00Z'));

test('acceptance check 5: RPE 7 after 90 minutes is 630 AU on the load chart', async ({ page }) => {
  const team = await createTeam();
  const player = await addJoinedPlayer(team, 'Bea Ibáñez');
  await scheduleSession(team, '2027-03-01T09:00:00Z');
  await openApp(page, player);

  await getButton(page, /Pressing/).click();
  await page.getByRole('radio', { name: '7, Very hard' }).click();
  const response = page.waitForResponse(
    (response) => response.request().method() === 'POST' && response.url().endsWith('/rpe'),
  );
  await getButton(page, 'Submit · 630 AU').click();

  expect(await (await response).json()).toMatchObject({ load: 630 });
  await openTab(page, 'History');
  await expect(page.getByLabel('Daily load. Last 7 days: Today 630 AU.')).toBeVisible();
});

test('acceptance check 6: 3,000 AU of 6,000 shows a ratio of 2.0 with an alert', async ({
  page,
}) => {
  const team = await createTeam();
  const { playerId } = await addPlayer(team, 'Tomás Reyes');
  for (const date of ['2027-03-01', '2027-03-21', '2027-03-22', '2027-03-28']) {
    await logLoad(team, playerId, date, 1500);
  }
  await openApp(page, team.coach, { teamId: team.teamId });

  await openTab(page, 'Players');
  await getButton(page, /Tomás Reyes/).click();

  await expect(getText(page, '2.0 acute:chronic')).toBeVisible();
  await expect(getButton(page, /High load.*Load ratio 2.0 · 3,000 AU in 7 days/)).toBeVisible();
});

test('acceptance check 7: the calendar marks days, lists one, and survives a restart', async ({
  page,
}) => {
  const team = await createTeam();
  await scheduleSession(team, '2027-03-03T17:00:00Z', { title: 'Gym on the 3rd' });
  await scheduleSession(team, '2027-03-05T17:00:00Z', { title: 'Match on the 5th' });
  await openApp(page, team.coach, { teamId: team.teamId });
  await openTab(page, 'Sessions');
  await expect(getText(page, 'Gym on the 3rd')).toBeVisible();

  await getButton(page, 'Show calendar').click();
  await page.getByRole('radio', { name: /^Friday,? 5 March/ }).click();

  await expect(page.getByTestId(/^session-dot-/)).toHaveCount(2);
  await expect(page.getByTestId('session-dot-2027-03-03')).toBeInViewport();
  await expect(page.getByTestId('session-dot-2027-03-05')).toBeInViewport();
  await expect(getText(page, 'Match on the 5th')).toBeVisible();
  await expect(getText(page, 'Gym on the 3rd')).toHaveCount(0);

  await page.reload();
  await openTab(page, 'Sessions');
  await expect(getButton(page, 'Show list')).toBeVisible();
  await expect(page.getByTestId('date-strip')).toBeVisible();
});

test('scrolling the date strip selects the same weekday of the next week', async ({ page }) => {
  const team = await createTeam();
  await scheduleSession(team, '2027-03-08T17:00:00Z');
  await openApp(page, team.coach, { teamId: team.teamId });
  await openTab(page, 'Sessions');
  await getButton(page, 'Show calendar').click();
  await expect(page.getByRole('radio', { name: /^Monday,? 1 March/ })).toBeInViewport();

  await page.getByTestId('date-strip').evaluate((strip) => strip.scrollBy(strip.clientWidth, 0));

  await expect(getText(page, /Monday,? 8 March · 1 session/)).toBeVisible();
});

test('a series that is created and edited offline reaches the player', async ({
  page,
  secondPage,
  context,
}) => {
  const team = await createTeam();
  const player = await addJoinedPlayer(team, 'Bea Ibáñez');
  await openApp(page, team.coach, { teamId: team.teamId });
  await openTab(page, 'Sessions');
  await getButton(page, 'Add a session').click();
  await context.setOffline(true);
  await page.getByLabel('Title').fill('Passing');
  await page.getByLabel('Repeat weekly').first().click();
  await getButton(page, 'Save session').click();

  await getButton(page, /Passing.*Pending sync/)
    .nth(1)
    .click();
  await getButton(page, 'Session options').click();
  await getButton(page, 'Edit session').click();
  await page.getByLabel('Title').fill('Finishing');
  await getButton(page, 'Save changes').click();
  await getButton(page, 'Only this session').click();
  await expect(page.getByRole('heading', { name: 'Finishing' })).toBeVisible();
  await context.setOffline(false);
  await expect(getText(page, 'Pending sync')).toHaveCount(0);

  await openApp(secondPage, player);
  await expect(getButton(secondPage, /Finishing.*8 Mar/)).toBeVisible();
  await expect(getButton(secondPage, /Passing/)).toHaveCount(2);
});

test('staff enter RPE and absence for the whole team', async ({ page }) => {
  const team = await createTeam();
  await Promise.all(['Amir', 'Bea', 'Chloé'].map((name) => addPlayer(team, name)));
  await scheduleSession(team, '2027-03-01T09:00:00Z');
  await openApp(page, team.coach, { teamId: team.teamId });
  await openTab(page, 'Sessions');
  await page.getByRole('radio', { name: 'Past' }).click();
  await getButton(page, /Pressing/).click();

  await getButton(page, 'Enter RPE and absence').click();
  await page.getByLabel('RPE of Amir').fill('8');
  await page.getByLabel('RPE of Bea').fill('6');
  await page.getByLabel('Minutes of Bea').fill('20');
  await page.getByRole('checkbox', { name: 'Chloé was absent' }).click();
  const response = page.waitForResponse(/rpe\/batch$/);
  await getButton(page, 'Save 3 players').click();
  await response;

  await expect(getText(page, '420 AU')).toBeVisible();
  await page.goto('/');
  await expect(getText(page, '2/2 · 100%')).toBeVisible();
});
