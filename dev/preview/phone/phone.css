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

#system-bars > * {
  position: fixed;
  z-index: 100000;
  pointer-events: none;
}

/* Black on a light background and white on a dark one, since StatusBar does nothing in a browser. */
.status-time,
.status-icons,
.home-indicator {
  backdrop-filter: grayscale(1) invert(1) contrast(100);
}

.status-time,
.status-icons {
  top: calc(var(--inset-top) * 0.55 - 8px);
  width: 48px;
  height: 16px;
}

.status-time {
  left: calc(var(--inset-top) * 0.68);
  clip-path: url(#status-time);
}

.status-icons {
  right: calc(var(--inset-top) * 0.55);
  clip-path: url(#status-icons);
}

#status-time {
  font: 15px PlusJakartaSans-SemiBold;
}

.home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
}

/* Phones of this height have a home button and no notch. */
@media (max-height: 740px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }

  #status-time {
    font-size: 13px;
  }

  .home-indicator {
    display: none;
  }
}
