import { afterEach } from 'vitest';
import { createIndexChecker } from './indexChecker';

const indexChecker = createIndexChecker();
indexChecker.watchAdminQueries();
afterEach(indexChecker.assertNoMissingIndexes);
