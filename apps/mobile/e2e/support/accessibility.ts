import type { Page } from '@playwright/test';
import axeCore, { type RunOptions } from 'axe-core';

declare global {
  var axe: typeof axeCore;
}

/** A phone has no keyboard focus to scroll with. */
export const ALL_RULES: RunOptions = {
  rules: { 'scrollable-region-focusable': { enabled: false } },
};

/** The only rule whose result depends on the theme. */
export const CONTRAST_RULE: RunOptions = { runOnly: ['color-contrast'] };

/** Describes each serious or critical axe violation. Axe is loaded once per document. */
export async function findSeriousViolations(page: Page, options: RunOptions): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in globalThis))) {
    await page.evaluate(axeCore.source);
  }
  const violations = await page.evaluate(
    async (runOptions) =>
      (await axe.run({ ...runOptions, resultTypes: ['violations'] })).violations,
    options,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}
