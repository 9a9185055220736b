export default {
  displayName: 'server',
  testMatch: ['<rootDir>/src/**/*.test.ts'],
  extensionsToTreatAsEsm: ['.ts'],
  transform: { '\\.ts$': ['ts-jest', { useESM: true, tsconfig: '<rootDir>/tsconfig.json' }] },
  setupFiles: ['<rootDir>/../scripts/seedProperties.mjs'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/allowSlowStarts.ts'],
};
