const phoneProject = require('./jest/phoneProject');

module.exports = {
  testTimeout: 60_000,
  projects: [
    require('./jest/unitProject'),
    phoneProject('ios'),
    phoneProject('android'),
  ],
};
