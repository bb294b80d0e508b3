export const MAX_VERSIONS = 20;
/** For each server. Android gives the app 64 MB in all. */
export const MAX_HISTORY_MEBIBYTES = 4;
