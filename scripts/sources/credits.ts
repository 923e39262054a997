import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ETHELS_CREDIT } from '@/data/ethels';
import type { SourceCredit } from '@/domain/park/types';

import type { OsmExtract } from './osm/osmExtract';

const OPEN_GOVERNMENT_LICENCE =
  'Contains public sector information licensed under the Open Government Licence v3.0 ' +
  '(nationalarchives.gov.uk/doc/open-government-licence/version/3).';

const OPEN_MAP_TILES_CREDIT: SourceCredit = {
  name: 'OpenMapTiles',
  date: null,
  attribution: 'Tile schema © OpenMapTiles, CC BY 4.0.',
};

const DEFINITIVE_MAP_CREDIT: SourceCredit = {
  name: 'Rights of way',
  date: null,
  attribution: `Source: local highway authority definitive maps, via rowmaps.com. ${OPEN_GOVERNMENT_LICENCE}`,
};

const GEONAMES_CREDIT: SourceCredit = {
  name: 'GeoNames',
  date: null,
  attribution: 'Station names from GeoNames, CC BY 4.0 (geonames.org).',
};

interface CreditedSources {
  directory: string;
  extracts: OsmExtract[];
  dates: Record<'terrain' | 'openNames' | 'codePoint', string | null>;
  hasRasterSheets: boolean;
}

function formatCopyright(publisher: string, holder: string, date: string | null): string {
  const year = date ? ` ${date.slice(0, 4)}` : '';

  return `Contains ${publisher} data © ${holder} copyright and database right${year}.`;
}

/** An archive compiled from several releases is dated by the latest. The directory's README lists all their years. */
function readStatedCopyright(directory: string): string | undefined {
  const readmePath = path.join(directory, 'README.md');
  if (!existsSync(readmePath)) return undefined;

  return /Contains OS data © Crown copyright and database right [\d, ]+\./.exec(readFileSync(readmePath, 'utf8'))?.[0];
}

/**
 * An extract that is not a direct copy of OpenStreetMap marks what was merged into it with source tags. One with
 * definitive map paths was reconstructed from OpenMapTiles vector tiles, which carry no rights of way.
 */
function findMergedCredits(extracts: OsmExtract[]): SourceCredit[] {
  const compiledExtracts = extracts.filter((extract) => !extract.isReplicated);
  const hasSource = (source: string) =>
    compiledExtracts.some(({ points, ways }) => [...points, ...ways].some(({ tags }) => tags.source === source));

  return [
    ...(hasSource('definitive_map') ? [DEFINITIVE_MAP_CREDIT, OPEN_MAP_TILES_CREDIT] : []),
    ...(hasSource('GeoNames') ? [GEONAMES_CREDIT] : []),
  ];
}

export function createCredits({ directory, extracts, dates, hasRasterSheets }: CreditedSources): SourceCredit[] {
  const [oldestOsmDate = null] = extracts.flatMap((extract) => extract.date ?? []).sort();
  const openNamesCopyright = readStatedCopyright(directory) ?? formatCopyright('OS', 'Crown', dates.openNames);

  return [
    { name: 'OS Terrain 50', date: dates.terrain, attribution: formatCopyright('OS', 'Crown', dates.terrain) },
    { name: 'OS Open Names', date: dates.openNames, attribution: openNamesCopyright },
    ...(hasRasterSheets
      ? [{ name: 'OS raster map', date: null, attribution: formatCopyright('OS', 'Crown', null) }]
      : []),
    {
      name: 'Code-Point Open',
      date: dates.codePoint,
      attribution: [
        formatCopyright('OS', 'Crown', dates.codePoint),
        formatCopyright('Royal Mail', 'Royal Mail', dates.codePoint),
        formatCopyright('National Statistics', 'Crown', dates.codePoint),
      ].join(' '),
    },
    {
      name: 'OpenStreetMap',
      date: oldestOsmDate,
      attribution: '© OpenStreetMap contributors, ODbL (openstreetmap.org/copyright).',
    },
    ...findMergedCredits(extracts),
    { name: 'Access land', date: null, attribution: `Source: Natural England. ${OPEN_GOVERNMENT_LICENCE}` },
    {
      name: 'Park boundary',
      date: null,
      attribution: `Source: Office for National Statistics. ${OPEN_GOVERNMENT_LICENCE}`,
    },
    ETHELS_CREDIT,
  ];
}
