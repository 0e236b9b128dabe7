/** The logo's geometry, shared by the app, the widgets, the icons and the splash screen. */
export const LOGO = {
  viewBox: '0 0 64 64',
  bubblePath: 'M32 4a28 28 0 1 1 0 56H8a4 4 0 0 1-4-4V32A28 28 0 0 1 32 4Z',
  barsPath: 'M18.5 28v8M27.5 19v26M36.5 24v16M45.5 29v6',
  barWidth: 5,
};

export function createLogoSvg(bubbleColor: string, barsColor: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="64" height="64" viewBox="${LOGO.viewBox}">
    <path d="${LOGO.bubblePath}" fill="${bubbleColor}"/>
    <path d="${LOGO.barsPath}" stroke="${barsColor}" stroke-width="${LOGO.barWidth}" stroke-linecap="round"/>
  </svg>`;
}
