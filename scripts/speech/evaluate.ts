import { createSourceSpeechAnalyser } from 'dev/speech/createSourceSpeechAnalyser';

import { measureAccuracy } from './measureAccuracy';
import { measureCost } from './measureCost';
import { runCorpusCommand } from './runCorpusCommand';

runCorpusCommand('eval:speech', async directory => {
  const analyser = createSourceSpeechAnalyser();
  try {
    console.log((await measureCost(analyser, directory)).join('\n'));
    console.log((await measureAccuracy(analyser, directory)).join('\n'));
  } finally {
    await analyser.close();
  }
});
