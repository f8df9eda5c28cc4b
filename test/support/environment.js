const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

const DEFAULT_TIME_ZONE = "Europe/Rome";

/** Gives tests `setTimeZone(name)`. They cannot assign TZ themselves, because their `process.env` is a copy. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone = DEFAULT_TIME_ZONE) => {
      process.env.TZ = timeZone;
    };
    this.global.setTimeZone();
  }
};
