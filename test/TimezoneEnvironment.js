const ReactNativeEnvironment = require(require('@react-native/jest-preset').testEnvironment);

/** Runs a test file in the time zone of the `timezone` option. A test cannot set it: its `process.env` is a copy. */
module.exports = class TimezoneEnvironment extends ReactNativeEnvironment {
    constructor(config, context) {
        super(config, context);
        this.defaultTimezone = process.env.TZ;
        process.env.TZ = config.projectConfig.testEnvironmentOptions.timezone;
    }

    teardown() {
        process.env.TZ = this.defaultTimezone;
        return super.teardown();
    }
};
