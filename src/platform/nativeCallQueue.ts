import { callNative } from './callNative';

export type NativeCallQueue = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** Like `callNative`, but each operation starts after the previous one has settled. */
export function createNativeCallQueue(): NativeCallQueue {
  let previousSettlement: Promise<unknown> = Promise.resolve();
  return (operation) => {
    const result = previousSettlement.then(() => callNative(operation));
    // The caller receives the rejection through `result`.
    previousSettlement = result.catch(() => undefined);
    return result;
  };
}
