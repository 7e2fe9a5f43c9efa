import { isEqual } from 'es-toolkit';
import { useState } from 'react';

/** Returns the previous value while `value` is undefined, so that figures animate instead of flashing. */
export function useLastDefined<Value>(value: Value | undefined): Value | undefined {
  const [lastValue, setLastValue] = useState(value);
  if (value !== undefined && !isEqual(value, lastValue)) setLastValue(value);
  return value ?? lastValue;
}
