const { dirname, join } = require('node:path');

const FIRESTORE_DIRECTORY = dirname(require.resolve('@firebase/firestore/package.json'));

/** Packages that ship untranspiled code or only ES modules. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'firebase',
  '@firebase/(?!firestore)',
  '@reduxjs',
  'react-redux',
  'immer',
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/app'],
    testMatch: ['<rootDir>/app/**/*.test.{ts,tsx}'],
    testEnvironment: '<rootDir>/app/test/jestEnvironment.js',
    setupFilesAfterEnv: ['<rootDir>/app/test/setUpJest.ts'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    // The React Native build needs XMLHttpRequest, which Jest lacks. The Node build speaks gRPC to the emulator.
    moduleNameMapper: { '^@firebase/firestore$': join(FIRESTORE_DIRECTORY, 'dist/index.node.cjs.js') },
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 90_000,
  // Firestore's Node build leaves its gRPC channels open after its app is deleted.
  forceExit: true,
};
