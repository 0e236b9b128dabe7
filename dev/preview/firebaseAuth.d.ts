import type { Persistence } from 'firebase/auth';

// tsconfig.json selects the React Native declarations of Firebase Auth, which lack this export.
declare module 'firebase/auth' {
  export const browserLocalPersistence: Persistence;
}
