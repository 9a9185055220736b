export default {
  displayName: 'core',
  testMatch: ['<rootDir>/**/*.test.ts'],
  extensionsToTreatAsEsm: ['.ts'],
  transform: { '\\.ts$': ['ts-jest', { useESM: true }] },
  setupFiles: ['<rootDir>/../scripts/seedProperties.mjs'],
};
