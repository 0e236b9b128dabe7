import type { Firestore } from 'firebase-admin/firestore';
import pLimit from 'p-limit';

import { createFakeServices } from 'dev/fakes/createFakeServices';
import { signInToAccount } from 'dev/fakes/signInToAccount';
import { createSeedAccount } from 'dev/seed/createSeedAccount';
import type { User } from 'domain/user';
import { createRecordingAnalyser } from 'functions/src/analysis/createRecordingAnalyser';
import type { SpeechAnalyser } from 'functions/src/analysis/speech/SpeechAnalyser';

import { startTestServer } from '../server/startTestServer';
import { createFaultSource } from './createFaultSource';
import { createMediaFactory } from './createMediaFactory';
import { createScheduler } from './createScheduler';
import { createStallingApi } from './createStallingApi';
import { type FaultyPhone, launchFaultyPhone } from './launchFaultyPhone';
import { startFaultyAiServers } from './startFaultyAiServers';

/** Alignment is the slowest step of an analysis, and no injected fault affects it. */
const speechAnalyser: SpeechAnalyser = {
  measureSpeech: async () => ({
    alignedWords: null,
    pauses: [],
    pitchSdSemitones: null,
    waveformPeaks: [],
  }),
};

/**
 * Transactions are serialisable, so running one at a time removes no outcome. The emulator
 * takes seconds to resolve each conflict, also between the queries of different accounts.
 */
function serialiseTransactions(firestore: Firestore): Firestore {
  const limitConcurrency = pLimit(1);
  const serialised: Firestore = Object.create(firestore);
  serialised.runTransaction = (operation, options) =>
    limitConcurrency(() => firestore.runTransaction(operation, options));
  return serialised;
}

/** Starts a server and injects the faults of `seed` into its phones. Turns on Jest's fake timers. */
export async function startFaultSimulation(seed: string) {
  const server = await startTestServer();
  server.services.firestore = serialiseTransactions(server.services.firestore);
  const ai = await startFaultyAiServers();
  const getFileBytes = await createMediaFactory(ai.servers.healthy);
  const { createPhoneFaults, ...faultControls } = createFaultSource(seed);
  const scheduler = createScheduler(server.clock);
  const scoredSessionIds: string[] = [];

  async function addPhone(user: Partial<User>): Promise<FaultyPhone> {
    const account = createSeedAccount({ user });
    const drawFault = createPhoneFaults(account.user.id);
    const recordingAnalyser = createRecordingAnalyser({
      aiService: ai.connectAiService(drawFault),
      speechAnalyser,
    });
    const serverApi = createStallingApi({
      uid: account.user.id,
      services: { ...server.services, recordingAnalyser },
      scheduler,
      drawFault,
      onScore: sessionId => scoredSessionIds.push(sessionId),
    });

    const services = createFakeServices({ clock: server.clock });
    await server.addAccount(account);
    await signInToAccount(services, account);
    return launchFaultyPhone(services, {
      serverApi,
      scheduler,
      drawFault,
      getFileBytes,
    });
  }

  return {
    ...faultControls,
    server,
    aiServers: ai.servers,
    /** One entry per analysis that yielded a score without having stalled. */
    scoredSessionIds,
    addPhone,
    advanceTime: scheduler.advanceTime,
    getFileBytes,
    async close() {
      jest.useRealTimers();
      await Promise.all([server.close(), ai.close()]);
    },
  };
}
