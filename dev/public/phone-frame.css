html {
  --status-bar-height: 47px;
  --home-indicator-height: 34px;
  --root-background-color: #f2ebdc;
  /* Black on a light root background and white on a dark one. */
  --system-text-color: lch(from var(--root-background-color) clamp(0, (50 - l) * 100, 100) 0 0);

  display: flex;
  height: 100%;
  overflow: hidden;
  background: #57534b;

  @media (prefers-color-scheme: dark) {
    --root-background-color: #171613;
  }

  @media (max-height: 700px) {
    --status-bar-height: 20px;
    --home-indicator-height: 0px;
  }
}

/* The phone's screen. Containment keeps modals, which are fixed children of the body, inside it. */
body {
  contain: strict;
  display: flex;
  flex-direction: column;
  width: 100%;
  height: 100%;
  margin: auto;
  background: var(--root-background-color);

  @media (min-width: 500px) {
    width: 390px;
    max-height: 844px;
    border-radius: var(--status-bar-height);
    box-shadow: 0 0 0 10px #0b0b0a;
  }
}

/* Where the browser reports a bottom inset, the app extends under the home indicator. */
#root {
  display: flex;
  flex: 1;
  min-height: 0;
  margin-bottom: max(0px, var(--home-indicator-height) - env(safe-area-inset-bottom));
  overflow: clip;
}

/* A phone draws no scrollbar track and no focus ring on a text field. */
* {
  scrollbar-width: none;
}

input,
textarea,
[role='dialog'] * {
  outline: none;
}

.status-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--status-bar-height);
  padding: 0 calc(var(--status-bar-height) * 0.65);
  color: var(--system-text-color);
  font:
    600 min(15px, var(--status-bar-height) * 0.6) Helvetica,
    sans-serif;

  &::before {
    content: '9:41';
  }
}

.home-indicator {
  position: absolute;
  z-index: 10000;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: min(5px, var(--home-indicator-height));
  border-radius: 3px;
  background: var(--system-text-color);
  pointer-events: none;
}

/* Gesture Handler blocks all browser panning. On a phone, a vertical drag on these scrolls. */
[role='slider'] *,
[role='img'] {
  touch-action: pan-y !important;
}

/* On a phone, a multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* On a phone, nested text of another size leaves the line's height as it is. */
div[dir='auto'] > span {
  line-height: 0;
}

/* React Native's default. */
svg {
  flex-shrink: 0;
}

/* A sheet's backdrop, which the sheet follows. */
[aria-hidden='true'][style*='background-color: rgba'] {
  /* A Modal covers the status bar, for which a browser reports no inset. */
  [role='dialog'] & + div {
    margin-top: var(--status-bar-height);
  }

  /* A route starts below the status bar, which its backdrop dims on a phone. */
  body:has(#root &) .status-bar {
    background: rgb(0 0 0 / 41%);
  }
}
