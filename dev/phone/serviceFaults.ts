import { ServiceError, type ServiceErrorCode } from '../../src/services/ServiceError';
import type { Services } from '../../src/services/Services';

type AsyncMethodName<Service> = {
  [Name in keyof Service & string]: Service[Name] extends (...args: never[]) => Promise<unknown>
    ? Name
    : never;
}[keyof Service & string];

/** An asynchronous service method, such as `'appCatalog.launchApp'`. */
export type MethodPath =
  | { [Name in keyof Services]: `${Name}.${AsyncMethodName<Services[Name]>}` }[keyof Services]
  | 'database.queryRows'
  | 'database.executeTransaction'
  | 'lyricsSource.find';

/** Counts, delays and fails the calls of any asynchronous service method. */
export function createServiceFaults() {
  const callCounts = new Map<string, number>();
  const nextErrorCodes = new Map<string, ServiceErrorCode>();
  const suspensions = new Map<string, Promise<void>>();

  async function interceptCall(methodPath: string): Promise<void> {
    callCounts.set(methodPath, (callCounts.get(methodPath) ?? 0) + 1);
    const errorCode = nextErrorCodes.get(methodPath);
    nextErrorCodes.delete(methodPath);
    await suspensions.get(methodPath);
    if (errorCode) {
      throw new ServiceError(errorCode, `Injected failure of ${methodPath}`);
    }
  }

  const controls = {
    getCallCount: (methodPath: MethodPath) => callCounts.get(methodPath) ?? 0,

    failNextCall(methodPath: MethodPath, errorCode: ServiceErrorCode = 'UNKNOWN'): void {
      nextErrorCodes.set(methodPath, errorCode);
    },

    /** Calls of `methodPath` stay pending until the returned function is called. */
    suspendCalls(methodPath: MethodPath): () => void {
      let resolveSuspension: () => void;
      suspensions.set(methodPath, new Promise((resolve) => (resolveSuspension = resolve)));
      return () => {
        suspensions.delete(methodPath);
        resolveSuspension();
      };
    },
  };

  return { interceptCall, controls };
}

export type ServiceFaults = ReturnType<typeof createServiceFaults>;
