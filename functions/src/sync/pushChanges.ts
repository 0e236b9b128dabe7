import { isDeepStrictEqual } from 'node:util';

import { FieldValue } from 'firebase-admin/firestore';

import type { ApiRequest, SyncResponse } from 'domain/api';
import type { EpochMs } from 'domain/calendar';
import { isValidPracticeDate } from 'domain/dateValidity';
import { type DailyDraw, mergeDraws } from 'domain/draw';
import { type Goal, goalSchema } from 'domain/goal';
import { applyProfileChanges, type Profile, type User } from 'domain/user';

import type { AccountTransaction } from '../firestore/accountTransaction';
import { toDraw, toGoal } from '../firestore/documents';

async function readGoal({
  transaction,
  references,
}: AccountTransaction): Promise<Goal | null> {
  const document = (await transaction.get(references.goal)).data();
  return document ? toGoal(document) : null;
}

/** Merges `draws` with the stored draws, and returns the results that differ from them. */
async function findChangedDraws(
  { transaction, references }: AccountTransaction,
  draws: DailyDraw[],
): Promise<DailyDraw[]> {
  if (draws.length === 0) {
    return [];
  }
  const dates = [...new Set(draws.map(draw => draw.date))];
  const snapshots = await transaction.getAll(
    ...dates.map(date => references.draws.doc(date)),
  );

  return snapshots.flatMap(snapshot => {
    const pushedDraw = draws
      .filter(draw => draw.date === snapshot.id)
      .reduce(mergeDraws);
    const document = snapshot.data();
    const storedDraw = document && toDraw(document);
    // Merging a new draw with itself derives `completed` instead of trusting the phone.
    const mergedDraw = mergeDraws(storedDraw ?? pushedDraw, pushedDraw);
    return isDeepStrictEqual(mergedDraw, storedDraw) ? [] : [mergedDraw];
  });
}

function saveProfile(
  { transaction, references, user }: AccountTransaction,
  changes: Partial<Profile>,
): User {
  const changedUser = applyProfileChanges(user, changes);
  if (!isDeepStrictEqual(changedUser, user)) {
    transaction.update(references.user, {
      ...changes,
      walkthroughStep: changedUser.walkthroughStep,
      walkthroughDone: changedUser.walkthroughDone,
      updatedAt: FieldValue.serverTimestamp(),
    });
  }
  return changedUser;
}

/** Returns null, and stores nothing, until both fields of the goal are known. */
function saveGoal(
  { transaction, references }: AccountTransaction,
  storedGoal: Goal | null,
  changes: Partial<Goal>,
): Goal | null {
  const goal = goalSchema.safeParse({ ...storedGoal, ...changes }).data ?? null;
  if (goal && !isDeepStrictEqual(goal, storedGoal)) {
    transaction.set(references.goal, {
      ...goal,
      updatedAt: FieldValue.serverTimestamp(),
    });
  }
  return goal;
}

/** Applies a phone's changes, writing only the documents that differ. */
export async function pushChanges(
  account: AccountTransaction,
  request: ApiRequest<'syncAccount'>,
  now: EpochMs,
): Promise<Pick<SyncResponse, 'user' | 'goal' | 'refusedDrawDates'>> {
  const hasValidDate = (draw: DailyDraw) =>
    isValidPracticeDate(draw.date, account.user.createdAt, now);
  const [storedGoal, changedDraws] = await Promise.all([
    readGoal(account),
    findChangedDraws(account, request.draws.filter(hasValidDate)),
  ]);

  changedDraws.forEach(draw => account.saveDraw(draw));
  return {
    user: saveProfile(account, request.profile),
    goal: saveGoal(account, storedGoal, request.goal),
    refusedDrawDates: request.draws
      .filter(draw => !hasValidDate(draw))
      .map(draw => draw.date),
  };
}
