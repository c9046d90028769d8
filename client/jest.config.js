const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'nativewind',
  'lucide-react-native',
  'standard-navigation',
  '@gorhom',
  '@shopify',
  'flatbush',
  'flatqueue',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ['<rootDir>/**/*.native.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/native-setup.ts'],
    // Metro uses this entry; the package's CommonJS build throws under Jest.
    moduleNameMapper: {
      '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src/index.tsx',
    },
    clearMocks: true,
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

// With an empty Babel cache, the first test that mounts the app also compiles it.
module.exports = { projects: ['android', 'ios'].map(createProject), testTimeout: 300_000 };
