import path from 'node:path';
import express, { type RequestHandler } from 'express';
import helmet from 'helmet';

import { ApiError } from '../utils/apiError';

const API_ONLY = /^\/(account|auth|billing|health|lessons|ping|records)(\/|$)/;
const FILE_NAME = /\.\w+$/;
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/** Lets an Expo web build run, also over plain http on a home network, and reach no other host. */
export function securityHeaders(production: boolean): RequestHandler {
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        connectSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'", 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // A provider's sign-in window has to report back to the page that opened it.
    crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
    strictTransportSecurity: production,
  });
}

/** Gives a browser the app for any page address. It runs before the API, which shares some paths. */
export function servePages(webDir: string): RequestHandler {
  return (request, response, next) => {
    const isPage =
      (request.method === 'GET' || request.method === 'HEAD') &&
      !API_ONLY.test(request.path) &&
      !FILE_NAME.test(request.path) &&
      request.accepts(['json', 'html']) === 'html';
    if (!isPage) return next();
    const headers = { 'Cache-Control': 'no-cache', Vary: 'Accept, Accept-Encoding' };
    response.sendFile('index.html', { root: webDir, headers }, (error) => {
      if (error && !response.headersSent)
        next(new ApiError('not_found', 'The web app has not been built.'));
    });
  };
}

export function serveAssets(webDir: string): RequestHandler {
  return express.static(webDir, {
    redirect: false,
    setHeaders(response, file) {
      const immutable = HASHED_NAME.test(path.basename(file));
      response.setHeader(
        'Cache-Control',
        immutable ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
}
