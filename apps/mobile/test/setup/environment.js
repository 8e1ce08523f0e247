const { TestEnvironment } = require("jest-environment-node");

const DEFAULT_TIME_ZONE = "UTC";

// A test file receives a copy of process.env, so only the environment can assign TZ.
function setProcessTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    setProcessTimeZone(DEFAULT_TIME_ZONE);
    this.global.setProcessTimeZone = setProcessTimeZone;
  }

  handleTestEvent(event) {
    if (event.name === "test_done") setProcessTimeZone(DEFAULT_TIME_ZONE);
  }
};
