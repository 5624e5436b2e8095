module.exports = {
  transform: { '\\.[jt]s$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
  transformIgnorePatterns: ['node_modules/(?!satellite.js)'],
  setupFiles: ['./test/seedPropertyTests.ts'],
};
