import type { ServerResponse } from 'node:http';
import { basename, resolve } from 'node:path';

import { Router, type Request, type Response } from 'express';
import expressStaticGzip from 'express-static-gzip';

import { webAppHeaders } from './headers';

const CONTENT_HASH = /[0-9a-f]{32}/;
const KEEP_FOR_EVER = 'public, max-age=31536000, immutable';
const ASK_EACH_TIME = 'no-cache';

function setHeaders(response: ServerResponse, path: string): void {
  response.setHeader('Cache-Control', CONTENT_HASH.test(basename(path)) ? KEEP_FOR_EVER : ASK_EACH_TIME);
}

function answerNotFound(_request: Request, response: Response): void {
  if (!response.headersSent) response.sendStatus(404);
}

/** Serves the web build under `/app`. Any address there that is not a file is one of the app's screens. */
export function webApp(webDir: string): Router {
  function sendPage(request: Request, response: Response): void {
    response.sendFile(
      'index.html',
      { root: webDir, headers: { 'Cache-Control': ASK_EACH_TIME } },
      (error) => {
        if (error) answerNotFound(request, response);
      },
    );
  }

  const files = expressStaticGzip(resolve(webDir), {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: { redirect: false, setHeaders },
  });

  return Router()
    .get('/', webAppHeaders, (_request, response) => response.redirect('/app/'))
    .use('/app', webAppHeaders, files)
    .use(['/app/_expo', '/app/assets'], answerNotFound)
    .get(/^\/app(?:\/|$)/, sendPage);
}
