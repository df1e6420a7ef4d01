import { expect, type Locator, type Page } from '@playwright/test';

import { getBody, signInUser, type TestUser, type WellnessValues } from './arrange';
import { listEmails } from './devServer';
import { API_URL } from './environment';

interface OpenAppOptions {
  /** The team to start in. Without it, staff start on the Team list. */
  teamId?: string;
  /** A deep link, such as `/settings`. */
  path?: string;
}

/** Starts the app on a device where `user` has signed in. `page.reload()` then restarts it. */
export async function openApp(
  page: Page,
  user: TestUser,
  { teamId, path = '/' }: OpenAppOptions = {},
): Promise<void> {
  // Any file of the export gives access to the app's storage, without starting the app.
  await page.goto('/metadata.json');
  await page.evaluate(
    (items) =>
      Object.entries(items).forEach(([key, value]) =>
        localStorage.setItem(key, JSON.stringify(value)),
      ),
    {
      'secure/credentials': { token: user.token, userId: user.id },
      selectedTeam: { state: { teamId: teamId ?? null }, version: 0 },
    },
  );
  await page.evaluate(() => localStorage.setItem('push/permission', 'granted'));
  await page.goto(path);
}

/** Starts the app as the demo user with `email`, in their first team. */
export async function openDemoApp(page: Page, email: string, path?: string): Promise<void> {
  const user = await signInUser(email);
  const { memberships } = await getBody(user.api.GET('/me'));
  await openApp(page, user, { teamId: memberships[0]?.teamId, path });
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name });
}

/** Matches only visible text: the screens beneath the current one stay in the DOM. */
export function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function answerWellnessItems(
  page: Page,
  values: Partial<WellnessValues>,
): Promise<void> {
  const labels = ['Sleep', 'Pain', 'Fatigue', 'Stress', 'Mood'];
  for (const [index, value] of values.entries()) {
    await page.getByTestId(`${labels[index]} ${value}`).click();
  }
}

/** Makes API requests fail while the app's own files still load, as a phone's do offline. */
export async function blockApi(page: Page): Promise<void> {
  await page.route(`${API_URL}/**`, (route) => route.abort());
}

export async function unblockApi(page: Page): Promise<void> {
  await page.unroute(`${API_URL}/**`);
}

/** Waits until the throttled save of the query cache contains `text`. */
export async function waitForCachedText(page: Page, text: string): Promise<void> {
  const readCache = () =>
    page.evaluate(
      () =>
        Object.entries<string>({ ...localStorage }).find(([key]) =>
          key.startsWith('queryCache/'),
        )?.[1] ?? '',
    );
  await expect.poll(readCache).toContain(text);
}

/** Completes the two sign-in screens with the code that the dev server emails. */
export async function signInByEmail(page: Page, email: string): Promise<void> {
  await page.getByLabel('Email address').fill(email);
  await getButton(page, 'Email me a code').click();
  const codeField = page.getByLabel('6-digit code');
  await codeField.waitFor();
  const emails = await listEmails(email, await page.evaluate(() => globalThis.devApiUrl));
  await codeField.fill(emails.at(-1)?.text.match(/\b\d{6}\b/)?.[0] ?? '');
}
