import { use, type Context } from 'react';

/** Reads a context that has no default value. */
export function useProvidedValue<Value>(
  context: Context<Value | null>,
  contextName: string,
): Value {
  const value = use(context);
  if (value === null) throw new Error(`${contextName} has no provider above this component`);
  return value;
}
