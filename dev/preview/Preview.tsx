import { useState } from 'react';

import type { LauncherRunner } from '../launcherRunner';
import type { SimulatedPhone } from '../phone/createSimulatedPhone';
import { DISPLAY_SIZES, type DisplaySize } from '../phone/display';
import type { DisplaySettings } from './DisplaySettings';
import { Glyph } from './Glyph';
import { Panel } from './panel/Panel';
import type { QueryOptions } from './queryOptions';
import { PhoneScreen } from './screen/PhoneScreen';
import { useComputerKeyboard } from './useComputerKeyboard';
import { usePhoneChanges } from './usePhoneChanges';
import { useViewportSize } from './useViewportSize';

const MIN_FRAMED_VIEWPORT_WIDTH = 720;
/** Android ignores an app's portrait lock on a display at least this wide. */
const MIN_TABLET_WIDTH = 600;
/** The room around the screen for the bezel, the navigation buttons and the panel. */
const FRAME_MARGIN = { width: 440, height: 124 };

interface PreviewProps {
  phone: SimulatedPhone;
  runner: LauncherRunner;
  options: QueryOptions;
}

function getFramedSize(phone: SimulatedPhone, { sizeName, isRotated }: DisplaySettings) {
  const { width, height } = DISPLAY_SIZES[sizeName];
  const canRotate = width >= MIN_TABLET_WIDTH || phone.window.getFlags().isLandscapeAllowed;
  return isRotated && canRotate ? { width: height, height: width } : { width, height };
}

function getFittingScale(size: DisplaySize, viewport: DisplaySize): number {
  return Math.min(
    1,
    (viewport.width - FRAME_MARGIN.width) / size.width,
    (viewport.height - FRAME_MARGIN.height) / size.height,
  );
}

export function Preview({ phone, runner, options }: PreviewProps) {
  const [display, setDisplay] = useState<DisplaySettings>({
    sizeName: 'phone',
    isRotated: false,
    wallpaper: options.wallpaper ?? 'auto',
    hasSoftKeyboard: options.hasSoftKeyboard,
  });
  const viewport = useViewportSize();
  usePhoneChanges(phone);
  useComputerKeyboard(phone);

  const isFramed = !options.isFrameless && viewport.width >= MIN_FRAMED_VIEWPORT_WIDTH;
  const size = isFramed ? getFramedSize(phone, display) : viewport;
  const scale = isFramed ? getFittingScale(size, viewport) : 1;

  return (
    <div className={isFramed ? 'preview is-framed' : 'preview'}>
      <main className="stage">
        <div className="bezel" style={{ width: size.width * scale, height: size.height * scale }}>
          <PhoneScreen phone={phone} runner={runner} display={display} size={size} scale={scale} />
        </div>
        {isFramed && (
          <nav className="navigation-buttons" aria-label="System navigation">
            <button aria-label="System Back" onClick={() => phone.window.pressBack()}>
              <Glyph name="ChevronLeft" /> Back
            </button>
            <button aria-label="System Home" onClick={() => phone.window.pressHome()}>
              <Glyph name="Circle" size={15} /> Home
            </button>
          </nav>
        )}
      </main>
      {isFramed && (
        <Panel
          phone={phone}
          runner={runner}
          options={options}
          display={display}
          onDisplayChange={(update) => setDisplay({ ...display, ...update })}
        />
      )}
    </div>
  );
}
