import { badgeArtStage } from '@/scripts/art/badgeArtStage';
import { rightsOfWayStage } from '@/scripts/coverage/rightsOfWayStage';
import { gazetteerStage } from '@/scripts/gazetteer/gazetteerStage';
import { graphStage } from '@/scripts/graph/graphStage';
import { carParksStage } from '@/scripts/records/carParksStage';
import { featuresStage } from '@/scripts/records/featuresStage';
import { heightGridStage } from '@/scripts/records/heightGridStage';
import { summitsStage } from '@/scripts/records/summitsStage';
import { tilesStage } from '@/scripts/tiles/tilesStage';
import { badgeRoutesStage } from '@/scripts/walks/badgeRoutesStage';
import { walksStage } from '@/scripts/walks/walksStage';

import { sourcesStage } from './sourcesStage';
import type { ListedStage } from './types';

/** Each stage comes after its dependencies. Tiles take longest, so their workers start first. */
export const STAGES: ListedStage[] = [
  { ...sourcesStage, entryPaths: ['scripts/build/sourcesStage.ts'] },
  { ...summitsStage, entryPaths: ['scripts/records/summitsStage.ts'] },
  { ...featuresStage, entryPaths: ['scripts/records/featuresStage.ts'] },
  { ...carParksStage, entryPaths: ['scripts/records/carParksStage.ts'] },
  { ...tilesStage, entryPaths: ['scripts/tiles/tilesStage.ts', 'scripts/tiles/blockWorker.ts'] },
  { ...heightGridStage, entryPaths: ['scripts/records/heightGridStage.ts'] },
  { ...graphStage, entryPaths: ['scripts/graph/graphStage.ts'] },
  { ...walksStage, entryPaths: ['scripts/walks/walksStage.ts'] },
  { ...badgeRoutesStage, entryPaths: ['scripts/walks/badgeRoutesStage.ts'] },
  { ...badgeArtStage, entryPaths: ['scripts/art/badgeArtStage.ts'] },
  { ...rightsOfWayStage, entryPaths: ['scripts/coverage/rightsOfWayStage.ts'] },
  { ...gazetteerStage, entryPaths: ['scripts/gazetteer/gazetteerStage.ts'] },
];
