/* eslint-env es2020 */
const speechWorker = require('./speechWorker');

/** The first transcript word selects a fault: "crash" exits the thread and "hang" blocks it. */
function alignWords(input) {
  if (input.words[0] === 'crash') {
    process.exit(1);
  }
  if (input.words[0] === 'hang') {
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  }
  return speechWorker.alignWords(input);
}

module.exports = { alignWords, measureFrames: speechWorker.measureFrames };
