const ReactNativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

/** Gives tests `setTimeZone`. Their own process.env is a copy, which Node's clock never reads. */
module.exports = class ZoneEnvironment extends ReactNativeEnvironment {
  #homeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => {
      process.env.TZ = zone;
    };
  }

  async teardown() {
    process.env.TZ = this.#homeZone;
    await super.teardown();
  }
};
