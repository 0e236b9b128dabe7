import type { SessionsById } from '../AccountState';
import { selectSessionsNewestFirst } from '../selectors';
import type { AccountContext } from './AccountContext';
import { loadFeedback } from './sessionContent';

/** Older feedback is cached when it is first opened. */
const RECENT_SESSION_COUNT = 7;

/** Caches the feedback of the recent sessions that a sync delivered, so that it opens offline. */
export async function prefetchFeedback(
  context: AccountContext,
  sessionsBeforeSync: SessionsById,
): Promise<void> {
  const sessionIds = selectSessionsNewestFirst(context.store.getState())
    .slice(0, RECENT_SESSION_COUNT)
    .filter(
      ({ id, status }) =>
        status === 'scored' && sessionsBeforeSync[id]?.status !== 'scored',
    )
    .map(({ id }) => id);
  await Promise.all(sessionIds.map(id => loadFeedback(context, id)));
}
