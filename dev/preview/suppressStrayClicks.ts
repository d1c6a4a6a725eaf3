/**
 * When a finger lifts, Chromium clicks whatever is under it by then, such as a sheet that the touch
 * itself opened. Android delivers a touch only to the view on which it began.
 */
export function suppressStrayClicks(): void {
  let pressedControl: Element | null = null;
  const findControl = ({ target }: Event) =>
    target instanceof Element ? target.closest('#app :is(button, [role], input)') : null;

  document.addEventListener('pointerdown', (event) => (pressedControl = findControl(event)), true);
  document.addEventListener(
    'click',
    (event) => {
      const clickedControl = findControl(event);
      if (event.pointerType === 'touch' && clickedControl && clickedControl !== pressedControl) {
        event.stopPropagation();
      }
    },
    true,
  );
}
