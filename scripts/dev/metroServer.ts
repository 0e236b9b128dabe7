import { createDevServerMiddleware } from '@react-native-community/cli-server-api';
import { createDevMiddleware } from '@react-native/dev-middleware';
import { loadConfig, runServer } from 'metro';

import { getLoopbackUrl, LOOPBACK_HOST, PORTS } from 'dev/ports';

import { runForkedServer } from './forkServer';

// The same server as `react-native start`, without its two requests at start-up: a
// version check on GitHub and the download of the standalone DevTools application.
void runForkedServer(async () => {
  const config = await loadConfig({ port: PORTS.metro });
  const cliServer = createDevServerMiddleware({
    host: LOOPBACK_HOST,
    port: PORTS.metro,
    watchFolders: config.watchFolders,
  });
  const debuggerServer = createDevMiddleware({
    serverBaseUrl: getLoopbackUrl(PORTS.metro),
    unstable_experiments: { enableStandaloneFuseboxShell: false },
  });
  await runServer(config, {
    host: LOOPBACK_HOST,
    unstable_extraMiddleware: [cliServer.middleware, debuggerServer.middleware],
    websocketEndpoints: {
      ...cliServer.websocketEndpoints,
      ...debuggerServer.websocketEndpoints,
    },
  });
});
