import {
  checkAccountDeletedContract,
  deleteAccountContract,
  getSignInMethodsContract,
  issueCodeContract,
  verifyCodeContract,
} from '@dayring/core/account/accountContracts';
import { listPasskeysContract, removePasskeyContract } from '@dayring/core/account/passkeyContracts';
import { ApiError, createRefusal } from '@dayring/core/api/apiError';
import { FAKE_USER } from '@dayring/dev/fakeAuth';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { AccountScreen } from './AccountScreen';
import { SignInAddressScreen } from './SignInAddressScreen';
import { SignInCodeScreen } from './SignInCodeScreen';
import { SignInPasswordScreen } from './SignInPasswordScreen';
import { SignInScreen } from './SignInScreen';
import { AuthError } from '../../services/auth/authError';
import { createTestServices, flushUpdates, renderScreen } from '../../test/renderScreen';
import { fillField } from '../../test/userActions';

async function pressButton(name: string) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1)!);
  await flushUpdates();
}

describe('SignInScreen', () => {
  async function renderMethods() {
    const services = createTestServices();
    services.api.setHandler(getSignInMethodsContract, () => ({ hasPhone: false, hasPasskey: true }));
    return renderScreen(<SignInScreen route={{ params: undefined }} />, { services });
  }

  it('does not offer phone sign-in without an SMS gateway', async () => {
    await renderMethods();

    expect(screen.getByText('Passkey')).toBeOnTheScreen();
    expect(screen.queryByText('Phone')).toBeNull();
  });

  it('shows no error when the Apple sheet is closed', async () => {
    const { services } = await renderMethods();
    jest.spyOn(services.identityProviders, 'requestToken').mockRejectedValue(new AuthError('cancelled'));

    await pressButton('Continue with Apple');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('SignInAddressScreen', () => {
  const renderAddress = () => renderScreen(<SignInAddressScreen route={{ params: { channel: 'email' } }} />);

  it('sends the typed address on a retry after "Needs connection"', async () => {
    const { services, onNavigate } = await renderAddress();
    await fillField('E-mail', 'Name@Example.com ');
    await pressButton('Send code');
    services.api.setHandler(issueCodeContract, () => ({}));

    await pressButton('Try again');

    expect(onNavigate).toHaveBeenCalledWith(
      expect.objectContaining({
        name: 'SignInCode',
        params: { channel: 'email', address: 'name@example.com' },
      }),
    );
  });

  it('says how long to wait after too many codes', async () => {
    const { services } = await renderAddress();
    const error = new ApiError('rateLimited', 'Too many codes', { retryAfterMs: 290_000 });
    services.api.setHandler(issueCodeContract, () => Promise.reject(error));
    await fillField('E-mail', 'name@example.com');

    await pressButton('Send code');

    expect(screen.getByText(/Try again in 5 minutes/)).toBeOnTheScreen();
  });
});

describe('SignInCodeScreen', () => {
  async function renderCode() {
    const result = await renderScreen(
      <SignInCodeScreen route={{ params: { channel: 'email', address: 'name@example.com' } }} />,
    );
    result.services.api.setHandler(verifyCodeContract, ({ code }) => {
      if (code !== '012345') throw createRefusal('codeWrong', 'Wrong code');
      return { customToken: 'token', wasPasswordRevoked: false };
    });
    return result;
  }

  it('signs in as soon as a code is pasted', async () => {
    const { services } = await renderCode();

    await fillField('Code', 'Your Dayring code: 012 345');

    expect(services.auth.getUser()).toEqual(FAKE_USER);
  });

  it('shows a wrong code inline', async () => {
    await renderCode();

    await fillField('Code', '999999');

    expect(screen.getByRole('alert')).toHaveTextContent(/That code isn’t right/);
  });

  it('starts a new code when typing goes on after a wrong one', async () => {
    await renderCode();
    await fillField('Code', '999999');

    await fillField('Code', '9999990');

    expect(screen.getByLabelText('Code')).toHaveDisplayValue('0');
  });

  it('offers a new code only after 30 seconds', async () => {
    const { services } = await renderCode();
    expect(screen.queryByText('Send a new code')).toBeNull();

    act(() => services.clock.advance(30_000));
    await flushUpdates();

    expect(screen.getByText('Send a new code')).toBeOnTheScreen();
  });
});

describe('SignInPasswordScreen', () => {
  it('asks a new account for a longer password', async () => {
    await renderScreen(<SignInPasswordScreen route={{ params: { email: 'name@example.com' } }} />);
    fireEvent.press(screen.getByRole('radio', { name: 'Create account' }));
    await fillField('Password', 'short');

    await pressButton('Create account');

    expect(screen.getByRole('alert')).toHaveTextContent('Use at least 8 characters.');
  });
});

describe('AccountScreen', () => {
  async function renderAccount() {
    const services = createTestServices();
    services.api.setHandler(getSignInMethodsContract, () => ({ hasPhone: true, hasPasskey: true }));
    services.api.setHandler(listPasskeysContract, () => ({
      passkeys: [{ id: 'first', createdAt: 0, lastUsedAt: null }],
    }));
    return renderScreen(<AccountScreen />, { services, isSignedIn: true });
  }

  it('takes a removed passkey off the list', async () => {
    const { services } = await renderAccount();
    services.api.setHandler(removePasskeyContract, () => ({}));

    await pressButton('Remove passkey');
    await pressButton('Remove passkey');

    expect(screen.queryByText('Not used yet', { includeHiddenElements: true })).toBeNull();
  });

  it('keeps the diary when the deletion does not reach the server', async () => {
    const { diary } = await renderAccount();

    await pressButton('Delete account');
    await pressButton('Delete everything');

    expect(screen.getByRole('alert')).toHaveTextContent(/Needs connection/);
    expect(diary.getLibraryRecords()).not.toEqual([]);
  });

  it('revokes the grant of an Apple account while the account still exists', async () => {
    const { services } = await renderAccount();
    jest.spyOn(services.auth, 'hasIdentity').mockReturnValue(true);
    const revokeAppleToken = jest.spyOn(services.auth, 'revokeAppleToken');

    await pressButton('Delete account');
    await pressButton('Delete everything');

    expect(revokeAppleToken).toHaveBeenCalledTimes(1);
  });

  it("deletes nothing when the user closes Apple's sheet", async () => {
    const { services } = await renderAccount();
    const deleteAccount = jest.fn(() => ({}));
    services.api.setHandler(deleteAccountContract, deleteAccount);
    jest.spyOn(services.auth, 'hasIdentity').mockReturnValue(true);
    jest.spyOn(services.identityProviders, 'requestToken').mockRejectedValue(new AuthError('cancelled'));

    await pressButton('Delete account');
    await pressButton('Delete everything');

    expect(deleteAccount).not.toHaveBeenCalled();
  });

  it('finishes a deletion whose reply was lost', async () => {
    const { services, diary } = await renderAccount();
    await pressButton('Delete account');
    await pressButton('Delete everything');
    services.api.setHandler(deleteAccountContract, () =>
      Promise.reject(new ApiError('unauthenticated', 'No such user')),
    );
    services.api.setHandler(checkAccountDeletedContract, async () => ({ isDeleted: true }));

    await pressButton('Delete everything');

    expect(await diary.values.listKeys()).toEqual([]);
  });

  it('keeps the diary open when the session expires', async () => {
    const { services, session, diary } = await renderAccount();

    act(() => services.auth.setUser(null));

    expect(screen.getByText('Sign in again')).toBeOnTheScreen();
    expect(session.state.getState().diary).toBe(diary);
  });
});
