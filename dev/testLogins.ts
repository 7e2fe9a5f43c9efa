import type { Auth, AuthUser } from '@dayring/mobile/src/services/auth/auth';
import { hasAuthErrorReason } from '@dayring/mobile/src/services/auth/authError';

export const TEST_EMAILS = ['first@dayring.test', 'second@dayring.test'] as const;
export const TEST_PASSWORD = 'dayring-test';

/** Signs in with `TEST_PASSWORD`, and creates the account at its first use. */
export async function signInTestAccount(auth: Auth, email: string): Promise<AuthUser> {
  const credentials = { email, password: TEST_PASSWORD };
  try {
    return await auth.signUpWithPassword(credentials, 'en');
  } catch (error) {
    if (hasAuthErrorReason(error, 'emailInUse')) return auth.signInWithPassword(credentials);
    throw error;
  }
}
