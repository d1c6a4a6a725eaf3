import type { SimulatedPhone } from '../phone/createSimulatedPhone';

export function formatPhoneTime(phone: SimulatedPhone, timeMs: number): string {
  const { locale, timeZone, is24Hour } = phone.clock.getTimeFormat();
  const hourCycle = is24Hour ? 'h23' : 'h12';
  return new Intl.DateTimeFormat(locale, { timeStyle: 'short', timeZone, hourCycle }).format(
    timeMs,
  );
}
