.screen {
  position: absolute;
  overflow: clip;
  transform-origin: top left;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

.is-framed .screen {
  border-radius: 34px;
}

.scheme-dark {
  --system-background: #14171a;
  --system-surface: #272b30;
  --system-text: #eef1f4;
  --system-secondary: #b4bcc5;
  --system-accent: #a8c7fa;
  color-scheme: dark;
}

.scheme-light {
  --system-background: #eff2f7;
  --system-surface: #ffffff;
  --system-text: #191c20;
  --system-secondary: #474d55;
  --system-accent: #0b57d0;
  color-scheme: light;
}

#app,
.wallpaper,
.system-layer,
.system-bars {
  position: absolute;
  inset: 0;
}

/* A scenario passes through states that should not be seen. */
#app {
  display: flex;
  flex-direction: column;
  isolation: isolate;
  opacity: 0;
}

.is-ready #app {
  opacity: 1;
}

/* Android draws these separately from the results. In the scaled frame, such a layer would blur. */
.preview:not(.is-framed) :is(.wallpaper, [data-testid='keypad']) {
  will-change: transform;
}

/* Android draws no focus ring around a text input. */
#app :is(input, textarea) {
  outline: none;
}

/* Android's scroll indicators take no room. */
.screen * {
  scrollbar-width: none;
}

.wallpaper::after {
  content: '';
  position: absolute;
  top: 47%;
  left: 88%;
  width: min(73%, 520px);
  aspect-ratio: 1;
  border-radius: 50%;
  transform: translate(-50%, -50%);
}

.wallpaper-dark {
  background: linear-gradient(170deg, #1f788f, #145163 35%, #0c3340 70%, #071e27);
}

.wallpaper-dark::after {
  background: #04090c;
  box-shadow:
    -5px -5px 14px 2px rgb(150 240 215 / 80%),
    -14px -14px 70px 16px rgb(50 190 170 / 48%);
}

.wallpaper-light {
  background: linear-gradient(175deg, #c4e2d8, #e9e8d6 55%, #dcc6ac);
}

.wallpaper-light::after {
  background: #ffcf9e;
}

.wallpaper-white {
  background: #ffffff;
}

.wallpaper-black {
  background: #000000;
}

.system-bars {
  pointer-events: none;
}

.icons-light {
  color: #ffffff;
}

.icons-dark {
  color: #101211;
}

.status-bar {
  display: flex;
  align-items: center;
  justify-content: flex-end;
  gap: 5px;
  padding: 4px 22px 0;
}

.gesture-bar {
  position: absolute;
  bottom: 0;
  left: calc(50% - 52px);
  display: flex;
  align-items: center;
  width: 104px;
  cursor: pointer;
  pointer-events: auto;
}

.gesture-bar::before {
  content: '';
  flex: 1;
  height: 4px;
  border-radius: 2px;
  background: currentcolor;
  opacity: 0.6;
}

.system-layer {
  display: flex;
  flex-direction: column;
  background: var(--system-background);
  color: var(--system-text);
  font-size: 16px;
  animation: fade-in 140ms ease-out;
}

.system-layer h2 {
  font-size: 26px;
}

.system-layer p,
.screen small {
  color: var(--system-secondary);
  line-height: 1.4;
  overflow-wrap: anywhere;
}

.screen small {
  display: block;
  font-size: 13px;
}

.system-layer button {
  min-width: 48px;
  min-height: 48px;
}

.cover-screen {
  align-items: center;
  justify-content: center;
  gap: 12px;
  padding: 32px;
  text-align: center;
}

.opened-app-icon {
  width: 88px;
  margin-bottom: 8px;
  border-radius: 30%;
}

.filled-button {
  margin-top: 20px;
  padding: 0 32px;
  border-radius: 24px;
  background: var(--system-accent);
  color: var(--system-background);
}

.system-page {
  gap: 4px;
  padding: 40px 16px 32px;
  overflow-y: auto;
}

.system-page > * {
  flex: none;
}

.system-page > :is(h2, p) {
  margin: 0 8px 16px;
}

.icon-button {
  display: grid;
  place-items: center;
  width: 48px;
  margin-bottom: 24px;
}

.option-row {
  display: flex;
  align-items: center;
  gap: 14px;
  padding: 16px;
  border-radius: 16px;
  background: var(--system-surface);
  text-align: start;
}

.option-row :is(img, .initial) {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 50%;
  background: var(--system-background);
}

.system-scrim {
  align-items: center;
  justify-content: center;
  padding: 24px;
  background: rgb(0 0 0 / 60%);
}

.system-alert {
  display: grid;
  gap: 14px;
  width: min(100%, 360px);
  padding: 24px 24px 12px;
  border-radius: 28px;
  background: var(--system-surface);
}

.system-alert h2 {
  font-size: 22px;
}

.system-alert input {
  height: 52px;
  padding: 0 14px;
  border: 1px solid var(--system-secondary);
  border-radius: 8px;
  background: none;
  color: inherit;
  font: inherit;
}

.system-alert footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  column-gap: 20px;
  color: var(--system-accent);
}

.alert-banner {
  position: absolute;
  inset: 36px 12px auto;
  display: flex;
  align-items: center;
  gap: 14px;
  padding: 16px 20px;
  border-radius: 24px;
  background: var(--system-surface);
  box-shadow: 0 6px 24px rgb(0 0 0 / 40%);
  color: var(--system-text);
  pointer-events: none;
  animation: heads-up 5s ease-in-out;
}

.soft-keyboard {
  position: absolute;
  inset: auto 0 0;
  display: grid;
  gap: 9px;
  padding: 20px 4px 36px;
  background: var(--system-background);
  color: var(--system-text);
  font-size: 20px;
}

.soft-keyboard div {
  display: flex;
  justify-content: center;
  gap: 1.2%;
}

.soft-keyboard span {
  display: grid;
  place-items: center;
  width: 8.8%;
  border-radius: 7px;
  background: var(--system-surface);
}

.soft-keyboard span:only-child {
  width: 56%;
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}

@keyframes heads-up {
  0%,
  100% {
    transform: translateY(-130px);
  }

  6%,
  94% {
    transform: none;
  }
}
