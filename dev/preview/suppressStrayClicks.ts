/**
 * When a finger lifts, Chromium clicks whatever is under it by then, such as a sheet that the touch
 * itself opened. Android delivers a touch only to the view on which it began.
 */
export function suppressStrayClicks(): void {
  document.addEventListener(
    'touchend',
    (event) => {
      const isTargetCovered = event.target instanceof Element && event.target.closest('[inert]');
      if (isTargetCovered && event.cancelable) event.preventDefault();
    },
    { capture: true, passive: false },
  );
}
