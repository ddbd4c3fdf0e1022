module.exports = {
  ...require('./unitProject'),
  displayName: 'phone build',
  rootDir: '..',
  roots: ['<rootDir>/__tests__/phoneBuild'],
  testTimeout: 900_000,
  maxWorkers: 1,
};
