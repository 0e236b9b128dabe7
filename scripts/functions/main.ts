import { buildFunctions, PRODUCTION_FUNCTIONS } from './functionsBundle';
import { writeLockfile } from './writeLockfile';

void buildFunctions(PRODUCTION_FUNCTIONS).then(() =>
  writeLockfile(PRODUCTION_FUNCTIONS.outputDirectory),
);
