export const AUTH_REDIRECT_URI = 'sayso://auth';

/** The iOS share extension opens the app with a URL that has this prefix. */
export const SHARE_URL_PREFIX = 'sayso://dataUrl=';
