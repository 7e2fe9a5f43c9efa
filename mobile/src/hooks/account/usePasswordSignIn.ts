import { type AccountAction, useAccountAction, useSignInAction } from './useAccountAction';
import { useServices } from '../../context/ServicesContext';
import type { PasswordCredentials } from '../../services/auth/auth';
import { useLocale } from '../app/useLocale';

export type SignInMode = 'signIn' | 'signUp';

export function usePasswordSignIn(mode: SignInMode): AccountAction<PasswordCredentials> {
  const { auth } = useServices();
  const locale = useLocale();
  return useSignInAction((credentials: PasswordCredentials) =>
    mode === 'signUp' ? auth.signUpWithPassword(credentials, locale) : auth.signInWithPassword(credentials),
  );
}

export function usePasswordReset(): AccountAction<string> {
  const { auth } = useServices();
  const locale = useLocale();
  return useAccountAction((email: string) => auth.sendPasswordReset(email, locale));
}
