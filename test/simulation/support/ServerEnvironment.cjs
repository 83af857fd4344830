const { TestEnvironment } = require('jest-environment-node');

/**
 * Gives tests the global `serverSupport`. Node itself loads the server, outside
 * Jest's sandbox, so the server doesn't share the phones' fake clock.
 */
module.exports = class ServerEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.serverSupport = {
      ...(await import('../../support/authFixtures.js')),
      ...(await import('../../support/testServer.js')),
      ...(await import('./restoredServer.js')),
    };
  }
};
