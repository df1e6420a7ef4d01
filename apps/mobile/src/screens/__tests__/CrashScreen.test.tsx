import { render, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../testSupport/fakeServices';
import { pressButton } from '../../../testSupport/interactions';
import { App } from '../../App';

test('the app restarts from the error boundary after a start-up failure', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const services = createFakeServices();
  jest.spyOn(services.secureStorage, 'getItem').mockRejectedValueOnce(new Error('keychain locked'));
  render(<App services={services} />);

  await pressButton('Restart');

  expect(await screen.findByText('I coach')).toBeOnTheScreen();
});
