const { Agent } = require('node:http');
const NodeXMLHttpRequest = require('xhr2');

// A request on a kept-alive socket that the emulator has just closed fails, and Firestore then waits 5 to 15 s.
NodeXMLHttpRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) });

// The presets have no native networking. Keep Node's `fetch`, and give axios and Firestore an XMLHttpRequest.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
globalThis.XMLHttpRequest = class extends NodeXMLHttpRequest {
  /** Firestore sends GET requests with an empty string as body, which xhr2 warns about. */
  send(body) {
    super.send(body || null);
  }
};
