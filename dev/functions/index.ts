// First, because the emulator's discovery process does not inherit these variables.
import '../emulators/loopbackEnvironment';

import path from 'node:path';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createAiService } from 'functions/src/analysis/ai/createAiService';
import { createRecordingAnalyser } from 'functions/src/analysis/createRecordingAnalyser';
import { createSpeechAnalyser } from 'functions/src/analysis/speech/createSpeechAnalyser';
import { createSmtpMailer } from 'functions/src/auth/createSmtpMailer';
import { createFunctions } from 'functions/src/createFunctions';
import type { ServerServices } from 'functions/src/ServerServices';

import { getAdminAppOptions } from '../emulators/adminApp';
import { fakeStoreVerifier } from '../fakes/billing/fakeStoreVerifier';
import { getLoopbackUrl, LOOPBACK_HOST, PORTS } from '../ports';
import { getDevAiSettings } from '../servers/ai/aiSettings';
import { connectBucket } from '../servers/bucket/connectBucket';
import { CLOCK_FILE_NAME, createSharedClock } from './sharedClock';

initializeApp(getAdminAppOptions());

const aiSettings = getDevAiSettings(
  process.env,
  `${getLoopbackUrl(PORTS.ai)}/v1`,
);

const services: ServerServices = {
  auth: getAuth(),
  bucket: connectBucket(getLoopbackUrl(PORTS.bucket)),
  clock: createSharedClock(path.join(__dirname, CLOCK_FILE_NAME)),
  firestore: getFirestore(),
  hashKey: 'development-hash-key',
  mailer: createSmtpMailer({
    url: `smtp://${LOOPBACK_HOST}:${PORTS.smtp}`,
    from: 'Spoke <hello@spoke.test>',
  }),
  recordingAnalyser: createRecordingAnalyser({
    aiService: createAiService(aiSettings, console),
    speechAnalyser: createSpeechAnalyser({
      workerPath: path.join(__dirname, 'speechWorker.js'),
    }),
  }),
  storeVerifier: fakeStoreVerifier,
};

// No secret is declared: the emulator would request its value from Secret Manager.
module.exports = createFunctions(() => services);
