import { runForkedServer } from './forkServer';

void runForkedServer(async () => {
  // Vite is an ES module.
  const { createServer } = await import('vite');
  const server = await createServer({
    configFile: 'dev/preview/vite.config.mts',
  });
  await server.listen();
});
