import type { PhoneSnapshot, SimulatedPhone } from '../phone/createSimulatedPhone';
import type { PhoneState } from '../phone/PhoneContext';

const STORAGE_KEY = 'ninekey.preview.phone';

interface SavedPhone {
  state: PhoneState;
  databaseBase64: string | null;
}

const encodeBase64 = (bytes: Uint8Array) =>
  btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
const decodeBase64 = (text: string) =>
  Uint8Array.from(atob(text), (character) => character.charCodeAt(0));

export function loadSavedPhone(): PhoneSnapshot | undefined {
  const json = localStorage.getItem(STORAGE_KEY);
  if (json === null) return undefined;
  const { state, databaseBase64 } = JSON.parse(json) as SavedPhone;
  return { state, databaseBytes: databaseBase64 === null ? null : decodeBase64(databaseBase64) };
}

const saving = new AbortController();

/** Saves when the page is hidden or unloaded, so that no save competes with a key press. */
export function savePhoneOnChange(phone: SimulatedPhone): void {
  function savePhone(): void {
    const { state, databaseBytes } = phone.createSnapshot();
    const saved: SavedPhone = {
      state,
      databaseBase64: databaseBytes && encodeBase64(databaseBytes),
    };
    localStorage.setItem(STORAGE_KEY, JSON.stringify(saved));
  }

  window.addEventListener('pagehide', savePhone, { signal: saving.signal });
  document.addEventListener('visibilitychange', savePhone, { signal: saving.signal });
}

export function resetSavedPhone(): void {
  saving.abort();
  localStorage.removeItem(STORAGE_KEY);
  location.assign(location.pathname);
}
