import { defaultScheduler, notifyManager } from '@tanstack/react-query';

import { server } from '../../../testSupport/fakeServer';
import { FakeWebSocket } from '../../../testSupport/FakeWebSocket';
import { buildUser } from '../../../testSupport/fixtures';
import { advanceTime, openTab } from '../../../testSupport/interactions';
import { navigateTo, renderApp } from '../../../testSupport/renderApp';
import { navigationRef } from '../AppNavigation';

const NOTIFY_DELAY_MS = 100;

afterEach(() => notifyManager.setScheduler(defaultScheduler));

test("a lost team's screens close when the memberships render before the current team", async () => {
  await renderApp();
  await openTab('Settings');
  server.on('GET /me', { user: buildUser(), memberships: [] });
  notifyManager.setScheduler((notify) => setTimeout(notify, NOTIFY_DELAY_MS));
  FakeWebSocket.getLatest().receiveMessage({ type: 'membershipsChanged' });
  await advanceTime(0);

  // This renders the layout, which reads the new memberships before their provider is notified.
  navigateTo('Appearance');
  await advanceTime(NOTIFY_DELAY_MS);

  expect(navigationRef.getCurrentRoute()?.name).toBe('Teams');
});
