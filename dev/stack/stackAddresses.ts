export const PROJECT_ID = 'demo-cuebook';
export const LOOPBACK_HOST = '127.0.0.1';

/** Where a running dev stack listens. Child processes get it as JSON in `CUEBOOK_STACK`. */
export interface StackAddresses {
  host: string;
  authPort: number;
  firestorePort: number;
  apiUrl: string;
  notionUrl: string;
  printerUrl: string;
  /** Holds each sent mail as one line of JSON. */
  mailLogPath: string;
  /** The media of the sample link, which the app plays in place of an embedded player. */
  sampleVideo: { videoId: string; url: string };
  /** Set while Metro serves the browser preview. */
  previewUrl?: string;
}
