const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/tests/screens'],
  testMatch: ['**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/screens-setup.tsx'],
  // The default builds of uuid and the icons are ES modules, which Jest cannot load.
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^uuid$': require.resolve('uuid'),
    '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
});

module.exports = { projects: [project('ios'), project('android')], maxWorkers: 2, testTimeout: 180_000 };
