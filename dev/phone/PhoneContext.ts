import type { Unsubscribe } from '../../src/services/Unsubscribe';

/** The JSON state of each fake, by the name that it passed to `createState`. */
export type PhoneState = Record<string, object>;

interface Emitter<Event> {
  emit: (event: Event) => void;
  subscribe: (listener: (event: Event) => void) => Unsubscribe;
}

export function createEmitter<Event = void>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    emit(event) {
      [...listeners].forEach((listener) => listener(event));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** What the fakes of one phone share: the state that a snapshot holds, and one change signal. */
export function createPhoneContext(savedState: PhoneState = {}) {
  const state: PhoneState = {};
  const changes = createEmitter();

  return {
    state,
    subscribeToChanges: changes.subscribe,
    notifyChange: () => changes.emit(),

    /** Returns a mutable object that is part of the phone's snapshot. */
    createState<State extends object>(name: string, initialState: State): State {
      const fakeState = { ...initialState, ...savedState[name] };
      state[name] = fakeState;
      return fakeState;
    },

    updateState<State extends object>(fakeState: State, update: Partial<State>): void {
      Object.assign(fakeState, update);
      changes.emit();
    },
  };
}

export type PhoneContext = ReturnType<typeof createPhoneContext>;
