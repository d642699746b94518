const BaseEnvironment = require('./environment.cjs');

/** Sets the phone's time zone. A test cannot, because its `process.env` is only a copy. */
module.exports = class ChicagoEnvironment extends BaseEnvironment {
  async setup() {
    this.originalTimeZone = process.env.TZ;
    process.env.TZ = 'America/Chicago';
    await super.setup();
  }

  async teardown() {
    if (this.originalTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
