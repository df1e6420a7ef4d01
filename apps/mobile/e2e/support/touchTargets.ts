import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
// A switch is left out: the platform draws it, and a `hitSlop` that the browser ignores enlarges it.
const CONTROL_SELECTOR = [
  ...['button', 'link', 'tab', 'radio', 'checkbox', 'slider'].map((role) => `[role="${role}"]`),
  'input:not([role="switch"])',
  'textarea',
].join(', ');
/** The back button, which is native on a phone. */
const EXEMPT_NAME_PATTERN = /back$/;

/** Describes each displayed control that is narrower or shorter than 44 points. */
export async function findSmallTargets(page: Page): Promise<string[]> {
  const controls = await page.locator(CONTROL_SELECTOR).evaluateAll((elements: HTMLElement[]) =>
    elements
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
      .map((element) => ({
        name: element.ariaLabel ?? element.innerText,
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
  );
  return controls
    .filter(({ name }) => !EXEMPT_NAME_PATTERN.test(name))
    .filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE)
    .map(({ name, width, height }) => `${name}: ${width} x ${height}`);
}
