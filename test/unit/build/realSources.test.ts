import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildPhoneParkData } from '@/scripts/build/buildPark';
import { createDirectorySources, findSourceDirectory } from '@/scripts/build/realSources';
import { createTemporaryDirectory } from '@/test/support/temporaryDirectory';

const FIRST_DIRECTORY = createTemporaryDirectory();
const SECOND_DIRECTORY = createTemporaryDirectory();
const ABSENT_DIRECTORY = path.join(FIRST_DIRECTORY, 'absent');

it('prefers the configured directory', () => {
  expect(findSourceDirectory(SECOND_DIRECTORY, [FIRST_DIRECTORY])).toBe(SECOND_DIRECTORY);
});

it('rejects a configured directory that does not exist', () => {
  expect(() => findSourceDirectory(ABSENT_DIRECTORY, [FIRST_DIRECTORY])).toThrow(ABSENT_DIRECTORY);
});

it('otherwise takes the first default directory that exists', () => {
  expect(findSourceDirectory('', [ABSENT_DIRECTORY, FIRST_DIRECTORY, SECOND_DIRECTORY])).toBe(FIRST_DIRECTORY);
});

it('finds no directory when none exists', () => {
  expect(findSourceDirectory('', [ABSENT_DIRECTORY])).toBeNull();
});

it('changes the fingerprint when a source file changes', async () => {
  const directory = createTemporaryDirectory({ 'access-land.geojson': '{}' });
  const sources = createDirectorySources(directory);
  const fingerprint = await sources.getFingerprint();
  writeFileSync(path.join(directory, 'access-land.geojson'), '{"features":[]}');

  expect(await sources.getFingerprint()).not.toBe(fingerprint);
});

it('tells a phone build without real sources which command to run', async () => {
  await expect(buildPhoneParkData(null)).rejects.toThrow('npm run data:download');
});
