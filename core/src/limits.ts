export const MAX_FILE_SIZE_BYTES = 2 * 1024 ** 3;
export const MAX_DURATION_SEC = 5 * 60 * 60;
export const UPLOAD_PART_SIZE_BYTES = 8 * 1024 ** 2;
export const MAX_SUBTITLE_SIZE_BYTES = 2 * 1024 ** 2;
export const MAX_SPEAKER_COUNT = 12;

// Lengths are in UTF-16 code units. `firestore.rules` repeats those of client-written fields.
export const MAX_TITLE_LENGTH = 300;
export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_SEGMENT_TEXT_LENGTH = 2000;
export const MAX_LINK_TEXT_LENGTH = 2000;
