import { shallowEqual } from 'react-redux';

/** Returns the previous object while its fields are unchanged, as `useSyncExternalStore` requires. */
export function createStableReader<Value extends object>(readValue: () => Value): () => Value {
  let previousValue: Value | undefined;
  return () => {
    const value = readValue();
    if (!previousValue || !shallowEqual(previousValue, value)) previousValue = value;
    return previousValue;
  };
}
