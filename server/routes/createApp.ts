import { constants } from 'node:zlib';
import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import { ping } from '../db/database';
import type { Settings } from '../settings';
import { authRoutes } from './auth';
import type { Backend } from './callers';
import { deviceRoutes } from './devices';
import { answerFailures, notFound } from './failures';
import { historyRoutes } from './history';
import { jsonBody } from './jsonBody';
import { smallRequestsFirst } from './smallRequestsFirst';
import { syncRoutes } from './sync';
import { webAppRoutes } from './webApp';

export interface AppSettings extends Pick<Settings, 'publicUrl' | 'trustProxy'> {
  /** The built web app, or null to serve the API alone. */
  webDir: string | null;
}

const API_PATHS = ['/sync', '/health', '/auth', '/history', '/presence', '/push-token', '/live'];
/** Replies are compressed anew each time. Higher levels take twice as long to save a tenth of the bytes. */
const QUICKLY = { threshold: 4096, level: 3, brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } } };
const BUGSNAG = [
  'https://notify.bugsnag.com',
  'https://sessions.bugsnag.com',
  'https://*.bugsnag.smartbear.com',
];

/** On plain HTTP the headers that presume HTTPS would blank the page or fill its console. */
function securityHeaders(publicUrl: URL, isHttps: boolean): RequestHandler {
  return helmet({
    contentSecurityPolicy: {
      directives: {
        // Older Safari does not count a WebSocket to the page's own host as 'self'.
        connectSrc: ["'self'", publicUrl.origin.replace(/^http/, 'ws'), ...BUGSNAG],
        upgradeInsecureRequests: isHttps ? [] : null,
      },
    },
    strictTransportSecurity: isHttps && { includeSubDomains: false },
    crossOriginOpenerPolicy: isHttps,
    originAgentCluster: isHttps,
  });
}

export function createApp(
  settings: AppSettings,
  backend: Backend,
  before: RequestHandler | undefined,
): Express {
  const publicUrl = new URL(settings.publicUrl);
  const isHttps = publicUrl.protocol === 'https:';
  const app = express().set('trust proxy', settings.trustProxy).set('etag', false);

  if (before) app.use(before);
  app.use(smallRequestsFirst(), securityHeaders(publicUrl, isHttps));
  app.use(API_PATHS, compression(QUICKLY), ...jsonBody, (_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  app.use(syncRoutes(backend), authRoutes(backend, isHttps), deviceRoutes(backend), historyRoutes(backend));
  app.get('/health', async (_request, response) => {
    await ping(backend.db);
    response.status(204).end();
  });
  app.use(API_PATHS, notFound);
  if (settings.webDir) app.use(compression(), webAppRoutes(settings.webDir));
  return app.use(notFound, answerFailures(backend.log));
}
