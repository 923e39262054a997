// Lets Expo load the TypeScript files that this one imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { DARK_COLORS, LIGHT_COLORS } from './constants/theme';
import { version } from './package.json';

const GPX_TYPE_IDENTIFIER = 'com.topografix.gpx';

const GPX_DOCUMENT_KEYS = {
  CFBundleDocumentTypes: [
    {
      CFBundleTypeName: 'GPX route',
      CFBundleTypeRole: 'Viewer',
      LSHandlerRank: 'Alternate',
      LSItemContentTypes: [GPX_TYPE_IDENTIFIER],
    },
  ],
  UTImportedTypeDeclarations: [
    {
      UTTypeIdentifier: GPX_TYPE_IDENTIFIER,
      UTTypeDescription: 'GPS Exchange Format',
      UTTypeConformsTo: ['public.xml'],
      UTTypeTagSpecification: { 'public.filename-extension': ['gpx'], 'public.mime-type': ['application/gpx+xml'] },
    },
  ],
  // iOS then gives the app a copy of its own, which needs no security-scoped access.
  LSSupportsOpeningDocumentsInPlace: false,
};

const config: ExpoConfig = {
  name: 'Gritstone',
  slug: 'gritstone',
  version,
  platforms: ['ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: process.env.IOS_BUNDLE_IDENTIFIER || 'com.example.gritstone',
    appleTeamId: process.env.APPLE_TEAM_ID || undefined,
    config: { usesNonExemptEncryption: false },
    entitlements: {
      'com.apple.developer.healthkit': true,
      'com.apple.developer.usernotifications.time-sensitive': true,
    },
    infoPlist: {
      CFBundleDevelopmentRegion: 'en_GB',
      NSHealthShareUsageDescription:
        'Gritstone reads your walks, hikes and runs to find the hills and paths you have covered. They stay on your phone.',
      NSHealthUpdateUsageDescription:
        'Gritstone saves each walk you finish as a hiking workout, with its route and distance.',
      ...GPX_DOCUMENT_KEYS,
    },
    // CocoaPods adds the reasons that each library declares. This one is for Mapbox's telemetry switch.
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['CA92.1'],
        },
      ],
    },
  },
  plugins: [
    './plugins/withoutUnusedCapabilities.ts',
    './plugins/withParkData.ts',
    '@bacons/apple-targets',
    '@rnmapbox/maps',
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        locationWhenInUsePermission:
          'Gritstone shows where you are on the map, and warns you if you leave your route. Your location stays on your phone.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never shown. expo-location links Core Motion, and App Store Connect rejects such a build without this text.
        motionUsagePermission: 'Gritstone doesn’t use your motion or fitness activity.',
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: LIGHT_COLORS.background,
        dark: { image: './assets/splash.png', backgroundColor: DARK_COLORS.background },
      },
    ],
  ],
};

export default config;
