import { type Context, useContext } from 'react';

export function useRequiredContext<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`${context.displayName} has no provider above this component`);
  return value;
}
