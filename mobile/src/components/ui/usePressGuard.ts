import { delay } from 'es-toolkit';
import { useRef } from 'react';

/** Android's `ViewConfiguration.getDoubleTapTimeout()`. A save ends much sooner. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * While a returned promise is pending, further presses are ignored. When it resolves to true, as a
 * save does, so is the second tap of a double tap.
 */
export type PressHandler = () => unknown;

/**
 * Returns a function that runs a handler unless an earlier one still blocks it. `Touchable` has its own.
 * A list shares one between its rows when a save moves another row under the finger.
 */
export function usePressGuard(): (handlePress: PressHandler) => void {
  const isBlocked = useRef(false);

  return (handlePress) => {
    if (isBlocked.current) return;
    const result = handlePress();
    if (!(result instanceof Promise)) return;

    isBlocked.current = true;
    void result
      .then((isSaved) => (isSaved === true ? delay(DOUBLE_TAP_TIMEOUT_MS) : undefined))
      .finally(() => (isBlocked.current = false));
  };
}
