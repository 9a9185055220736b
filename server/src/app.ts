import 'reflect-metadata';
import cors from 'cors';
import express, { type Express, type Request } from 'express';
import { useContainer, useExpressServer } from 'routing-controllers';

import { Envelope } from './middlewares/envelope';
import { answerErrors } from './middlewares/errors';
import { checkMember, readClaims } from './middlewares/member';
import { adoptMessageClasses, type MessageClasses } from './middlewares/messageClasses';
import { limitFloods, readJsonBody } from './middlewares/requestLimits';
import { securityHeaders, serveWeb } from './middlewares/web';
import type { AreaContext } from './modules/context';
import { ApiError } from './utils/apiError';

/** Expo's development server runs on another port of the same machine. */
const DEVELOPMENT_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

// routing-controllers has one container for the process, so each app keeps its own controllers.
useContainer(
  {
    get: (type, action) =>
      (action?.request as Request | undefined)?.app.locals.controllers.get(type),
  },
  { fallback: true },
);

/** `classes` are those that the HTTP server was made with. */
export function createApp(
  { config, logger, areas, signIns, tokens }: AreaContext,
  classes: MessageClasses,
): Express {
  const controllers = new Map(
    areas
      .flatMap((area) => area.controllers ?? [])
      .map((instance) => [instance.constructor, instance]),
  );
  const app = express();
  adoptMessageClasses(app, classes);
  app.locals.controllers = controllers;
  app.set('trust proxy', config.trustedProxies);
  app.set('query parser', 'simple');
  app.disable('etag');
  app.disable('x-powered-by');

  app.use(securityHeaders(config.production));
  if (!config.production) app.use(cors({ origin: DEVELOPMENT_ORIGIN }));
  app.use((_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  app.use(readClaims(tokens));
  app.use(limitFloods(config.requestsPerMinute));
  app.use(serveWeb(config.webDir));
  app.use(readJsonBody());
  app.get('/ping', (_request, response) => void response.status(204).end());

  useExpressServer(app, {
    controllers: [...controllers.keys()],
    interceptors: [Envelope],
    middlewares: [],
    authorizationChecker: checkMember(signIns),
    defaultErrorHandler: false,
    classTransformer: false,
    validation: false,
  });
  app.use((_request, _response, next) => next(new ApiError('not_found', 'There is nothing here.')));
  app.use(answerErrors(logger));
  return app;
}
