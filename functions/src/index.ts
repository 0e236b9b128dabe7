import { join } from 'node:path';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getStorage } from 'firebase-admin/storage';
import { logger } from 'firebase-functions/logger';
import {
  defineInt,
  defineSecret,
  defineString,
} from 'firebase-functions/params';
import { GoogleAuth } from 'google-auth-library';

import { createAiService } from './analysis/ai/createAiService';
import { createRecordingAnalyser } from './analysis/createRecordingAnalyser';
import type { RecordingAnalyser } from './analysis/RecordingAnalyser';
import { createSpeechAnalyser } from './analysis/speech/createSpeechAnalyser';
import { createSmtpMailer } from './auth/createSmtpMailer';
import { APPLE_ROOT_FINGERPRINT } from './billing/appStore/verifySignedPayload';
import { createStoreVerifier } from './billing/createStoreVerifier';
import {
  PLAY_API_SCOPE,
  PLAY_API_URL,
} from './billing/play/fetchPlaySubscription';
import { createFunctions } from './createFunctions';
import { createStorageBucket } from './media/createStorageBucket';
import type { ServerServices } from './ServerServices';

const MIN_HASH_KEY_LENGTH = 32;

// functions/.env.example documents each parameter and secret.
const aiBaseUrl = defineString('AI_BASE_URL');
const aiScoringModel = defineString('AI_SCORING_MODEL');
const aiTranscriptionModel = defineString('AI_TRANSCRIPTION_MODEL');
const appAppleId = defineInt('APP_APPLE_ID');
const mailFrom = defineString('MAIL_FROM');
const mediaBucket = defineString('MEDIA_BUCKET');

const aiApiKey = defineSecret('AI_API_KEY');
const signInHashKey = defineSecret('SIGN_IN_HASH_KEY');
const smtpUrl = defineSecret('SMTP_URL');

initializeApp();

const playAuth = new GoogleAuth({ scopes: PLAY_API_SCOPE });
let recordingAnalyser: RecordingAnalyser | undefined;

/** The requests of an instance share one analyser, and so its worker threads. */
function getRecordingAnalyser(): RecordingAnalyser {
  recordingAnalyser ??= createRecordingAnalyser({
    aiService: createAiService(
      {
        baseUrl: aiBaseUrl.value(),
        apiKey: aiApiKey.value(),
        transcriptionModel: aiTranscriptionModel.value(),
        scoringModel: aiScoringModel.value(),
      },
      logger,
    ),
    speechAnalyser: createSpeechAnalyser({
      workerPath: join(__dirname, 'speechWorker.js'),
    }),
  });
  return recordingAnalyser;
}

function readHashKey(): string {
  const hashKey = signInHashKey.value();
  if (hashKey.length < MIN_HASH_KEY_LENGTH) {
    throw new Error(
      `SIGN_IN_HASH_KEY must have at least ${MIN_HASH_KEY_LENGTH} characters, got ${hashKey.length}`,
    );
  }
  return hashKey;
}

/** A service that needs a secret is a getter, because a function can read only its own secrets. */
function getServices(): ServerServices {
  return {
    auth: getAuth(),
    bucket: createStorageBucket(getStorage().bucket(mediaBucket.value())),
    clock: Date,
    firestore: getFirestore(),
    get hashKey() {
      return readHashKey();
    },
    get mailer() {
      return createSmtpMailer({ url: smtpUrl.value(), from: mailFrom.value() });
    },
    get recordingAnalyser() {
      return getRecordingAnalyser();
    },
    storeVerifier: createStoreVerifier({
      appStore: {
        appAppleId: appAppleId.value(),
        rootFingerprint: APPLE_ROOT_FINGERPRINT,
      },
      play: { apiUrl: PLAY_API_URL, auth: playAuth, clock: Date },
    }),
  };
}

export const {
  requestCode,
  verifyCode,
  syncAccount,
  createUploadUrl,
  createDownloadUrl,
  analyseSession,
  getFeedback,
  deleteSession,
  deleteAccount,
  validateStoreTransaction,
  handleAppStoreNotification,
  recheckPlayPurchases,
  cleanUpDeletedData,
} = createFunctions(getServices, {
  requestCode: [signInHashKey, smtpUrl],
  verifyCode: [signInHashKey],
  analyseSession: [aiApiKey],
  deleteAccount: [signInHashKey],
});
