const { testEnvironment } = require('@react-native/jest-preset');
const { loadMemorySqlite } = require('./memorySqlite');

const ReactNativeEnvironment = require(testEnvironment);

/** Adds the globals that need Node's own module loader and `process.env`. */
module.exports = class SqliteEnvironment extends ReactNativeEnvironment {
  initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.openMemoryDatabase = await loadMemorySqlite();
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = this.initialTimeZone;
    await super.teardown();
  }
};
