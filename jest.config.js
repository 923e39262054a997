const { availableParallelism } = require('node:os');

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

/** Packages that ship only ES modules, which Jest must transform. */
const ES_MODULE_PACKAGES = [
  'd3-',
  'delaunator',
  'flatbush',
  'flatqueue',
  'geodesy',
  'geotiff',
  'internmap',
  'is-network-error',
  'osm-pbf-parser-node',
  'p-retry',
  'pbf',
  'quick-lru',
  'quickselect',
  'rbush',
  'react-error-boundary',
  'robust-predicates',
];

const REACT_NATIVE_PACKAGES = [
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@rnmapbox',
  '@shopify',
  'expo',
  'react-native',
];

function createIgnorePatterns(transformedPackages) {
  return [
    `/node_modules/(?!${transformedPackages.join('|')})`,
    '/@react-native/babel-preset/',
    '/react-native-worklets/plugin/',
  ];
}

/** A project of tests that run in Node, without React Native. */
function createNodeProject(name, overrides) {
  return {
    displayName: name,
    testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
    modulePathIgnorePatterns: ['<rootDir>/generated/'],
    moduleNameMapper,
    transform: { '\\.m?[jt]s$': '<rootDir>/test/support/esbuildTransformer.js' },
    transformIgnorePatterns: createIgnorePatterns(ES_MODULE_PACKAGES),
    // Jest's sandbox makes each read of a global slow, which multiplies the time of numeric loops.
    sandboxInjectedGlobals: ['Math'],
    ...overrides,
  };
}

/** The tests that import React Native or Expo. One project, so that they share Babel's cache. */
const nativeProject = {
  displayName: 'native',
  preset: 'jest-expo',
  testMatch: ['<rootDir>/test/{screens,phone}/**/*.test.ts?(x)'],
  modulePathIgnorePatterns: ['<rootDir>/generated/'],
  moduleNameMapper,
  transformIgnorePatterns: createIgnorePatterns([...REACT_NATIVE_PACKAGES, ...ES_MODULE_PACKAGES]),
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/nativeMocks.js'],
};

module.exports = {
  // Jest's default would leave one of two cores idle.
  maxWorkers: Math.min(4, availableParallelism()),
  // With a cold cache, the first screen test also compiles the modules that React Native loads lazily.
  testTimeout: 300_000,
  projects: [
    createNodeProject('unit'),
    nativeProject,
    createNodeProject('e2e'),
    createNodeProject('park'),
    createNodeProject('ios'),
  ],
};
