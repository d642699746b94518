const NativeEnvironment = require('jest-expo/src/preset/nativeEnvironment');

/** jest-expo replaces the global `fetch` with a stub, so Node's own is kept under another name. */
module.exports = class EnvironmentWithNodeFetch extends NativeEnvironment {
  constructor(...parameters) {
    super(...parameters);
    this.global.nodeFetch = fetch;
  }
};
