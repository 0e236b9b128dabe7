import type { AnalyseResponse } from 'domain/api';
import type { SessionMetadata } from 'domain/session';

import { createDeferred } from '../../fakes/createDeferred';
import type { TestClient } from './createTestClient';
import type { TestServer } from './startTestServer';

/**
 * Submits a session and resolves once its call holds the lease. The analysis stays
 * pending until the returned function is called; later analyses are not held.
 */
export async function startHeldAnalysis(
  { analyser }: TestServer,
  client: TestClient,
  metadata?: Partial<SessionMetadata>,
): Promise<() => Promise<AnalyseResponse>> {
  const start = createDeferred();
  const release = createDeferred();
  analyser.intercept((_input, callHandler) => {
    start.resolve();
    return release.promise.then(callHandler);
  });

  const response = client.submitSession(metadata);
  await start.promise;
  analyser.restore();

  return function finishAnalysis() {
    release.resolve();
    return response;
  };
}
