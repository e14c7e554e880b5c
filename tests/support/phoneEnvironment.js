const Base = require(require('jest-expo/ios/jest-preset').testEnvironment);

// Keeps Node's real fetch and clock reachable: the preset and the tests replace the global ones.
module.exports = class extends Base {
  async setup() {
    await super.setup();
    this.global.nodeWeb = { fetch, Headers, Request, Response, FormData, Blob, AbortController, AbortSignal };
    this.global.realPause = (milliseconds) => new Promise((resolve) => setTimeout(resolve, milliseconds));
  }
};
