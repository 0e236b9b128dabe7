@import '../fonts.css';

:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
  color-scheme: light dark;
  font-synthesis: none;
  text-rendering: geometricPrecision;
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
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

/* A phone draws no focus ring around a text field. */
input {
  outline: none;
}

/* react-native-safe-area-context reads env(safe-area-inset-*), which a page cannot set, from this element. */
body > [style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* The blend mode makes the bars dark on a light screen, since StatusBar does nothing in a browser. */
.status-bar,
.home-indicator {
  position: fixed;
  z-index: 100000;
  color: white;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  inset: calc(var(--inset-top) * 0.55 - 8px) calc(var(--inset-top) * 0.62) auto;
  display: flex;
  justify-content: space-between;
  font: 15px/16px PlusJakartaSans-SemiBold;
}

/* Generated content is invisible to a test that looks for a time in the app. */
.status-bar::before {
  content: attr(data-time);
}

.home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

/* Phones of this height have a home button and no notch. */
@media (max-height: 740px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }

  .status-bar {
    font-size: 13px;
  }

  .home-indicator {
    display: none;
  }
}
