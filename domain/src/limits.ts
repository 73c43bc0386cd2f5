export const MAX_CLASS_NAME_LENGTH = 40;
export const MAX_DISPLAY_NAME_LENGTH = 30;
export const MAX_WATCH_LABEL_LENGTH = 20;
export const MAX_HARDWARE_ID_LENGTH = 128;
export const SHORT_ID_LENGTH = 6;
export const MAX_SORT_INDEX = 1_000_000;

export const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

/** The UTF-16 length of a name or a password before normalization, which can shorten it. */
export const MAX_RAW_TEXT_LENGTH = 512;

export const MAX_CLASSES_PER_ACCOUNT = 100;
export const MAX_STUDENTS_PER_CLASS = 100;
export const MAX_STUDENTS_PER_ACCOUNT = 2000;
export const MAX_WATCHES_PER_ACCOUNT = 200;
export const MAX_REQUEST_BYTES = 256 * 1024;
