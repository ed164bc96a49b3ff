const PhoneEnvironment = require('./PhoneEnvironment');

/**
 * Adds the global `setDeviceTimeZone(name)`. A test cannot set `TZ` itself,
 * because Jest gives it a copy of `process.env`.
 */
module.exports = class TimeZoneEnvironment extends PhoneEnvironment {
  initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setDeviceTimeZone = name => {
      process.env.TZ = name;
    };
  }

  async teardown() {
    process.env.TZ = this.initialTimeZone;
    await super.teardown();
  }
};
