import {
  blockApi,
  getButton,
  getText,
  openDemoApp,
  openTab,
  waitForCachedText,
} from '../support/app';
import { test } from '../support/test';
test.use({ actionTimeout: 90000 });
for (const who of ['coach', 'player'])
  test('timing ' + who, async ({ page }) => {
    test.slow();
    await openDemoApp(page, who + '@squadwell.test');
    if (who === 'coach') {
      await openTab(page, 'Players');
      await getButton(page, /Amir Bakker.*Keeper/).click();
      await waitForCachedText(page, '"profile"');
    } else await waitForCachedText(page, '"score"');
    const cdp = await page.context().newCDPSession(page);
    await cdp.send('Performance.enable', { timeDomain: 'threadTicks' });
    const cpu = async () =>
      (await cdp.send('Performance.getMetrics')).metrics.find((m) => m.name === 'TaskDuration')!
        .value;
    const time = async (n: string, f: () => Promise<unknown>, nav = false) => {
      const c = nav ? 0 : await cpu(),
        t = Date.now();
      await f();
      console.log(
        'TIMING',
        n,
        Date.now() - t,
        'ms wall',
        Math.round(((await cpu()) - c) * 1000),
        'ms cpu',
      );
    };
    await blockApi(page);
    for (const rate of [1, 4]) {
      await cdp.send('Emulation.setCPUThrottlingRate', { rate });
      await time(
        rate + 'x cold ' + who,
        async () => {
          await page.goto('/');
          await getText(page, /Needs attention|Your week/).waitFor();
        },
        true,
      );
      if (who === 'coach') {
        await time(rate + 'x players', async () => {
          await openTab(page, 'Players');
          await page.getByText('Amir Bakker').last().waitFor();
        });
        await time(rate + 'x profile', async () => {
          await getButton(page, /Amir Bakker.*Keeper/).click();
          await page.getByText('Recent entries').waitFor();
        });
        await page.goBack();
        await time(rate + 'x dashboard', async () => {
          await openTab(page, 'Dashboard');
          await getText(page, /Needs attention/).waitFor();
        });
      } else {
        await openTab(page, 'Settings');
        await time(rate + 'x home', async () => {
          await openTab(page, 'Today');
          await getText(page, 'Your week').waitFor();
        });
      }
    }
  });
