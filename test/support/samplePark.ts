import path from 'node:path';

import { PROJECT_DIRECTORY } from '@/scripts/build/projectPaths';

/** Built by `npm run test:e2e`, apart from generated/park, so that the tests never replace real data. */
export const SAMPLE_PARK_DIRECTORY = path.join(PROJECT_DIRECTORY, 'generated/sample-park');
