import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { FONTS } from '@/constants/theme';
import { PROJECT_DIRECTORY } from '@/scripts/build/projectPaths';
import { runExpoOffline } from '@/test/support/offlineExpo';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'generated/ios-export');
const BUNDLE_DIRECTORY = path.join(OUTPUT_DIRECTORY, '_expo/static/js/ios');
const EXPORT_TIMEOUT_MS = 900_000;

/** The source map lists every bundled module, by its path from the project root. */
let modulePaths: string[];

beforeAll(async () => {
  // The Hermes compiler is not published for Linux on Arm.
  const bytecodeFlags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await runExpoOffline(PROJECT_DIRECTORY, [
    'export',
    '--platform',
    'ios',
    '--source-maps',
    '--dump-assetmap',
    '--output-dir',
    OUTPUT_DIRECTORY,
    ...bytecodeFlags,
  ]);

  const [sourceMapName] = readdirSync(BUNDLE_DIRECTORY).filter((fileName) => fileName.endsWith('.map'));
  modulePaths = JSON.parse(readFileSync(path.join(BUNDLE_DIRECTORY, sourceMapName), 'utf8')).sources;
}, EXPORT_TIMEOUT_MS);

it('bundles the phone’s services', () => {
  expect(modulePaths).toContain('/services/phone/phoneServices.ts');
});

it('bundles no module from dev/, test/ or scripts/', () => {
  expect(modulePaths.filter((modulePath) => /^\/(dev|test|scripts)\//.test(modulePath))).toEqual([]);
});

it('bundles no library of the browser preview', () => {
  expect(modulePaths.filter((modulePath) => /\/(maplibre-gl|react-dom|react-native-web)\//.test(modulePath))).toEqual(
    [],
  );
});

it('bundles only the fonts in use', () => {
  const assetMap = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, 'assetmap.json'), 'utf8'));
  const fonts = Object.values<{ name: string; type: string }>(assetMap).filter(({ type }) => type === 'ttf');

  expect(fonts.map(({ name }) => name).sort()).toEqual([...Object.values(FONTS), 'Ionicons'].sort());
});
