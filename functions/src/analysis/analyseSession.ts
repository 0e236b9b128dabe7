import { join } from 'node:path';

import { getDailyWord } from 'content/dailyEntries';
import type { AnalyseResponse, ApiRequest } from 'domain/api';

import { runAccountTransaction } from '../firestore/accountTransaction';
import { logErrorWithoutMessage } from '../logError';
import type { MediaBucket } from '../media/MediaBucket';
import { getObjectName } from '../media/objectNames';
import type { ServerServices } from '../ServerServices';
import { withTemporaryDirectory } from '../withTemporaryDirectory';
import { acquireLease, type LeasedAnalysis } from './acquireLease';
import { commitAnalysis } from './commitAnalysis';
import type { AnalysisResult, RecordingAnalyser } from './RecordingAnalyser';

/** The fault may have followed the transcription, so that counts towards the daily limit. */
const SERVER_FAULT_RESULT: AnalysisResult = {
  status: 'failed',
  reason: 'scoring_failed',
  wasTranscribed: true,
};

function analyseObject(
  bucket: MediaBucket,
  recordingAnalyser: RecordingAnalyser,
  objectName: string,
  { session, challenge }: LeasedAnalysis,
): Promise<AnalysisResult> {
  return withTemporaryDirectory(async directory => {
    const filePath = join(directory, 'recording');
    await bucket.downloadObject(objectName, filePath);
    return recordingAnalyser.analyseRecording({
      sessionId: session.id,
      filePath,
      challenge,
      dailyWord: getDailyWord(session.date).word,
    });
  });
}

export async function analyseSession(
  services: ServerServices,
  uid: string,
  { session, sourceKind }: ApiRequest<'analyseSession'>,
): Promise<AnalyseResponse> {
  // Reading `recordingAnalyser` throws for invalid AI settings, so it precedes the lease.
  const { bucket, clock, firestore, recordingAnalyser } = services;
  const objectName = getObjectName(uid, session.id, sourceKind);
  const isUploaded = await bucket.hasObject(objectName);

  const analysis = await runAccountTransaction(firestore, uid, account =>
    acquireLease(account, session, isUploaded, clock.now()),
  );
  if (analysis.status !== 'leased') {
    return analysis;
  }

  const result = await analyseObject(
    bucket,
    recordingAnalyser,
    objectName,
    analysis,
  ).catch((error: unknown) => {
    logErrorWithoutMessage(`Analysis of session ${session.id} failed`, error);
    return SERVER_FAULT_RESULT;
  });
  return runAccountTransaction(firestore, uid, account =>
    commitAnalysis(account, analysis, result, clock.now()),
  );
}
