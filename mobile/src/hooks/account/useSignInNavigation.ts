import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';

import { useAccount } from './useAccount';

/** Returns a function that shows the optional sign-in step at the end of onboarding. */
export function useOfferSignIn(): () => void {
  const navigation = useNavigation();
  const { status } = useAccount();
  return () => {
    if (status !== 'signedOut') return;
    navigation.dispatch(CommonActions.reset({ routes: [{ name: 'SignIn', params: { isOptional: true } }] }));
  };
}

/** Returns a function that closes the sign-in screen and every screen above it. */
export function useCloseSignIn(): () => void {
  const navigation = useNavigation();
  return () => {
    const state = navigation.getState();
    if (state === undefined) return;
    const signInIndex = state.routes.findIndex(({ name }) => name === 'SignIn');
    // The stack's first route is Welcome before onboarding, and the tabs after it.
    const initialRoutes = state.routeNames.slice(0, 1).map((name) => ({ name }));
    navigation.dispatch(
      signInIndex > 0
        ? StackActions.pop(state.routes.length - signInIndex)
        : CommonActions.reset({ routes: initialRoutes }),
    );
  };
}
