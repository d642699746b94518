import iosPreset from 'jest-expo/ios/jest-preset.js';

const [nodeModulesPattern, ...otherIgnorePatterns] = iosPreset.transformIgnorePatterns;

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: [
      '<rootDir>/{apis,components,hooks,lib,services,store,tests/acceptance,tests/screens}/**/*.test.{ts,tsx}',
    ],
    testEnvironment: '<rootDir>/tests/jest/environment.cjs',
    setupFilesAfterEnv: ['<rootDir>/tests/jest/setup.ts'],
    resolver: 'react-native-reanimated/jest/resolver',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    // hono and @hookform ship only ES modules.
    transformIgnorePatterns: [
      nodeModulesPattern.replace('(?!(', '(?!(hono|@hookform|'),
      ...otherIgnorePatterns,
    ],
  };
}

export default {
  projects: [createProject('ios'), createProject('android')],
  globalSetup: '<rootDir>/tests/jest/globalSetup.cjs',
  globalTeardown: '<rootDir>/tests/jest/globalTeardown.cjs',
  testTimeout: 180_000,
  workerIdleMemoryLimit: '2GB',
};
