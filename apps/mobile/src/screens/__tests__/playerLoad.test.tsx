import { screen } from '@testing-library/react-native';

import { server } from '../../../testSupport/fakeServer';
import { buildLoadTrend } from '../../../testSupport/loadFixtures';
import { renderApp, renderPlayerProfile } from '../../../testSupport/renderApp';
import { buildDashboard, buildPlayerProfile } from '../../../testSupport/staffFixtures';

async function openProfile(...trendArguments: Parameters<typeof buildLoadTrend>) {
  const load = buildLoadTrend(...trendArguments);
  await renderPlayerProfile(buildPlayerProfile({ load }));
}

test('the profile shows a high ratio in words', async () => {
  await openProfile({ historyDayCount: 28, ratio: 2, status: 'high' });

  expect(screen.getByText('2.0 acute:chronic')).toBeOnTheScreen();
  expect(screen.getByText('High load')).toBeOnTheScreen();
});

test('the profile shows underload', async () => {
  await openProfile({ historyDayCount: 28, ratio: 0.799, status: 'underload' });

  expect(screen.getByText('0.799 acute:chronic')).toBeOnTheScreen();
  expect(screen.getByText('Underload')).toBeOnTheScreen();
});

test('the ratio comes with its missing forms', async () => {
  await openProfile(
    { historyDayCount: 28, ratio: 1, status: 'normal' },
    { forms: { completed: 16, expected: 20, percent: 80 } },
  );

  expect(screen.getByText('4 of 20 RPE forms missing in these 28 days.')).toBeOnTheScreen();
});

test('the profile shows monotony, strain and the weekly change', async () => {
  await openProfile({ historyDayCount: 28, monotony: 1.26, strain: 3780, weeklyChange: 0.5 });

  expect(screen.getAllByText(/^(\+50%|1\.3|3,780)$/)).toHaveLength(3);
});

test('a player without RPE has an empty load card', async () => {
  await openProfile();

  expect(screen.getByText('No load yet')).toBeOnTheScreen();
});

test('the dashboard shows RPE completion', async () => {
  const rpeCompletion = { completed: 15, expected: 18, percent: 83 };
  server.on('GET /teams/{id}/dashboard', buildDashboard({ rpeCompletion }));

  await renderApp();

  expect(await screen.findByText('15/18 · 83%')).toBeOnTheScreen();
});
