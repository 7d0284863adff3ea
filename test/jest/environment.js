const {TestEnvironment} = require('jest-environment-node');

/** Jest's Node environment, with `requireInWorker`, which loads a module outside the sandbox. */
module.exports = class WorkerModuleEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.requireInWorker = require;
  }
};
