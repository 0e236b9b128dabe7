import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { EpochMs } from 'domain/calendar';

import type { RecordingAnalyser } from './analysis/RecordingAnalyser';
import type { Mailer } from './auth/Mailer';
import type { StoreVerifier } from './billing/StoreVerifier';
import type { MediaBucket } from './media/MediaBucket';

/** Everything that an entry point injects into the functions. */
export interface ServerServices {
  auth: Auth;
  bucket: MediaBucket;
  clock: { now(): EpochMs };
  firestore: Firestore;
  /** The HMAC key for sign-in codes and for e-mail and IP addresses in document ids. */
  hashKey: string;
  mailer: Mailer;
  recordingAnalyser: RecordingAnalyser;
  storeVerifier: StoreVerifier;
}
