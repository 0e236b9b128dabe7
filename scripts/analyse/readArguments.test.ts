import { getSamplePaths } from 'dev/samples/sample';
import { setUpMediaFiles } from 'dev/testing/analysis/setUpMediaFiles';

import { readArguments } from './readArguments';

const { audioPath } = getSamplePaths('steady');
const { saveFile } = setUpMediaFiles();

describe('readArguments', () => {
  it('removes the byte order mark of a transcript', async () => {
    const filePath = await saveFile('bom.txt', '\uFEFFcafé');

    const { transcript } = readArguments([audioPath, '--transcript', filePath]);

    expect(transcript).toBe('café');
  });

  it.each(['latin1', 'utf16le'])('rejects a %s transcript', async encoding => {
    const filePath = await saveFile('other.txt', Buffer.from('café', encoding));

    expect(() => readArguments([audioPath, '--transcript', filePath])).toThrow(
      '--transcript must be a UTF-8 text file',
    );
  });

  it.each([
    ['No such file', ['missing.m4a']],
    ['Expected one recording, got 2', [audioPath, audioPath]],
    ["Unknown option '--text'", [audioPath, '--text', 'answer.txt']],
    ['--challenge must be an id', [audioPath, '--challenge', 'other']],
  ])('throws "%s"', (expectedMessage, args) => {
    expect(() => readArguments(args)).toThrow(expectedMessage);
  });
});
