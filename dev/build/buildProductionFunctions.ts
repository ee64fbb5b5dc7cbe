import { runMain } from '../process/runMain';
import { buildFunctions, PRODUCTION_FUNCTIONS } from './buildFunctions';

runMain(() => buildFunctions(PRODUCTION_FUNCTIONS));
