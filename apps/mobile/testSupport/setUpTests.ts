import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { serverClockStore } from '../src/api/serverClock';
import { server } from './fakeServer';
import { FakeWebSocket } from './FakeWebSocket';
import { NOW } from './fixtures';

configure({ asyncUtilTimeout: 5_000 });
notifyManager.setNotifyFunction((notify) => act(notify));
// React Native's preset reports a font scale of 2, which selects the large-text layouts.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

beforeEach(async () => {
  jest.useFakeTimers({
    now: new Date(NOW),
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  // Node's implementation ignores fake timers.
  jest.spyOn(AbortSignal, 'timeout').mockImplementation((delayMs) => {
    const controller = new AbortController();
    setTimeout(() => controller.abort(), delayMs);
    return controller.signal;
  });
  serverClockStore.setState({ offsetMs: 0 });
  await AsyncStorage.clear();
  onlineManager.setOnline(true);
  server.reset();
  globalThis.fetch = server.fetch;
  FakeWebSocket.instances = [];
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
});
