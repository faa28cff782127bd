import { AUTH_REDIRECT_URI, SHARE_URL_PREFIX } from '@/constants/links';

/** The sign-in redirect and the iOS share URL are not routes: their own libraries consume them. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  const isRoute = !path.startsWith(AUTH_REDIRECT_URI) && !path.startsWith(SHARE_URL_PREFIX);
  if (isRoute) return path;
  return initial ? '/' : null;
}
