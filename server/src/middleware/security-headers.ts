import type { RequestHandler } from 'express';
import helmet from 'helmet';

export function setPageHeaders(redirectUris: string[]): RequestHandler {
  return helmet({
    contentSecurityPolicy: {
      // The defaults include upgrade-insecure-requests, which breaks a form POST on a plain HTTP origin.
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
        objectSrc: ["'none'"],
        // Browsers apply form-action to the redirect that follows a submission too.
        formAction: ["'self'", ...redirectUris.map(getPolicySource)],
      },
    },
    // A sign-in popup returns its result through window.opener.
    crossOriginOpenerPolicy: false,
  });
}

/** For pages and JSON alike. Only the app reads the JSON, so it needs none of `setPageHeaders`. */
export const setCommonHeaders: RequestHandler = (_request, response, next) => {
  response.set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
  next();
};

// A custom scheme has the opaque origin "null", so the policy lists the scheme instead.
function getPolicySource(redirectUri: string): string {
  const { origin, protocol } = new URL(redirectUri);
  return origin === 'null' ? protocol : origin;
}
