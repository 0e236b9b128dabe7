import { listenOnLoopback } from 'dev/servers/listen';

import { checkPrerequisites } from './checkPrerequisites';

it.each(['Node.js', 'Java', 'Firebase CLI', 'ffmpeg'])(
  'names %s when it is not on PATH',
  async name => {
    await expect(checkPrerequisites({}, { PATH: __dirname })).rejects.toThrow(
      name,
    );
  },
);

it('names a port that is in use', async () => {
  const server = await listenOnLoopback(() => {});

  const result = checkPrerequisites({ preview: server.port }).finally(
    server.close,
  );

  await expect(result).rejects.toThrow(
    `Ports in use: ${server.port} (preview).`,
  );
});
