import { buildFunctions, PRODUCTION_FUNCTIONS } from './functionsBundle';

void buildFunctions(PRODUCTION_FUNCTIONS);
