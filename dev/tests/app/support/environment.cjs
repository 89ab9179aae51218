const { Agent } = require('node:http');
const NodeXMLHttpRequest = require('xhr2');

// Rendering blocks the event loop for seconds, during which a server can close a kept-alive socket
// unnoticed. The next request on it fails, and Firestore then waits 5 to 15 s.
NodeXMLHttpRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) });
const nodeFetch = globalThis.fetch;
globalThis.fetch = (url, options = {}) => {
  const headers = new Headers(options.headers);
  headers.set('Connection', 'close');
  return nodeFetch(url, { ...options, headers });
};

// The presets have no native networking. Keep Node's `fetch`, and give axios and Firestore an XMLHttpRequest.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
globalThis.XMLHttpRequest = class extends NodeXMLHttpRequest {
  /** Firestore sends GET requests with an empty string as body, which xhr2 warns about. */
  send(body) {
    super.send(body || null);
  }
};
