* {
  box-sizing: border-box;
  /* Unhinted glyph advances, as on a phone's dense display. */
  text-rendering: geometricPrecision;
}

body {
  margin: 0;
  overflow: hidden;
  background: #17191c;
  color: #eef1f4;
  color-scheme: dark;
  font-family: Outfit-Regular, sans-serif;
  overscroll-behavior: none;
}

/* `:where` keeps these resets below the app's own styles. */
:where(h1, h2, p) {
  margin: 0;
  font-weight: normal;
}

:where(h1, h2) {
  font-family: Outfit-SemiBold, sans-serif;
}

:where(button) {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.glyph {
  flex: none;
  fill: none;
  stroke: currentcolor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}

.preview {
  display: flex;
  height: 100dvh;
}

.bezel {
  position: relative;
  box-sizing: content-box;
}

.is-framed .stage {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 16px;
  background: radial-gradient(circle at 50% 42%, #30353b, #17191c 75%);
}

.is-framed .bezel {
  padding: 10px;
  border-radius: 43px;
  background: #050506;
  box-shadow:
    0 0 0 2px #4b5058,
    0 28px 70px rgb(0 0 0 / 60%);
}

/* The power and volume buttons. */
.is-framed .bezel::before {
  content: '';
  position: absolute;
  top: 20%;
  right: -5px;
  width: 3px;
  height: 22%;
  background: linear-gradient(#4b5058 28%, transparent 28% 42%, #4b5058 42%);
}

.navigation-buttons {
  position: relative;
  display: flex;
  gap: 10px;
}

.navigation-buttons button {
  display: flex;
  align-items: center;
  gap: 8px;
  height: 40px;
  padding: 0 24px 0 20px;
  border-radius: 20px;
  background: #33383f;
}

.navigation-buttons button:hover {
  background: #424850;
}
