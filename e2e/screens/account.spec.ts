import { createFakeIdentityProviders } from '@dayring/dev/fakeIdentityProviders';

import { createUniqueEmail, openAccountScreen, signInWithPassword } from '../support/account';
import { test } from '../support/test';

test('Sign-in with a code or a passkey', async ({ app, capture }) => {
  const { t } = app;
  await app.open({ diary: 'none' });
  await app.control(({ services }) => services.network.setOnline(false));
  await capture('account-welcome');
  await app.press(t('account:haveAccount'));
  await capture('account-methods-offline');
  await app.control(({ services }) => services.network.setOnline(true));
  await app.getButton(t('account:methods.passkey')).waitFor();
  await capture('account-methods-returning');

  await app.press(t('account:methods.passkey'));
  await app.press(t('account:passkeys.signIn'));
  await app.expectText(t('account:failures.passkeyMissing'));
  await capture('account-passkey');
  await app.goBack();

  await app.press(t('account:methods.phone'));
  await app.fill(t('account:phone'), '202 555 0100');
  await app.press(t('account:address.send'));
  await capture('account-phone-error');
  await app.goBack();

  await app.press(t('account:methods.email'));
  await app.fill(t('account:email'), createUniqueEmail());
  await capture('account-email');
  await app.press(t('account:address.send'));
  await app.fill(t('account:code.label'), '481');
  await capture('account-code');
  await app.fill(t('account:code.label'), '481516');
  await app.expectText(t('account:failures.codeWrong'));
  await capture('account-code-wrong');
  await app.goBack();
  await app.press(t('account:address.send'));
  await capture('account-code-limited');
});

test('Sign-in with a password', async ({ app, capture }) => {
  const { t } = app;
  await app.open();
  await app.restart('/settings');
  await capture('account-settings-signed-out');
  await app.press(t('account:signIn'));
  await app.getButton(t('account:methods.passkey')).waitFor();
  await capture('account-methods');

  await signInWithPassword(app, createUniqueEmail());
  await app.expectText(t('account:failures.credentialsWrong'));
  await capture('account-password-wrong');
  await app.press(t('account:password.forgot'));
  await capture('account-reset');
  await app.press(t('account:reset.send'));
  await app.expectText(t('account:reset.sentTitle'));
  await capture('account-reset-sent');

  await app.press(t('account:reset.backToSignIn'));
  await app.choose(t('account:password.signUp'));
  await app.control(({ services }) => services.network.setOnline(false));
  await app.press(t('account:password.signUp'));
  await capture('account-sign-up-offline');
});

test('The account screen', async ({ app, capture }) => {
  const { t } = app;
  const token = await createFakeIdentityProviders(crypto.randomUUID().slice(0, 8)).requestToken('google.com');
  await app.open({
    beforeStart: () =>
      app.control(
        ({ services }, identityToken) => services.auth.signInWithIdentityToken(identityToken),
        token,
      ),
  });
  await app.restart('/settings');
  await capture('account-settings');
  await openAccountScreen(app);
  await app.press(t('account:passkeys.add'));
  await app.expectText(t('account:passkeys.neverUsed'));
  await capture('account-screen');

  await app.press(t('account:passkeys.remove'));
  await capture('account-remove-passkey');
  await app.press(t('cancel'));
  await app.press(t('account:deletion.action'));
  await app.control(({ services }) => services.network.setOnline(false));
  await app.press(t('account:deletion.confirm'));
  await capture('account-deletion-offline');
  await app.press(t('cancel'));

  await app.press(t('account:signOut.action'));
  await capture('account-sign-out');
  await app.press(t('cancel'));

  await app.control(({ services }) => services.auth.signOut());
  await capture('account-expired');
});
