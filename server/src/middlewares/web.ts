import type { RequestHandler } from 'express';
import expressStaticGzip from 'express-static-gzip';
import helmet from 'helmet';

import { ApiError } from '../utils/apiError';

const API_ONLY = /^\/(account|auth|billing|health|lessons|ping|records)(\/|$)/;
const PAGE = 'index.html';
const FILE_NAME = /\.\w+$/;
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+(\.br|\.gz)?$/;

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

/**
 * Gives a browser the web build's files, and the app for any page address. It runs before the API,
 * which shares some paths. A file's `.br` or `.gz` twin, if there at start-up, is sent in its place.
 */
export function serveWeb(webDir: string): RequestHandler {
  const serveFile = expressStaticGzip(webDir, {
    enableBrotli: true,
    orderPreference: ['br'],
    index: false,
    serveStatic: {
      redirect: false,
      setHeaders(response, file) {
        const forGood = 'public, max-age=31536000, immutable';
        response.setHeader('Cache-Control', HASHED_NAME.test(file) ? forGood : 'no-cache');
        if (file.includes(PAGE)) response.setHeader('Vary', 'Accept, Accept-Encoding');
      },
    },
  });
  return (request, response, next) => {
    const { method, path } = request;
    if ((method !== 'GET' && method !== 'HEAD') || API_ONLY.test(path)) return next();
    const isFile = FILE_NAME.test(path);
    if (!isFile) {
      if (path !== '/' && request.accepts(['json', 'html']) !== 'html') return next();
      request.url = `/${PAGE}`;
    }
    serveFile(request, response, (error?: unknown) => {
      if (response.headersSent) return next(error);
      // These are set before the file is looked for, and would garble the refusal.
      response.removeHeader('Content-Encoding');
      response.removeHeader('Content-Type');
      next(
        error ??
          (isFile ? undefined : new ApiError('not_found', 'The web app has not been built.')),
      );
    });
  };
}
