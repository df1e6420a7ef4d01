import { screen } from '@testing-library/react-native';

import { createErrorResponse, server } from '../../../testSupport/fakeServer';
import { buildWellnessEntry } from '../../../testSupport/fixtures';
import { pressButton, waitForRequestBodies } from '../../../testSupport/interactions';
import { navigateTo, renderApp } from '../../../testSupport/renderApp';
import { buildAlert, buildAlertDetail } from '../../../testSupport/staffFixtures';

async function openAlert(detail = buildAlertDetail({ generatedAt: '2027-03-11T08:29:59Z' })) {
  server.on('GET /alerts/{id}', detail);
  server.on('POST /alerts/{id}/seen', null);
  await renderApp();
  navigateTo('AlertDetail', { alertId: 'alert-1' });
  await screen.findByText("Below the team's threshold of 60.");
}

test('opening an alert marks it as seen, as of the response on screen', async () => {
  await openAlert();

  expect(await waitForRequestBodies('POST /alerts/{id}/seen')).toEqual([
    { asOf: '2027-03-11T08:29:59Z', shownComments: [] },
  ]);
});

test("opening an alert reports its entry's comment as shown", async () => {
  await openAlert(buildAlertDetail({ entry: buildWellnessEntry({ comment: 'Sore knee' }) }));

  expect(await waitForRequestBodies('POST /alerts/{id}/seen')).toMatchObject([
    { shownComments: [{ date: '2027-03-11', comment: 'Sore knee' }] },
  ]);
});

test('resolving an alert confirms it', async () => {
  server.on('POST /alerts/{id}/resolve', null);
  await openAlert();

  await pressButton('Mark as resolved');

  expect(await screen.findByText('Alert resolved for Maya Okafor')).toBeOnTheScreen();
});

test('resolving sends the opening time of the alert on screen', async () => {
  server.on('POST /alerts/{id}/resolve', null);
  await openAlert();

  await pressButton('Mark as resolved');

  expect(await waitForRequestBodies('POST /alerts/{id}/resolve')).toEqual([
    { asOf: buildAlert().openedAt },
  ]);
});

test('an alert that changed before it was resolved stays open with its new values', async () => {
  server.on('POST /alerts/{id}/resolve', createErrorResponse(409, 'alertChanged'));
  await openAlert();
  server.on('GET /alerts/{id}', buildAlertDetail({ alert: buildAlert({ value: 30 }) }));

  await pressButton('Mark as resolved');

  expect(await screen.findByText(/This alert has just changed/)).toBeOnTheScreen();
  expect(await screen.findByLabelText('wellness: 30 out of 100')).toBeOnTheScreen();
});

test("an edited entry's new score is shown beside the values that opened the alert", async () => {
  const alert = buildAlert({ editedAt: '2027-03-11T08:00:00Z' });

  await openAlert(buildAlertDetail({ alert, entry: buildWellnessEntry({ score: 75 }) }));

  expect(screen.getByText(/It now scores 75/)).toBeOnTheScreen();
  expect(screen.getByText('Tired')).toBeOnTheScreen();
});

test('the history marks an alert that was resolved without being seen', async () => {
  const items = [buildAlert({ state: 'resolved', seenAt: null })];
  server.on('GET /teams/{id}/alerts', { items, nextCursor: null });
  await renderApp();

  navigateTo('AlertHistory');

  expect(await screen.findByText('Today · Resolved, never seen')).toBeOnTheScreen();
});

test('the history continues with the next page', async () => {
  server.on('GET /teams/{id}/alerts', ({ url }) =>
    url.searchParams.get('cursor') === 'page-2'
      ? { items: [buildAlert({ id: 'alert-2', value: 20 })], nextCursor: null }
      : { items: [buildAlert()], nextCursor: 'page-2' },
  );
  await renderApp();

  navigateTo('AlertHistory');

  expect(await screen.findByText(/Score 20/)).toBeOnTheScreen();
});
