import { useEffect, useEffectEvent } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

/** Calls `listener` when the app moves between the foreground and the background. */
export function useAppStateChange(listener: (status: AppStateStatus) => void): void {
  const onChange = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => onChange(status));
    return () => subscription.remove();
  }, []);
}
