export interface Size {
  width: number;
  height: number;
}

export interface Box extends Size {
  left: number;
  top: number;
}

/** One byte per pixel, row by row. */
export interface GrayImage extends Size {
  pixels: Uint8Array;
}

export interface TimeInterval {
  startMs: number;
  endMs: number;
}

export interface FramePosition {
  /** Presentation time. */
  timeMs: number;
  /** The key frame from which decoding reaches `timeMs`. */
  keyFrameTimeMs: number;
}

/** A video frame at analysis resolution. */
export interface FrameSample extends GrayImage, FramePosition {}
