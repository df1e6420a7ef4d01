import { fireEvent, screen } from '@testing-library/react-native';

import { openTab, pressButton } from '../../../testSupport/interactions';
import { renderApp, restartApp } from '../../../testSupport/renderApp';

test('the chosen theme applies after a restart', async () => {
  const services = await renderApp();
  await openTab('Settings');
  await pressButton(/Appearance/);

  fireEvent.press(await screen.findByRole('radio', { name: 'Light' }));
  restartApp(services);

  await openTab('Settings');
  expect(await screen.findByText('Appearance')).toHaveStyle({ color: '#101820' });
});
