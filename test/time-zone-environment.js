const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/**
 * Gives tests the global `setTimeZone(name)`. A test sees only a copy of `process.env`, whereas an environment runs
 * outside the sandbox, where assigning TZ makes Node reload the zone.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  originalTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  // The worker process goes on to run other test files.
  async teardown() {
    if (this.originalTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
