import {
  finishPasskeyRegistrationContract,
  finishPasskeySignInContract,
  listPasskeysContract,
  type PasskeySummary,
  removePasskeyContract,
  startPasskeyRegistrationContract,
  startPasskeySignInContract,
} from '@dayring/core/account/passkeyContracts';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { type AccountAction, useAccountAction, useSignInAction } from './useAccountAction';
import type { SignInMode } from './usePasswordSignIn';
import { useServices } from '../../context/ServicesContext';
import type { Services } from '../../services/services';

const PASSKEYS_QUERY_KEY = ['account', 'passkeys'];

async function registerPasskey({ api, auth, passkeys }: Services): Promise<void> {
  const options = await api.call(startPasskeyRegistrationContract, {});
  const request = { challenge: options.challenge, attestation: await passkeys.createCredential(options) };
  const { customToken } = await api.call(finishPasskeyRegistrationContract, request);
  if (customToken !== null) await auth.signInWithCustomToken(customToken);
}

async function signInWithPasskey({ api, auth, passkeys }: Services): Promise<void> {
  const options = await api.call(startPasskeySignInContract, {});
  const request = { challenge: options.challenge, assertion: await passkeys.getAssertion(options) };
  const { customToken } = await api.call(finishPasskeySignInContract, request);
  await auth.signInWithCustomToken(customToken);
}

export function usePasskeySignIn(): AccountAction<SignInMode> {
  const services = useServices();
  return useSignInAction((mode: SignInMode) =>
    mode === 'signUp' ? registerPasskey(services) : signInWithPasskey(services),
  );
}

export function usePasskeyList(): UseQueryResult<PasskeySummary[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: PASSKEYS_QUERY_KEY,
    queryFn: async () => (await api.call(listPasskeysContract, {})).passkeys,
  });
}

export function usePasskeyRegistration(): AccountAction {
  const services = useServices();
  const queryClient = useQueryClient();
  return useAccountAction(async () => {
    await registerPasskey(services);
    await queryClient.invalidateQueries({ queryKey: PASSKEYS_QUERY_KEY });
  });
}

export function usePasskeyRemoval(id: string): AccountAction {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useAccountAction(async () => {
    await api.call(removePasskeyContract, { id });
    queryClient.setQueryData<PasskeySummary[]>(PASSKEYS_QUERY_KEY, (passkeys) =>
      passkeys?.filter((passkey) => passkey.id !== id),
    );
  });
}
