import { spawnSync } from 'node:child_process';

import { cutTranscript, loadSample } from 'dev/samples/sample';
import {
  getSpeechInput,
  setUpMediaFiles,
} from 'dev/testing/analysis/setUpMediaFiles';

const { encodeFile, saveFile } = setUpMediaFiles();

function runAnalyse(...args) {
  return spawnSync('npm', ['run', '-s', 'analyse', '--', ...args], {
    encoding: 'utf8',
    env: { ...process.env, AI_BASE_URL: '', AI_API_KEY: '' },
  });
}

describe('npm run analyse', () => {
  it('prints the Feedback of a recording and its transcript as JSON', async () => {
    const transcript = cutTranscript(loadSample('steady'), 20);

    const { status, stdout } = runAnalyse(
      await encodeFile('my answer.wav', getSpeechInput(20)),
      '--transcript',
      await saveFile('my answer.txt', transcript),
    );

    expect(status).toBe(0);
    expect(JSON.parse(stdout)).toMatchObject({ transcript, wpm: 129 });
  });

  it('exits with 1 and prints the reason of a refusal', async () => {
    const { status, stdout } = runAnalyse(await saveFile('empty.m4a', ''));

    expect(status).toBe(1);
    expect(stdout).toBe('{"error": "invalid_media"}\n');
  });

  it('exits with 2 and prints the usage on stderr without arguments', () => {
    expect(runAnalyse()).toMatchObject({
      status: 2,
      stdout: '',
      stderr: expect.stringContaining('Usage: npm run -s analyse'),
    });
  });
});
