const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { WebSocket } = require('ws');

/**
 * React Native's Jest environment, plus Node's network classes. jest-expo replaces `fetch` with a
 * stub, so setupTests.ts installs `nodeNetworkGlobals` after the preset has run.
 */
module.exports = class NativeEnvironment extends ReactNativeEnvironment {
    async setup() {
        await super.setup();
        this.global.nodeNetworkGlobals = {
            fetch,
            Request,
            Response,
            Headers,
            AbortController,
            AbortSignal,
            WebSocket,
        };
    }
};
