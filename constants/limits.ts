const MEBIBYTE = 1024 * 1024;

export const REQUEST_TIMEOUT_MS = 15_000;
export const MAX_REPLY_BYTES = 64 * MEBIBYTE;
export const MAX_POLICY_BYTES = MEBIBYTE;
export const MAX_POLICY_DEPTH = 64;
export const MAX_LABEL_LENGTH = 40;
export const MAX_ADDRESS_LENGTH = 500;
export const MAX_KEY_LENGTH = 500;
/** Names and values together. Some iOS versions refuse a keychain entry over about 2 KB. */
export const MAX_HEADERS_LENGTH = 1800;
export const SERVER_SEARCH_THRESHOLD = 20;
