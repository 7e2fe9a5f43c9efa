import { TEST_PASSWORD } from '@dayring/dev/testLogins';

import type { AppDriver } from './appDriver';

/** Tests share the emulators, so each needs an address of its own. */
export function createUniqueEmail(): string {
  return `${crypto.randomUUID().slice(0, 8)}@dayring.test`;
}

/** Creates an account and signs in to it without the screens. It also works in `beforeStart`. */
export async function signUp(
  app: AppDriver,
  email = createUniqueEmail(),
): Promise<{ uid: string; email: string }> {
  const { uid } = await app.control(
    ({ services }, credentials) => services.auth.signUpWithPassword(credentials, 'en'),
    {
      email,
      password: TEST_PASSWORD,
    },
  );
  return { uid, email };
}

/** Goes from the sign-in screen through the password form. */
export async function signInWithPassword(
  app: AppDriver,
  email: string,
  password = TEST_PASSWORD,
): Promise<void> {
  await app.press(app.t('account:methods.email'));
  await app.fill(app.t('account:email'), email);
  await app.press(app.t('account:address.usePassword'));
  await app.fill(app.t('account:password.label'), password);
  await app.press(app.t('account:password.signIn'));
}

/** Goes from Settings to the account screen. */
export async function openAccountScreen(app: AppDriver): Promise<void> {
  await app.press(new RegExp(app.t('account:settings.subtitle')));
}
