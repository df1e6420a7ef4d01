import type { Page } from '@playwright/test';

import { getButton } from './app';

/** On the first step of the Import screen, chooses `kindLabel` and picks a CSV file of `lines`. */
export async function pickImportFile(
  page: Page,
  kindLabel: string,
  name: string,
  lines: string[],
): Promise<void> {
  await page.getByRole('radio', { name: kindLabel }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /Choose a file/).click();
  const buffer = Buffer.from(lines.join('\r\n'));
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer });
}
