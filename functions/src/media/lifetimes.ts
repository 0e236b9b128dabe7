import { MS_PER_HOUR, MS_PER_MINUTE } from 'domain/calendar';

export const UPLOAD_URL_LIFETIME_MS = 15 * MS_PER_MINUTE;
export const DOWNLOAD_URL_LIFETIME_MS = MS_PER_HOUR;

/** An upload whose analysis is not requested within this time is deleted. */
export const ORPHAN_LIFETIME_MS = 12 * MS_PER_HOUR;

const MAX_UPLOAD_DURATION_MS = 2 * MS_PER_HOUR;

/**
 * A deletion is repeated after this delay. Until then, an upload URL issued earlier
 * can recreate an object, and a custom token (valid for 1 hour) the Auth user.
 */
export const FINAL_DELETION_DELAY_MS =
  UPLOAD_URL_LIFETIME_MS + MAX_UPLOAD_DURATION_MS;
