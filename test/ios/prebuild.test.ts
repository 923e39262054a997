import { spawnSync } from 'node:child_process';
import { cpSync, mkdirSync, readdirSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';

import { PROJECT_DIRECTORY } from '@/scripts/build/projectPaths';
import { runExpoOffline } from '@/test/support/offlineExpo';
import { createTemporaryDirectory } from '@/test/support/temporaryDirectory';

const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'constants', 'package.json', 'plugins', 'targets'];

/** A copy, because prebuild replaces ios/ and edits package.json. */
const directory = createTemporaryDirectory();

function readPrebuiltFile(pathSuffix: string): string {
  const filePaths = ['ios', 'targets'].flatMap((root) =>
    readdirSync(path.join(directory, root), { recursive: true, encoding: 'utf8' }).map((filePath) =>
      path.join(root, filePath),
    ),
  );
  const match = filePaths.find((filePath) => filePath.endsWith(pathSuffix));
  if (!match) throw new Error(`prebuild wrote no file ending in ${pathSuffix}`);

  return readFileSync(path.join(directory, match), 'utf8');
}

function readPropertyList(pathSuffix: string) {
  return plist.parse(readPrebuiltFile(pathSuffix));
}

beforeAll(async () => {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, input), path.join(directory, input), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));

  const environment = { IOS_BUNDLE_IDENTIFIER: 'org.test.walks', APPLE_TEAM_ID: 'TEAM123456' };
  await runExpoOffline(directory, ['prebuild', '--platform', 'ios', '--no-install'], environment);
});

describe('the iPhone app', () => {
  it('takes its bundle identifier and team from the environment', () => {
    expect(readPrebuiltFile('project.pbxproj')).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?org.test.walks"?;/);
    expect(readPrebuiltFile('project.pbxproj')).toContain('DEVELOPMENT_TEAM = TEAM123456;');
  });

  it('is entitled to HealthKit and time-sensitive notifications only', () => {
    expect(readPropertyList('Gritstone/Gritstone.entitlements')).toEqual({
      'com.apple.developer.healthkit': true,
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  it('runs in the background for location only', () => {
    expect(readPropertyList('Gritstone/Info.plist').UIBackgroundModes).toEqual(['location']);
  });

  it('describes only the permissions that it uses or that expo-location links', () => {
    const usageKeys = Object.keys(readPropertyList('Gritstone/Info.plist')).filter((key) =>
      key.endsWith('UsageDescription'),
    );

    expect(usageKeys.sort()).toEqual([
      'NSHealthShareUsageDescription',
      'NSHealthUpdateUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]);
  });

  it('opens GPX documents', () => {
    const { CFBundleDocumentTypes } = readPropertyList('Gritstone/Info.plist');

    expect(CFBundleDocumentTypes).toMatchObject([{ LSItemContentTypes: ['com.topografix.gpx'] }]);
  });

  it('declares no tracking and no collected data', () => {
    const manifest = readPropertyList('Gritstone/PrivacyInfo.xcprivacy');

    expect(manifest).toMatchObject({ NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] });
  });

  it('copies the park data as one folder reference', () => {
    expect(readPrebuiltFile('project.pbxproj')).toMatch(
      /\/\* park \*\/ = \{(?=.*lastKnownFileType = folder;)(?!.*explicitFileType).*generated\/park/,
    );
    expect(readPrebuiltFile('project.pbxproj')).toContain('/* park in Resources */,');
  });

  it.each([
    [false, 0],
    [true, 1],
  ])('has a build phase that, when isSample is %s, exits with %i', (isSample, expectedStatus) => {
    const [quotedScript] = /"grep .*isSample.*"/.exec(readPrebuiltFile('project.pbxproj')) ?? [''];
    mkdirSync(path.join(directory, 'generated/park'), { recursive: true });
    writeFileSync(path.join(directory, 'generated/park/manifest.json'), JSON.stringify({ isSample }));
    const env = { ...process.env, SRCROOT: path.join(directory, 'ios') };

    expect(spawnSync('/bin/sh', ['-c', JSON.parse(quotedScript)], { env }).status).toBe(expectedStatus);
  });
});

describe('the watch app', () => {
  it('is a watchOS target embedded in the iPhone app', () => {
    expect(readPrebuiltFile('project.pbxproj')).toContain('SDKROOT = watchos;');
    expect(readPrebuiltFile('project.pbxproj')).toContain('GritstoneWatch.app in Embed Watch Content');
  });

  it('has the version of the iPhone app, without which it does not install', () => {
    const { CFBundleShortVersionString } = readPropertyList('Gritstone/Info.plist');
    const versionSettings = new Set(readPrebuiltFile('project.pbxproj').match(/MARKETING_VERSION = .*;/g));

    expect([...versionSettings]).toEqual([`MARKETING_VERSION = ${CFBundleShortVersionString};`]);
  });

  it('is entitled to HealthKit', () => {
    expect(readPropertyList('generated.entitlements')).toEqual({ 'com.apple.developer.healthkit': true });
  });

  it('can play haptics with the wrist down', () => {
    expect(readPropertyList('watch/Info.plist')).toMatchObject({
      WKBackgroundModes: ['workout-processing'],
      UIBackgroundModes: ['audio'],
    });
  });

  it('has an icon', () => {
    expect(readPrebuiltFile('watch/Assets.xcassets/AppIcon.appiconset/Contents.json')).toContain('1024x1024');
  });
});
