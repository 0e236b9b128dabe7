import type { SeedAccount } from 'dev/seed/createSeedAccount';
import type { Session } from 'domain/session';
import { calculateSpeakingIndex } from 'domain/speakingIndex';
import { calculateStreak } from 'domain/streak';
import { toCalendarDate } from 'domain/timeZone';
import { createAccountData } from 'store/account/accountData';
import { getSessionDirectory } from 'store/account/localMedia';
import type { LocalRecording } from 'store/AccountState';
import { AccountStorage } from 'store/persistence/AccountStorage';
import { saveActiveUid } from 'store/persistence/activeUid';

import type { FakeServices } from './createFakeServices';
import { getFeedback } from './server/readResults';

/** Older feedback is on the server only. */
const CACHED_FEEDBACK_COUNT = 3;

function writeLocalRecording(
  { fileSystem, recorder }: FakeServices,
  uid: string,
  session: Session,
): LocalRecording {
  const { id, mediaKind: kind, durationSec, receivedAt } = session;
  const { extension, contentType } = recorder.getFileFormat(kind);
  const file = {
    kind,
    contentType,
    path: `${getSessionDirectory(uid, id)}/${kind}.${extension}`,
  };
  fileSystem.files.set(file.path, { durationSec });
  return receivedAt === null
    ? { file, analysisFile: kind === 'audio' ? file : null, uploadedKinds: [] }
    : { file, analysisFile: file, uploadedKinds: [kind] };
}

/**
 * Stores `seed` on the server and on the phone, as after a sign-in and a complete
 * sync. Each session that is not scored also gets its local file.
 */
export async function signInToAccount(
  services: FakeServices,
  seed: SeedAccount,
): Promise<void> {
  const { auth, clock, device, keyValueStorage, server } = services;
  const { user, goal, draws, sessions } = seed;
  const serverAccount = server.addAccount(seed);
  const storage = new AccountStorage(keyValueStorage, user.id);

  await storage.saveData({
    ...createAccountData(user, true),
    goal,
    draws: Object.fromEntries(draws.map(draw => [draw.date, draw])),
    sessions: Object.fromEntries(
      sessions.map(session => [session.id, session]),
    ),
    streak: calculateStreak(
      draws,
      toCalendarDate(clock.now(), device.getTimeZone()),
    ),
    speakingIndex: calculateSpeakingIndex(sessions),
    recordings: Object.fromEntries(
      sessions
        .filter(session => session.status !== 'scored')
        .map(session => [
          session.id,
          writeLocalRecording(services, user.id, session),
        ]),
    ),
    syncCursor: String(serverAccount.changeLog.length),
  });
  for (const session of sessions.slice(-CACHED_FEEDBACK_COUNT)) {
    const response = getFeedback(serverAccount, session.id, clock.now());
    if (response.status === 'found') {
      await storage.saveFeedback(response.feedback);
    }
  }
  await saveActiveUid(keyValueStorage, user.id);
  auth.setUid(user.id);
}
