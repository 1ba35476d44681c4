export const MAX_NAME_LENGTH = 60;
export const MAX_DESCRIPTION_LENGTH = 500;
export const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 200;
export const SIGN_IN_CODE_LENGTH = 6;

export const MAX_SEQUENCE = 9_999;
export const MAX_CHECKLIST_ITEM_COUNT = 20;
export const MAX_TEMPLATE_STEP_COUNT = 20;
export const MAX_MEMBER_STATION_COUNT = 200;
export const DEFAULT_IDLE_THRESHOLD_HOURS = 48;
export const MAX_IDLE_THRESHOLD_HOURS = 720;

export const MAX_NOTE_LENGTH = 2_000;
export const MAX_NOTE_PHOTO_COUNT = 5;

export const PHOTO_LONG_EDGE_PIXELS = 2_048;
export const PHOTO_JPEG_QUALITY = 0.8;
export const MAX_PHOTO_BYTES = 15_000_000;
export const MAX_PHOTO_PIXELS = 50_000_000;
export const MAX_JSON_BODY_BYTES = 100_000;
