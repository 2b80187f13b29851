@font-face {
  font-family: Lucide;
  font-display: block;
  src: url('@react-native-vector-icons/lucide/fonts/Lucide.ttf');
}

@font-face {
  font-family: Ionicons;
  font-display: block;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html {
  color-scheme: light dark;
  background: light-dark(#ffffff, #1d2530);
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* A covered screen keeps its size. With none, a list would measure its rows as
   0 high, mount them all and freeze the tab. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}

/* Sortable rows carry a clear shadow until one is dragged, and a filter on each
   makes every frame slow. */
[style*='drop-shadow(rgba(0, 0, 0, 0)'] {
  filter: none !important;
}

/* A sheet keeps to the foot of what the keyboard leaves in view. Its library
   places it only when its own size changes. */
[aria-modal] {
  top: var(--view-top, 0) !important;
  height: var(--view-height, auto);
}

[aria-modal] div:has(> [data-testid='sheet']) {
  height: auto !important;
  transform: none !important;
}

/* Grows with its text, as a phone's does. */
textarea {
  field-sizing: content;
}

:focus-visible {
  outline: 2px solid light-dark(#b45309, #ff8800);
  outline-offset: -2px;
}

.toast {
  position: fixed;
  top: calc(env(safe-area-inset-top) + 8px);
  left: 50%;
  transform: translateX(-50%);
  padding: 10px 16px;
  border-radius: 20px;
  background: light-dark(#374151, #f9fafb);
  color: light-dark(#f9fafb, #1f2937);
  font:
    15px system-ui,
    sans-serif;
  white-space: nowrap;
  pointer-events: none;
}

input[type='date'] {
  min-height: 44px;
  border: 0;
  background: none;
  color: light-dark(#575e6b, #a7afbc);
  margin: -8px 0;
  font: inherit;
}
