/* A page cannot set env(safe-area-inset-*). This pads the element from which the app's provider reads them. */
body > div[style*='safe-area-inset-top'] {
  padding: 47px 0 34px !important;
}

/* A phone has no scroll bar gutter, and no focus ring around a text field. */
body:has(.system-bars) * {
  scrollbar-width: none;
}

body:has(.system-bars) :is(input, textarea) {
  outline: none;
}

/* A phone's multiline input grows with its text. */
body:has(.system-bars) textarea {
  field-sizing: content;
}

.system-bars {
  position: fixed;
  inset: 0;
  z-index: 10000;
  color-scheme: light dark;
  color: light-dark(#11181c, #edf1f2);
  pointer-events: none;
}

.system-bars[data-appearance*='light'] {
  color-scheme: light;
}

.system-bars[data-appearance*='dark'] {
  color-scheme: dark;
}

.status-bar {
  display: flex;
  align-items: center;
  gap: 7px;
  height: 41px;
  padding: 6px 30px 0 36px;
  font:
    16px Inter_600SemiBold,
    system-ui;
}

.status-bar span {
  flex: 1;
}

.home-bar {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.pdf-pages {
  flex: 1 1 0;
  overflow-y: auto;
}

.pdf-page {
  aspect-ratio: 210 / 297;
  margin-bottom: 8px;
  box-shadow: 0 0 3px rgb(0 0 0 / 25%);
  background: white;
}

.pdf-page canvas {
  display: block;
  width: 100%;
  aspect-ratio: 210 / 297;
  object-fit: contain;
}
