import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';

import { MINUTE_MS } from '@companion/core/model/time';

import { createApp } from './app';
import type { Config } from './config/config';
import { createLogger, type Logger } from './config/logger';
import { keptSigningSecret } from './config/signingSecret';
import { openDatabase } from './database/openDatabase';
import { createMessageClasses } from './middlewares/messageClasses';
import { AREA_MODULES } from './modules';
import type { Area, AreaModule } from './modules/area';
import { createAreaContext, type AreaContext } from './modules/context';
import { terminalMailer, type Mailer } from './services/mail/mailer';
import { createSmtpMailer } from './services/mail/smtpMailer';
import type { Clock } from './utils/clock';
import { repeat } from './utils/repeat';
import { Signer } from './utils/signer';
import { StartupError } from './utils/startupError';

const SWEEP_EVERY_MS = 10 * MINUTE_MS;
const SHUTDOWN_GRACE_MS = 5000;
const REQUEST_TIMEOUT_MS = MINUTE_MS;
/** Longer than a load balancer's usual minute, so that it never reuses a connection as we close it. */
const KEEP_ALIVE_MS = 65_000;

export interface ServerParts {
  clock?: Clock;
  logger?: Logger;
  mailer?: Mailer;
  modules?: readonly AreaModule[];
}

export interface RunningServer {
  url: string;
  context: AreaContext;
  /** Lets requests in flight finish, then closes the database. */
  stop(): Promise<void>;
}

export async function startServer(config: Config, parts: ServerParts = {}): Promise<RunningServer> {
  const {
    clock = Date.now,
    logger = createLogger(config.logLevel),
    mailer = config.smtpUrl ? createSmtpMailer(config.smtpUrl, config.mailFrom) : terminalMailer,
    modules = AREA_MODULES,
  } = parts;
  const signer = new Signer(config.signingSecret ?? (await keptSigningSecret(config.dataDir)));
  const database = await openDatabase(config, modules, logger);
  const areas: Area[] = [];
  const context = createAreaContext({ config, logger, clock, database, mailer, signer }, areas);
  const classes = createMessageClasses();
  const http = createServer({
    ...classes,
    keepAliveTimeout: KEEP_ALIVE_MS,
    requestTimeout: REQUEST_TIMEOUT_MS,
  });
  const stopSweeping = repeat(
    SWEEP_EVERY_MS,
    async () => {
      for (const area of areas) await area.sweep?.();
    },
    logger,
  );

  const stop = async (): Promise<void> => {
    await Promise.all([drain(http), stopSweeping(), ...areas.map((area) => area.stop?.())]);
    await database.close();
  };

  try {
    for (const module of modules) areas.push(module.create(context));
    http.on('request', createApp(context, classes));
    routeUpgrades(http, areas);
    for (const area of areas) await area.start?.();
    return { url: await listen(http, config), context, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

function routeUpgrades(http: Server, areas: readonly Area[]): void {
  http.on('upgrade', (request, socket, head) => {
    socket.on('error', () => socket.destroy());
    const path = request.url?.split('?')[0];
    const handler = areas.find((area) => area.socket?.path === path)?.socket;
    if (handler) handler.upgrade(request, socket, head);
    else socket.end('HTTP/1.1 404 Not Found\r\nConnection: close\r\n\r\n', () => socket.destroy());
  });
}

async function listen(http: Server, { host, port }: Config): Promise<string> {
  await once(http.listen(port, host), 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    throw new StartupError(
      code === 'EADDRINUSE'
        ? `Port ${port} is already in use: stop what is using it, or set PORT to another.`
        : `The server cannot listen on ${host}, port ${port} (${code}): check HOST and PORT.`,
    );
  });
  return `http://${isIPv6(host) ? `[${host}]` : host}:${(http.address() as AddressInfo).port}`;
}

async function drain(http: Server): Promise<void> {
  // A connection that is busy now stays open after its reply, unless it is closed once idle.
  const closingIdle = setInterval(() => http.closeIdleConnections(), 50);
  const deadline = setTimeout(() => http.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await new Promise((resolve) => http.close(resolve));
  clearInterval(closingIdle);
  clearTimeout(deadline);
}
