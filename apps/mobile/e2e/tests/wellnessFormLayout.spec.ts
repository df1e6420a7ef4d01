import { answerWellnessItems, getButton, getText, openApp } from '../support/app';
import { addJoinedPlayer, createTeam } from '../support/arrange';
import { expect, test } from '../support/test';

test.use({ viewport: { width: 360, height: 640 } });

test.beforeEach(async ({ page }) => {
  await openApp(page, await addJoinedPlayer(await createTeam(), 'Bea Ibáñez'));
  await getButton(page, 'Submit wellness').click();
});

test('at 360x640 the whole form fits one screen', async ({ page }) => {
  await expect(page.getByTestId('Sleep 1')).toBeInViewport({ ratio: 1 });
  await expect(getText(page, /Teammates never do/)).toBeInViewport({ ratio: 1 });
});

test("at 360x640 the comment field still fits with the body map's row", async ({ page }) => {
  await answerWellnessItems(page, [3, 1, 3, 4, 3]);

  await expect(page.getByTestId('Sleep 1')).toBeInViewport({ ratio: 1 });
  await expect(page.getByLabel('Comment')).toBeInViewport({ ratio: 1 });
});

test('at 360x640 a stop is a 44 pt target', async ({ page }) => {
  const box = await page.getByTestId('Fatigue 3').boundingBox();

  expect(Math.min(box?.width ?? 0, box?.height ?? 0)).toBe(44);
});
