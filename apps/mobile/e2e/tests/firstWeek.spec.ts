import type { Page } from '@playwright/test';

import { answerWellnessItems, getButton, getText, openTab, signInByEmail } from '../support/app';
import { createEmail, type WellnessValues } from '../support/arrange';
import { listEmails, setServerClock } from '../support/devServer';
import { startSecondServer } from '../support/secondServer';
import { expect, test } from '../support/test';

test.use({
  apiUrl: async ({}, provide) => {
    const server = await startSecondServer('empty');
    await provide(server.url);
    await server.stop();
  },
});

async function joinTeam(page: Page, inviteCode: string, email: string): Promise<void> {
  await page.goto('/');
  await getButton(page, 'I have an invite code').click();
  await page.getByLabel('Invite code').fill(inviteCode);
  await getButton(page, 'Continue').click();
  await signInByEmail(page, email);
  await getButton(page, 'Join team').click();
}

async function submitWellness(page: Page, values: WellnessValues): Promise<void> {
  await page.goto('/');
  await getButton(page, 'Submit wellness').click();
  await answerWellnessItems(page, values);
  await getButton(page, /^Submit$/).click();
  await expect(getText(page, 'Submitted')).toBeVisible();
}

test('a new coach, a player and a physio get through their first week on an empty database', async ({
  page: coachPage,
  secondPage: playerPage,
  thirdPage: physioPage,
  apiUrl,
}) => {
  test.slow();
  await setServerClock('2027-03-08T07:00:00Z', apiUrl);

  const inviteCode = await test.step('Monday: the dashboard leads the coach', async () => {
    await coachPage.goto('/');
    await getButton(coachPage, 'I coach').click();
    await signInByEmail(coachPage, createEmail());
    await getButton(coachPage, 'New team').click();
    await coachPage.getByLabel('Team name').fill('U18');
    await getButton(coachPage, 'Create team').click();

    await getButton(coachPage, 'Add players').click();
    await coachPage.getByLabel('Name', { exact: true }).fill('Maya Okafor');
    await getButton(coachPage, 'Add and get invite code').click();
    const code = await coachPage.getByTestId('invite-code').innerText();
    await getButton(coachPage, /^Done$/).click();

    await getButton(coachPage, 'Share invite codes').click();
    await expect(getButton(coachPage, 'Share all invites')).toBeEnabled();
    await coachPage.goBack();

    await getButton(coachPage, 'Schedule a session').click();
    await coachPage.getByLabel('Title').fill('Pressing');
    await getButton(coachPage, 'Save session').click();
    await expect(getButton(coachPage, 'Schedule a session, done')).toBeVisible();
    return code.replace(/\s/g, '');
  });

  await test.step('Monday: the player joins, and the coach sees the first entry', async () => {
    await joinTeam(playerPage, inviteCode, createEmail());
    await expect(getButton(playerPage, /Pressing/)).toBeVisible();
    await setServerClock('2027-03-08T07:30:00Z', apiUrl);
    await submitWellness(playerPage, [4, 5, 4, 4, 4]);

    await expect(coachPage.getByLabel('team avg: 80 out of 100')).toBeVisible();
    await expect(getText(coachPage, 'Getting started')).toHaveCount(0);
  });

  await test.step("Tuesday: the player rates Monday's session", async () => {
    await setServerClock('2027-03-09T07:30:00Z', apiUrl);
    await submitWellness(playerPage, [4, 4, 3, 4, 4]);
    await getButton(playerPage, /Pressing/).click();
    await playerPage.getByRole('radio', { name: '7, Very hard' }).click();
    await getButton(playerPage, 'Submit · 630 AU').click();
    await expect(getText(playerPage, /630/).first()).toBeVisible();
  });

  await test.step('Tuesday: the coach invites a physio', async () => {
    const email = createEmail();
    await openTab(coachPage, 'Settings');
    await getButton(coachPage, /^Staff/).click();
    await getButton(coachPage, 'Invite staff').click();
    await coachPage.getByLabel('Their email address').fill(email);
    await getButton(coachPage, 'Send invite').click();
    await expect(getText(coachPage, `Emailed to ${email}`)).toBeVisible();
    const [invitation] = await listEmails(email, apiUrl);

    await joinTeam(physioPage, invitation?.text.match(/http\S+\/(\w+)/)?.[1] ?? '', email);
    await expect(getText(physioPage, 'No open alerts')).toBeVisible();
  });

  await test.step('Thursday: the physio acts on pain', async () => {
    await setServerClock('2027-03-11T07:30:00Z', apiUrl);
    await submitWellness(playerPage, [3, 1, 3, 4, 3]);
    await getButton(physioPage, /Maya Okafor.*Low wellness/).click();
    await getButton(physioPage, 'Add note').click();
    await physioPage.getByLabel('What did you do?').fill('Iced the knee');
    await getButton(physioPage, 'Save note').click();

    await coachPage.goto('/');
    await expect(getText(coachPage, /Iced the knee/)).toBeVisible();
  });

  await test.step('Friday: a good entry resolves the alert', async () => {
    await setServerClock('2027-03-12T07:30:00Z', apiUrl);
    await submitWellness(playerPage, [4, 4, 4, 4, 4]);
    await expect(getText(coachPage, 'No open alerts')).toBeVisible();
  });

  await test.step("Sunday: the coach reads the week's report", async () => {
    await setServerClock('2027-03-14T18:00:00Z', apiUrl);
    await coachPage.goto('/reports');
    await expect(getButton(coachPage, /^Maya Okafor, Score 68.*630/)).toBeVisible();
  });
});
