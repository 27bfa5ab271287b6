const NODE_TEST_MATCH = [
  '<rootDir>/{scripts,dev}/**/*.test.ts',
  '<rootDir>/src/{catalogue,config,domain,i18n,store,theme}/**/*.test.ts',
];

/** Rendered tests and device adapter tests run once for each platform. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx', '<rootDir>/src/services/**/*.test.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    moduleNameMapper: {
      '\\.(webp|ttf)$': '<rootDir>/test/assetStub.js',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

module.exports = {
  // The first rendered test of a run with a cold cache also transforms the whole app.
  testTimeout: 180_000,
  maxWorkers: '100%',
  // A worker with a large heap takes longer to exit than Jest allows.
  workerIdleMemoryLimit: '600MB',
  projects: [
    {
      displayName: 'node',
      testMatch: NODE_TEST_MATCH,
      transformIgnorePatterns: ['/node_modules/(?!p-throttle/)'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
