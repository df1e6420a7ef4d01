import type { Page } from '@playwright/test';

type BillingMode = 'succeed' | 'fail' | 'slow' | 'pending' | 'cancel' | 'noStore';

/** Sets how the fake store answers from now on. */
export async function setBillingMode(page: Page, mode: BillingMode): Promise<void> {
  await page.evaluate((value) => localStorage.setItem('fakeBilling/mode', value), mode);
}
