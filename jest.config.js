const { transform: presetTransform } = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@expo',
  'expo',
  '@gorhom',
  '@shopify',
  'nativewind',
  'lucide-react-native',
  'standard-navigation',
  'kysely',
  'uuid',
];

const sharedConfig = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
};

function createScreenProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.tsx'],
    transform: {
      '\\.mjs$': presetTransform['\\.[jt]sx?$'],
      '\\.css$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/helpers/setup-native-mocks.ts'],
  };
}

// `*.test.ts` runs once in Node. `*.test.tsx` runs on the iOS and the Android preset.
module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      transform: {
        '\\.m?[jt]s$': [
          'babel-jest',
          {
            configFile: false,
            presets: ['babel-preset-expo'],
            caller: { name: 'metro', isServer: true },
          },
        ],
      },
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
