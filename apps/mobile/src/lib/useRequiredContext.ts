import { type Context, use } from 'react';

/** Returns the value of `context`, and throws when it is null. */
export function useRequiredContext<Value>(context: Context<Value | null>, name: string): Value {
  const value = use(context);
  if (value === null) {
    throw new Error(`${name} is null: the component is rendered outside its provider`);
  }
  return value;
}
