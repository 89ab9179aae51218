// The presets have no native networking. Keep Node's `fetch`, and give axios and Firestore an XMLHttpRequest.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
globalThis.XMLHttpRequest = class extends require('xhr2') {
  /** Firestore sends GET requests with an empty string as body, which xhr2 warns about. */
  send(body) {
    super.send(body || null);
  }
};
