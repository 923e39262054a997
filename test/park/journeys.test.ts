import { PARK_DATA_DIRECTORY } from '@/scripts/build/projectPaths';
import { setUpBrowserApp } from '@/test/support/browserApp';
import { defineCoreJourneyTests } from '@/test/support/coreJourneys';

defineCoreJourneyTests(setUpBrowserApp(PARK_DATA_DIRECTORY));
