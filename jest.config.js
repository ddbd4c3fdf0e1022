const phoneProject = require('./jest/phoneProject');

module.exports = {
  testTimeout: 120_000,
  // The runtime keeps timers for as long as the app lives.
  forceExit: true,
  projects: [
    require('./jest/unitProject'),
    phoneProject('ios'),
    phoneProject('android'),
  ],
};
