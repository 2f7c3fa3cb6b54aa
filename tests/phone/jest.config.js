module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/tests/phone'],
  // Metro uses every core by itself.
  maxWorkers: 1,
  testTimeout: 20 * 60_000,
};
