import AsyncStorage from '@react-native-async-storage/async-storage';

import { loadAppearance, saveAppearance } from '../appearance';

beforeEach(() => AsyncStorage.clear());

test('the default appearance is dark', async () => {
  expect(await loadAppearance()).toEqual({ mode: 'dark', accent: 'sky' });
});

test('a saved appearance is loaded', async () => {
  await saveAppearance({ mode: 'light', accent: 'ocean' });

  expect(await loadAppearance()).toEqual({ mode: 'light', accent: 'ocean' });
});

test('an unreadable stored value gives the default', async () => {
  await AsyncStorage.setItem('appearance', '{"mode":');

  expect(await loadAppearance()).toEqual({ mode: 'dark', accent: 'sky' });
});
