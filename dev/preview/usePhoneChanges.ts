import { useEffect, useReducer } from 'react';

import type { SimulatedPhone } from '../phone/createSimulatedPhone';

/** Renders the component again after each change of the phone, which is mutable. */
export function usePhoneChanges(phone: SimulatedPhone): () => void {
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    // The phone may have changed between the render and this subscription.
    rerender();
    return phone.subscribeToChanges(rerender);
  }, [phone]);
  return rerender;
}
