import { useState } from 'react';

import { fetchSampleRecording } from 'dev/samples/sampleClient';
import { CONTROL_URL } from 'dev/servers/control/controlClient';

import { saveCustomAnswer } from '../adapters/recorder/customAnswer';
import { updateSettings } from '../settings';
import { ActionButton } from './ActionButton';

async function selectCustomAnswer(
  recording: File | undefined,
  transcript: string,
): Promise<void> {
  if (!recording) {
    throw new Error('Choose a recording first.');
  }
  const source = { recording, transcript };
  // Reports a damaged file now, and not at the end of the next recording.
  await fetchSampleRecording(CONTROL_URL, {
    durationSec: 1,
    kind: 'audio',
    source,
  });
  await saveCustomAnswer(source);
  await updateSettings({ answer: 'custom' });
}

export function CustomAnswerForm() {
  const [recording, setRecording] = useState<File>();
  const [transcript, setTranscript] = useState('');
  return (
    <details>
      <summary>Use your own recording and transcript</summary>
      <div className="stack">
        <input
          type="file"
          aria-label="Recording file"
          accept="audio/*,video/*"
          onChange={({ target }) => setRecording(target.files?.[0])}
        />
        <textarea
          aria-label="Transcript"
          placeholder="What is said in the recording"
          rows={3}
          value={transcript}
          onChange={({ target }) => setTranscript(target.value)}
        />
        <ActionButton
          label="Use as the answer"
          action={() => selectCustomAnswer(recording, transcript)}
        />
      </div>
    </details>
  );
}
