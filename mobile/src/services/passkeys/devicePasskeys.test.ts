import { get } from 'react-native-passkeys';

import { devicePasskeys } from './devicePasskeys';

jest.mock('react-native-passkeys', () => ({ get: jest.fn(), create: jest.fn(), isSupported: jest.fn() }));

function failAssertion(error: Error) {
  jest.mocked(get).mockRejectedValue(error);
  return devicePasskeys.getAssertion({
    challenge: 'abc',
    rpId: 'dayring.test',
    userVerification: 'required',
  });
}

it.each([
  ['ERR_USER_CANCELLED', 'The operation couldn’t be completed.', 'cancelled'],
  ['UserCancelledException', 'The operation couldn’t be completed.', 'cancelled'],
  ['Passkey Get', 'UserCancelled', 'cancelled'],
  ['Passkey Get', 'NoCredentials', 'passkeyMissing'],
])('reads native code %s with message %s as %s', async (code, message, reason) => {
  const error = Object.assign(new Error(message), { code });

  await expect(failAssertion(error)).rejects.toMatchObject({ reason });
});

it('passes any other native error on', async () => {
  const error = new Error('NotConfigured');

  await expect(failAssertion(error)).rejects.toBe(error);
});
