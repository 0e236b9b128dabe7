@import '../fonts.css';

:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
  color-scheme: light dark;
  font-synthesis: none;
  text-rendering: geometricPrecision;
  text-wrap-style: pretty;
}

/* Android's `textBreakStrategy="balanced"`, which react-native-web ignores. */
[style*='text-align: center'] {
  text-wrap-style: balance;
}

/* A phone's switch. react-native-web ignores `thumbColor` while the switch is on. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  & > div:nth-child(1) {
    height: 100%;
    border-radius: 16px !important;
  }

  & > div:nth-child(2) {
    top: 5.5px;
    background-color: white !important;
    scale: 1.35;
    translate: 5.5px;
  }

  &:has(:checked) > div:nth-child(2) {
    translate: -5.5px;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

/* The native splash screen, which shows until the app renders its first screen. */
body {
  background: light-dark(#f4f4f5, #0a0a0b)
    url('../../../ios/Spoke/Images.xcassets/SplashLogo.imageset/image@3x.png')
    center / 112px no-repeat;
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

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 100000;
  color: light-dark(black, white);
  pointer-events: none;
}

.always-dark {
  color-scheme: dark;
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
