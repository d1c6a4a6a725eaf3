import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/constants/time';
import { formatPhoneTime } from '../formatPhoneTime';
import { Actions, Choice, Readout, Section, Toggle, type PhoneSectionProps } from './controls';

const TIME_ZONES = ['Europe/London', 'America/Los_Angeles', 'Asia/Kolkata', 'Pacific/Auckland'];
const LOCALES = ['en-GB', 'en-US', 'de-DE', 'ja-JP', 'ar-EG'];

export function ClockSection({ phone }: PhoneSectionProps) {
  const { clock } = phone;
  const timeFormat = clock.getTimeFormat();
  const [nextAlert] = phone.timerAlerts.listPendingAlerts();

  return (
    <Section title="Clock" glyph="Clock">
      <p>Let time pass</p>
      <Actions
        handlers={{
          '1 minute': () => clock.skipTime(MINUTE_MS),
          '10 minutes': () => clock.skipTime(10 * MINUTE_MS),
          '1 hour': () => clock.skipTime(HOUR_MS),
          '1 day': () => clock.skipTime(DAY_MS),
        }}
      />
      <p>Change the wall clock only</p>
      <Actions
        handlers={{
          '−1 hour': () => clock.shiftWallClock(-HOUR_MS),
          '+1 hour': () => clock.shiftWallClock(HOUR_MS),
          'Computer’s time': () => clock.setWallClock(Date.now()),
        }}
      />
      <Toggle
        label="24-hour format"
        value={timeFormat.is24Hour}
        onChange={(is24Hour) => clock.setTimeFormat({ is24Hour })}
      />
      <Choice
        label="Time zone"
        value={timeFormat.timeZone}
        choices={TIME_ZONES}
        formatChoice={String}
        onChange={(timeZone) => clock.setTimeFormat({ timeZone })}
      />
      <Choice
        label="Locale"
        value={timeFormat.locale}
        choices={LOCALES}
        formatChoice={String}
        onChange={(locale) => clock.setTimeFormat({ locale })}
      />
      <Readout
        label="Next timer alert"
        value={nextAlert ? formatPhoneTime(phone, nextAlert.endsAt) : 'none'}
      />
    </Section>
  );
}
