import express from 'express';
import { OAuth2Client } from 'google-auth-library';

import { listenOnLoopback } from '../../servers/listen';

const ACCESS_TOKEN = 'play-access-token';

/** Serves `purchases.subscriptionsv2.get` on loopback. */
export async function startPlayApi() {
  /** By purchase token: a subscription resource, or an HTTP error status. */
  const responses = new Map<string, object | number>();

  const app = express().get(
    '/androidpublisher/v3/applications/com.spokecoach.app/purchases/subscriptionsv2/tokens/:token',
    (request, response) => {
      const result =
        request.headers.authorization === `Bearer ${ACCESS_TOKEN}`
          ? (responses.get(request.params.token) ?? 404)
          : 401;
      if (typeof result === 'number') {
        response.status(result).json({ error: { code: result } });
      } else {
        response.json(result);
      }
    },
  );
  const { url, close } = await listenOnLoopback(app);

  // A client that already holds a token contacts no token or metadata server.
  const auth = new OAuth2Client({
    credentials: { access_token: ACCESS_TOKEN },
    // The default transport is loaded with a dynamic import, which Jest does not support.
    transporterOptions: { fetchImplementation: fetch },
  });

  return { apiUrl: url, auth, responses, close };
}
