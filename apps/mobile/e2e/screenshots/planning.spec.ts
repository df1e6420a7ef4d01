import { getButton, getText, openDemoApp, openTab } from '../support/app';
import { captureScreen, demoTest } from '../support/screenshots';

demoTest('availability and planned against actual load', async ({ page }) => {
  await openDemoApp(page, 'coach@squadwell.test');
  await captureScreen(page, 'availability-dashboard', getText(page, /^Out or modified/));

  await openTab(page, 'Players');
  await page.getByRole('radio', { name: 'Rehab' }).click();
  await captureScreen(page, 'availability-roster');

  await getButton(page, /Ruby Walsh.*Winger/).click();
  await getText(page, 'Planned and actual').waitFor();
  await captureScreen(page, 'availability-profile');
  await captureScreen(page, 'planned-load-profile', getText(page, 'Planned and actual'));

  await getButton(page, /^\W*Modified.*Due back/).click();
  await getButton(page, 'Save availability').waitFor();
  await captureScreen(page, 'availability-form');
  await captureScreen(page, 'availability-form-end', page.getByLabel('Staff note'));
});

demoTest('a planned session and its projection', async ({ page }) => {
  await openDemoApp(page, 'coach@squadwell.test');
  await openTab(page, 'Sessions');
  await getButton(page, /Small-sided games/)
    .first()
    .click();
  await getText(page, 'Out · 1').waitFor();
  await captureScreen(page, 'availability-session');

  await getButton(page, 'Session options').click();
  await getButton(page, /Edit session/).click();
  await getText(page, /would be above/).waitFor();
  await captureScreen(page, 'planned-load-projection', getText(page, /^Planned RPE$/));

  await page.getByRole('textbox', { name: 'Planned minutes' }).fill('150');
  await getButton(page, /^Planned RPE:/).click();
  await page.getByRole('radio', { name: '10 · Maximal' }).click();
  await getText(page, /players? would be above/).waitFor();
  await captureScreen(page, 'planned-load-projection-high', getText(page, /^Planned RPE$/));
});

demoTest('training elsewhere', async ({ page }) => {
  await openDemoApp(page, 'player@squadwell.test');
  await captureScreen(page, 'external-training-home', getText(page, /^Your week$/));

  await getButton(page, /Log training elsewhere/).click();
  await page.getByRole('radio', { name: 'Another club' }).waitFor();
  await captureScreen(page, 'external-training-form');
  await getButton(page, /^Close$/).click();

  await openTab(page, 'History');
  await getButton(page, 'All RPE').click();
  const entryRow = getButton(page, /School.*Elsewhere/).first();
  await entryRow.scrollIntoViewIfNeeded();
  await captureScreen(page, 'external-training-list');

  await entryRow.click();
  await captureScreen(page, 'external-training-edit', getButton(page, 'Delete this training'));
});

demoTest('Player home of a player who is out', async ({ page }) => {
  await openDemoApp(page, 'MayaOkafor@squadwell.test');
  await captureScreen(page, 'availability-player-home', getText(page, "You're marked as out"));
});
