/** Packages that are published untranspiled, or only as ES modules. */
const TRANSPILED = [
  '(@react-native|react-native|@react-navigation|standard-navigation|@?expo|@rnmapbox)',
  '(satellite.js|ky/|d3-|internmap|lucide-react-native|p-limit|p-timeout|yocto-queue|react-error-boundary)',
];

const NATIVE_PROJECT_TEST = '**/nativeProject.test.ts';

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['**/*.test.ts?(x)', `!${NATIVE_PROJECT_TEST}`],
    roots: ['src', 'test'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup', '../core/test/seedPropertyTests.ts'],
    setupFilesAfterEnv: ['./test/setup.ts'],
    clearMocks: true,
  };
}

module.exports = {
  projects: [
    project('ios'),
    project('android'),
    { displayName: 'build', roots: ['test'], testMatch: [NATIVE_PROJECT_TEST] },
  ],
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
};
