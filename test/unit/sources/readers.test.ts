import { formatGridReference } from '@/domain/geo/nationalGrid';
import { readCodePoint } from '@/scripts/sources/codePoint';
import { readAccessLand, readParkBoundary } from '@/scripts/sources/geoJson';
import { readOpenNames } from '@/scripts/sources/openNames';
import { readTerrain50 } from '@/scripts/sources/terrain50';
import { sampleTerrainM } from '@/scripts/sources/terrainSampling';
import {
  createSquare,
  createTerrainEntries,
  encodePolygons,
  encodeZip,
  formatOpenNamesRow,
} from '@/test/support/sourceFiles';
import { createTemporaryFile, type FileContents } from '@/test/support/temporaryDirectory';

const createArchive = (files: FileContents) => createTemporaryFile(encodeZip(files));

describe('Terrain 50', () => {
  it('positions the tiles of the map, with their rows from north to south', async () => {
    const { content: terrain } = await readTerrain50(createArchive(createTerrainEntries()));

    expect(sampleTerrainM(terrain, 415_025, 390_000 - 25 - 3 * 50)).toBe(410 + 3);
  });

  it('does not open a tile that is off the map', async () => {
    const archivePath = createArchive({ ...createTerrainEntries(), 'data/nn17_OST50GRID_20240517.zip': 'unreadable' });

    await expect(readTerrain50(archivePath)).resolves.toHaveProperty('date', '2024-05-17');
  });

  it('names a position that no tile covers', async () => {
    await expect(readTerrain50(createArchive({}))).rejects.toThrow('no tile gives a height at easting 386025');
  });
});

describe('Open Names', () => {
  const edaleRow = formatOpenNamesRow('Edale', 'populatedPlace,Village', 412_350, 385_650);
  const readNames = async (files: FileContents) =>
    (await readOpenNames(createArchive(files))).content.map(({ name }) => name);

  it('converts a row to WGS84', async () => {
    const { content } = await readOpenNames(createArchive({ 'Data/SK08.csv': edaleRow }));

    expect(formatGridReference(content[0].point, 6)).toBe('SK 123 856');
  });

  it('reads a quoted name after a byte order mark, in an upper-case directory', async () => {
    const row = formatOpenNamesRow('"Nab, The"', 'landform,Hill Or Mountain', 412_500, 386_600);

    expect(await readNames({ 'DATA/SK08.csv': `\uFEFF${row}` })).toEqual(['Nab, The']);
  });

  it('skips postcodes', async () => {
    const postcodeRow = formatOpenNamesRow('S33 7ZA', 'other,Postcode', 412_300, 385_600);

    expect(await readNames({ 'Data/SK08.csv': postcodeRow + edaleRow + postcodeRow })).toEqual(['Edale']);
  });

  it('does not parse a tile that is off the map', async () => {
    expect(await readNames({ 'Data/NN06.csv': '"unclosed', 'Data/SK08.csv': edaleRow })).toEqual(['Edale']);
  });

  it('names an entry whose bytes are damaged', async () => {
    const bytes = Buffer.from(encodeZip({ 'Data/SK08.csv': edaleRow }));
    bytes.write('X', bytes.indexOf('Edale'));

    await expect(readOpenNames(createTemporaryFile(bytes))).rejects.toThrow('Data/SK08.csv fails its CRC-32 check');
  });
});

describe('Code-Point Open', () => {
  async function readCodes(...rows: string[]): Promise<string[]> {
    const { content } = await readCodePoint(createArchive({ 'Data/CSV/s.csv': rows.join('\r\n') }));

    return content.map(({ code }) => code);
  }

  it('formats every postcode with one space', async () => {
    expect(await readCodes('"S1  1AA",10,435732,387312', '"SK170AA",10,412800,360400')).toEqual(['S1 1AA', 'SK17 0AA']);
  });

  it('skips a postcode that has no position', async () => {
    expect(await readCodes('"S1 9ZZ",90,0,0', '"S33 7ZA",10,412300,385600')).toEqual(['S33 7ZA']);
  });

  it('skips a postcode that is off the map', async () => {
    expect(await readCodes('"S80 1AA",10,458500,378800', '"S33 7ZA",10,412300,385600')).toEqual(['S33 7ZA']);
  });
});

describe('GeoJSON', () => {
  const square = createSquare(0, 0, 1000);

  it('selects the Peak District among national parks', async () => {
    const parks = encodePolygons({ Dartmoor: createSquare(2000, 0, 1000), 'Peak District National Park': square });

    expect(await readParkBoundary(createTemporaryFile(parks))).toEqual([square]);
  });

  it('keeps the parts of a multipolygon that reach the map', async () => {
    const geometry = { type: 'MultiPolygon', coordinates: [[square], [createSquare(90_000, 0, 1000)]] };
    const filePath = createTemporaryFile(JSON.stringify({ features: [{ geometry }] }));

    expect(await readAccessLand(filePath)).toEqual([[square]]);
  });

  it('rejects coordinates that are not WGS84', async () => {
    const filePath = createTemporaryFile(encodePolygons({ Moor: square.map(() => [412_000, 385_000]) }));

    await expect(readAccessLand(filePath)).rejects.toThrow('must be WGS84');
  });
});
