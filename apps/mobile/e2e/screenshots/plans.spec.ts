import { getButton, getText, openApp, openDemoApp } from '../support/app';
import { createTeam } from '../support/arrange';
import { setBillingMode } from '../support/billing';
import { callDevRoute } from '../support/devServer';
import { captureScreen, demoTest, expect, test } from '../support/screenshots';

test('a purchase, in each state', async ({ page }) => {
  await openApp(page, (await createTeam()).coach);
  await getButton(page, 'New team').click();
  await expect(getButton(page, 'Get Pro')).toBeVisible();
  await captureScreen(page, 'paywall');

  for (const [mode, text] of [
    ['fail', "The store couldn't complete this"],
    ['pending', 'waiting for approval'],
    ['succeed', "You're on Pro"],
  ] as const) {
    await setBillingMode(page, mode);
    await getButton(page, 'Get Pro').click();
    await expect(getText(page, text)).toBeVisible();
    await captureScreen(page, `paywall-${mode}`);
  }
});

test('an overdue plan, without a store', async ({ page }) => {
  const { coach, teamId } = await createTeam();
  await callDevRoute('PUT', '/dev/subscriptions', {
    email: coach.email,
    plan: 'pro',
    status: 'grace',
  });
  await openApp(page, coach, { teamId, path: '/settings' });
  await setBillingMode(page, 'noStore');

  await getButton(page, /Renewal overdue/).click();

  await expect(getText(page, 'arranged with the operator')).toBeVisible();
  await captureScreen(page, 'paywall-operator');
});

demoTest('the plan, for staff who are not the owner', async ({ page }) => {
  await openDemoApp(page, 'physio@squadwell.test', '/settings');

  await getButton(page, /Managed by/).click();

  await expect(getText(page, 'Excel export')).toBeVisible();
  await captureScreen(page, 'paywall-staff');
});
