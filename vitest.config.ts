import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,client,dev,test}/**/*.test.ts'],
    // *.native.test files need React Native and run under jest-expo.
    exclude: ['**/node_modules/**', '**/*.native.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
