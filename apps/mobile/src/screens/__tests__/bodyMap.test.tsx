import { fireEvent, screen, within } from '@testing-library/react-native';

import { server } from '../../../testSupport/fakeServer';
import {
  buildPlayerHome,
  buildWellnessEntry,
  buildWellnessTrend,
} from '../../../testSupport/fixtures';
import {
  answerWellnessItems,
  openTab,
  pressButton,
  setOnline,
  waitForRequestBodies,
} from '../../../testSupport/interactions';
import { renderPlayerHome, restartApp } from '../../../testSupport/renderApp';

const WRITE_ROUTE = 'PUT /players/{id}/wellness/{date}';
const ROW_NAME = /^Where does it hurt/;

async function openForm(pain: number) {
  server.on(WRITE_ROUTE, buildWellnessEntry());
  const services = await renderPlayerHome();
  await pressButton('Submit wellness');
  await answerWellnessItems({ Sleep: 3, Pain: pain, Fatigue: 3, Stress: 4, Mood: 3 });
  return services;
}

async function tapFrontRegions(...names: string[]) {
  await pressButton(ROW_NAME);
  for (const name of names) {
    fireEvent.press(within(screen.getByLabelText('Front')).getByRole('checkbox', { name }));
  }
  await pressButton('Done');
}

test('pain 4 offers no body map', async () => {
  await openForm(4);

  expect(screen.queryByRole('button', { name: ROW_NAME })).toBeNull();
});

test('the tapped regions are sent with the entry', async () => {
  await openForm(3);

  await tapFrontRegions('Left knee', 'Neck');
  await pressButton('Submit');

  expect(await waitForRequestBodies(WRITE_ROUTE)).toMatchObject([
    { painRegions: ['neck', 'leftKnee'] },
  ]);
});

test('a second tap clears a region', async () => {
  await openForm(3);

  await tapFrontRegions('Left knee', 'Left knee');

  expect(screen.getByRole('button', { name: 'Where does it hurt? Optional' })).toBeOnTheScreen();
});

test('the list selects the same regions', async () => {
  await openForm(2);
  await pressButton(ROW_NAME);
  await pressButton('Show list');

  fireEvent.press(screen.getByRole('checkbox', { name: 'Right hamstring' }));
  await pressButton('Done');
  await pressButton('Submit');

  expect(await waitForRequestBodies(WRITE_ROUTE)).toMatchObject([
    { painRegions: ['rightHamstring'] },
  ]);
});

test('regions are not sent after pain is changed to 4', async () => {
  await openForm(2);
  await tapFrontRegions('Left knee');

  await answerWellnessItems({ Pain: 4 });
  await pressButton('Submit');

  expect(await waitForRequestBodies(WRITE_ROUTE)).toMatchObject([{ painRegions: [] }]);
});

test('regions that were entered offline are sent after a restart', async () => {
  const services = await openForm(1);
  await tapFrontRegions('Left knee');
  setOnline(false);
  await pressButton('Submit');
  await screen.findByText('Pending sync');

  restartApp(services);
  setOnline(true);

  expect(await waitForRequestBodies(WRITE_ROUTE)).toMatchObject([{ painRegions: ['leftKnee'] }]);
});

describe('with a stored entry that staff have read', () => {
  beforeEach(async () => {
    const readAt = '2027-03-11T08:00:00Z';
    const entries = [buildWellnessEntry({ pain: 2, painRegions: ['leftKnee'], readAt })];
    await renderPlayerHome(buildPlayerHome({ wellness: buildWellnessTrend({ entries }) }));
  });

  test('Player home says so', async () => {
    expect(await screen.findByText('Read by staff')).toBeOnTheScreen();
  });

  test('edit mode shows its regions', async () => {
    await pressButton("Edit today's wellness");

    expect(screen.getByRole('button', { name: 'Where does it hurt? Left knee' })).toBeOnTheScreen();
  });

  test('the history names its regions', async () => {
    await openTab('History');

    expect(await screen.findByText('Pain 2, left knee')).toBeOnTheScreen();
  });
});
