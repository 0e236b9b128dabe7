import dayjs from 'dayjs';

import { getDailyWord } from 'content/dailyEntries';
import { getDevAiSettings } from 'dev/servers/ai/aiSettings';
import { startAiServer } from 'dev/servers/ai/startAiServer';
import { createSourceSpeechAnalyser } from 'dev/speech/createSourceSpeechAnalyser';
import { createAiService } from 'functions/src/analysis/ai/createAiService';
import { createRecordingAnalyser } from 'functions/src/analysis/createRecordingAnalyser';
import type { AnalysisResult } from 'functions/src/analysis/RecordingAnalyser';

import type { AnalyseArguments } from './readArguments';

/** Runs the production analysis against the configured AI service, or else the fake one. */
export async function analyseFile({
  recordingPath,
  transcript,
  challenge,
}: AnalyseArguments): Promise<AnalysisResult> {
  const aiServer = await startAiServer();
  const speechAnalyser = createSourceSpeechAnalyser();
  try {
    if (transcript !== null) {
      await aiServer.registerTranscript(recordingPath, transcript);
    }
    const settings = getDevAiSettings(process.env, aiServer.baseUrl);
    const aiService = createAiService(settings, console);
    const analyser = createRecordingAnalyser({ aiService, speechAnalyser });
    return await analyser.analyseRecording({
      sessionId: 'local',
      filePath: recordingPath,
      challenge,
      dailyWord: getDailyWord(dayjs().format('YYYY-MM-DD')).word,
    });
  } finally {
    await Promise.all([aiServer.close(), speechAnalyser.close()]);
  }
}
