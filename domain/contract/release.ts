export const RELEASE = '0.2.0';
/** Raise this when a release stops serving something that older apps need. */
export const OLDEST_APP_SERVED = '0.2.0';

/** Names the app's release in a request, and the server's in a reply. A request without it is always served. */
export const RELEASE_HEADER = 'mohar-release';
export const APP_TOO_OLD = 'app_too_old';

/** Sent by an app that keeps replies for offline use, and may have to word them again in another language. */
export const KEEPS_REPLIES_HEADER = 'mohar-keeps-replies';
