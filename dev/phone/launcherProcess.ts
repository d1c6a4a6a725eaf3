import type { Unsubscribe } from '../../src/services/Unsubscribe';
import type { PhoneContext } from './PhoneContext';
import type { ServiceFaults } from './serviceFaults';

type Method = (...args: unknown[]) => unknown;

function createPendingPromise(): Promise<never> {
  return new Promise(() => {});
}

/**
 * One run of the launcher's process. JavaScript cannot be killed, so after `kill` the services
 * bound to it have no effect, their promises never settle and their listeners are removed.
 */
export function createLauncherProcess(context: PhoneContext, faults: ServiceFaults) {
  const subscriptions = new Set<Unsubscribe>();
  let isAlive = true;

  function bindSubscribeMethod(subscribe: Method): Method {
    return (listener) => {
      if (!isAlive) return () => {};
      const unsubscribe = subscribe(listener) as Unsubscribe;
      subscriptions.add(unsubscribe);
      return () => {
        subscriptions.delete(unsubscribe);
        unsubscribe();
      };
    };
  }

  function bindAsyncMethod(methodPath: string, method: Method): Method {
    return async (...args) => {
      try {
        if (isAlive) await faults.interceptCall(methodPath);
        return isAlive ? await method(...args) : undefined;
      } finally {
        if (isAlive) context.notifyChange();
        else await createPendingPromise();
      }
    };
  }

  function bindMethods<Service extends object>(
    service: Service,
    bindMethod: (name: string, method: Method) => Method,
  ): Service {
    const entries = Object.entries(service as Record<string, Method>).map(([name, method]) => [
      name,
      name.startsWith('subscribe') ? bindSubscribeMethod(method) : bindMethod(name, method),
    ]);
    return Object.fromEntries(entries) as Service;
  }

  return {
    getSubscriptionCount: () => subscriptions.size,

    bindAsyncService: <Service extends object>(serviceName: string, service: Service) =>
      bindMethods(service, (name, method) => bindAsyncMethod(`${serviceName}.${name}`, method)),

    /** Getters keep working after `kill`, since a synchronous caller needs a value. */
    bindSyncService: <Service extends object>(service: Service) =>
      bindMethods(
        service,
        (name, method) =>
          (...args) =>
            isAlive || /^(get|is)/.test(name) ? method(...args) : undefined,
      ),

    kill(): void {
      isAlive = false;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      subscriptions.clear();
    },
  };
}

export type LauncherProcess = ReturnType<typeof createLauncherProcess>;
