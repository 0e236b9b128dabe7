// Worker threads do not inherit the TypeScript transform of Jest or tsx.
require('tsx/cjs');

const {
  alignWords,
  measureFrames,
} = require('../../functions/src/analysis/speech/speechWorker.ts');

module.exports = { alignWords, measureFrames };
