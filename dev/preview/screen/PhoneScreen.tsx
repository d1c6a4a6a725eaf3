import type { LauncherRunner } from '../../launcherRunner';
import type { SimulatedPhone } from '../../phone/createSimulatedPhone';
import type { DisplaySize } from '../../phone/display';
import { RunningApp } from '../../RunningApp';
import type { DisplaySettings } from '../DisplaySettings';
import { formatPhoneTime } from '../formatPhoneTime';
import { Glyph } from '../Glyph';
import { AlertBanner } from './AlertBanner';
import { CoverScreen } from './CoverScreen';
import { OpenedAppScreen } from './OpenedAppScreen';
import { SoftKeyboard } from './SoftKeyboard';
import { SystemBars } from './SystemBars';
import { SystemDialogView } from './SystemDialogView';
import './screen.css';

interface PhoneScreenProps {
  phone: SimulatedPhone;
  runner: LauncherRunner;
  display: DisplaySettings;
  size: DisplaySize;
  scale: number;
}

export function PhoneScreen({ phone, runner, display, size, scale }: PhoneScreenProps) {
  const { colorScheme } = phone.appearance.getAppearance();
  const wallpaper = display.wallpaper === 'auto' ? colorScheme : display.wallpaper;
  const openedApp = phone.window.getOpenedApp();
  const dialog = phone.dialogs.getOpenDialog();
  const isLocked = phone.screenLock.isLocked();
  const isCovered = isLocked || openedApp !== null || dialog?.layout === 'page';
  const systemIconColor = colorScheme === 'dark' ? 'light' : 'dark';

  return (
    <div
      className={`screen scheme-${colorScheme}`}
      style={{ ...size, transform: scale === 1 ? undefined : `scale(${scale})` }}
      // A long press must reach the app, not open the browser's menu.
      onContextMenu={(event) => event.preventDefault()}
    >
      <div className={`wallpaper wallpaper-${wallpaper}`} />
      <div id="app" inert={isCovered || dialog !== null}>
        <RunningApp runner={runner} {...size} />
      </div>
      <SoftKeyboard phone={phone} isEnabled={display.hasSoftKeyboard} displayHeight={size.height} />
      {!phone.isProcessAlive() && (
        <CoverScreen
          icon={<Glyph name="Power" size={40} />}
          title="Ninekey is not running"
          actionLabel="Start Ninekey"
          onAction={runner.restartLauncher}
        />
      )}
      {openedApp && <OpenedAppScreen app={openedApp} onHome={() => phone.window.pressHome()} />}
      {dialog && <SystemDialogView dialog={dialog} onAnswer={phone.dialogs.answerDialog} />}
      {isLocked && (
        <CoverScreen
          icon={<Glyph name="Lock" size={40} />}
          title="Screen locked"
          detail={formatPhoneTime(phone, phone.clock.getNowMs())}
          actionLabel="Unlock"
          onAction={() => phone.screenLock.setLocked(false)}
        />
      )}
      <AlertBanner alerts={phone.timerAlerts.listFiredAlerts()} />
      <SystemBars
        iconColor={isCovered ? systemIconColor : phone.window.getFlags().systemBarIcons}
        hasTimerIcon={phone.timerAlerts.getCountdown() !== null}
        onHome={() => phone.window.pressHome()}
      />
    </div>
  );
}
