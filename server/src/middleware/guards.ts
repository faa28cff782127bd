import type { RequestHandler } from 'express';

/** Middleware that is created once per app and shared by its routers. */
export interface Guards {
  session: RequestHandler;
  accountRateLimit: RequestHandler;
  ipAddressRateLimit: RequestHandler;
}
