import { expect, type Page } from '@playwright/test';

import { callDevRoute } from './devServer';

export function listPushes(): Promise<{ token: string; title: string; body: string }[]> {
  return callDevRoute('GET', '/dev/pushes');
}

/** Restarts the app on a device that has not been asked for permission. */
export async function resetPushPermission(page: Page): Promise<void> {
  await page.evaluate(() => localStorage.setItem('push/permission', 'undetermined'));
  await page.reload();
}

/** Waits until the app has read its first inbox. It shows only later notifications. */
export async function waitForFirstInbox(page: Page): Promise<void> {
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('deliveryLog')))
    .toContain('"hasSeenInbox":true');
}

/** Returns the titles that the fake `Push` shows from now on. The array grows as they arrive. */
export function recordShownTitles(page: Page): string[] {
  const titles: string[] = [];
  page.on('console', (message) => {
    const title = /^Push: (.*?) \| /.exec(message.text())?.[1];
    if (title !== undefined) {
      titles.push(title);
    }
  });
  return titles;
}

/** Returns the messages that the page's sockets receive from now on, as a growing array. */
export function recordSocketMessages(page: Page): string[] {
  const messages: string[] = [];
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => messages.push(String(payload))),
  );
  return messages;
}
