import type { NextFunction, Request, RequestHandler, Response } from 'express';
import helmet from 'helmet';

const NONE = ["'none'"];
const SELF = "'self'";

function withPolicy(allowed: Record<string, string[]>): RequestHandler {
  const directives = { defaultSrc: NONE, baseUri: NONE, formAction: NONE, frameAncestors: NONE, ...allowed };
  return helmet({
    contentSecurityPolicy: { useDefaults: false, directives },
    xFrameOptions: { action: 'deny' },
  });
}

function forbidCaching(_request: Request, response: Response, next: NextFunction): void {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

/** Nothing that the API returns, uploads included, can run as a page or stay in a cache. */
export const apiHeaders = [withPolicy({ sandbox: [] }), forbidCaching];

export const webAppHeaders = withPolicy({
  scriptSrc: [SELF, "'wasm-unsafe-eval'"],
  // React Native for Web writes its styles into the page.
  styleSrc: [SELF, "'unsafe-inline'"],
  imgSrc: [SELF, 'blob:', 'data:'],
  fontSrc: [SELF, 'data:'],
  connectSrc: [SELF, 'blob:', 'data:'],
  workerSrc: [SELF],
  manifestSrc: [SELF],
});
