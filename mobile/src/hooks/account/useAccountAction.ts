import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { useAccountUser } from './useAccount';
import { useServices } from '../../context/ServicesContext';
import { hasAuthErrorReason } from '../../services/auth/authError';

export interface AccountAction<Input = void> {
  /** Does nothing while an earlier run is pending. */
  run(input: Input): void;
  /** Runs again with the last input. */
  retry(): void;
  reset(): void;
  input: Input | undefined;
  isPending: boolean;
  isSuccess: boolean;
  /** Null also when the user cancelled a system sheet. */
  error: Error | null;
}

export function useAccountAction<Input = void>(
  performAction: (input: Input) => Promise<unknown>,
): AccountAction<Input> {
  const { haptics } = useServices();
  // `mutation.isPending` changes only with the next render, which a double tap can precede.
  const isRunning = useRef(false);
  const mutation = useMutation({
    mutationFn: performAction,
    // The input can hold a password, which must not stay in the cache.
    gcTime: 0,
    onError(error) {
      if (!hasAuthErrorReason(error, 'cancelled')) haptics.play('error');
    },
    onSettled() {
      isRunning.current = false;
    },
  });

  function runAction(input: Input): void {
    if (isRunning.current) return;
    isRunning.current = true;
    mutation.mutate(input);
  }

  return {
    run: runAction,
    retry() {
      if (mutation.isError) runAction(mutation.variables);
    },
    reset() {
      if (!mutation.isPending) mutation.reset();
    },
    input: mutation.variables,
    isPending: mutation.isPending,
    isSuccess: mutation.isSuccess,
    error: hasAuthErrorReason(mutation.error, 'cancelled') ? null : mutation.error,
  };
}

/** An action that signs in. It stays pending while the account's diary opens. */
export function useSignInAction<Input = void>(
  signIn: (input: Input) => Promise<unknown>,
): AccountAction<Input> {
  const action = useAccountAction(signIn);
  const user = useAccountUser();
  return { ...action, isPending: action.isPending || (action.isSuccess && Boolean(user)) };
}
