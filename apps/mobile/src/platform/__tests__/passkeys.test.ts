import * as NativePasskeys from 'react-native-passkeys';

import { passkeys } from '../passkeys';

jest.mock('react-native-passkeys', () => ({ get: jest.fn() }));

test.each([
  ['iOS', Object.assign(new Error('The operation failed'), { code: 'ERR_USER_CANCELLED' })],
  ['Android', new Error('UserCancelled')],
])('a cancellation on %s resolves to null', async (_platform, error) => {
  jest.mocked(NativePasskeys.get).mockRejectedValue(error);

  await expect(passkeys.createAssertion({})).resolves.toBeNull();
});

test('any other failure rejects', async () => {
  jest.mocked(NativePasskeys.get).mockRejectedValue(new Error('NoCredentials'));

  await expect(passkeys.createAssertion({})).rejects.toThrow('NoCredentials');
});
