/**
 * The settings of release builds, which refuse to start while one is empty. Debug builds
 * and `npm run dev` read none of them. Every value ships in the app, so none is a secret.
 */
export const releaseConfig = {
  /** Firebase console > Project settings > General > the web app's configuration. */
  firebase: {
    apiKey: '',
    projectId: '',
  },
  /** Sentry > Project settings > Client Keys. */
  sentry: {
    dsn: '',
  },
  /** Public HTTPS pages. */
  legalUrls: {
    terms: '',
    privacy: '',
  },
};
