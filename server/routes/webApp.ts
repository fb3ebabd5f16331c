import { extname, relative, resolve } from 'node:path';
import express, { Router } from 'express';

/** The bundler puts a hash of the content in these names, so what is behind one never changes. */
const HASHED = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

export function webAppRoutes(webDir: string): Router {
  const root = resolve(webDir);
  const files = express.static(root, {
    redirect: false,
    setHeaders: (response, path) => {
      const lasting = HASHED.test(relative(root, path));
      response.setHeader('Cache-Control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
  return Router()
    .use(files)
    .get('/{*path}', (request, response, next) => {
      // A missing script must be a 404: as a page it would be cached and run.
      if (extname(request.path) || !request.accepts('html')) return next();
      response.sendFile('index.html', { root, headers: { 'Cache-Control': 'no-cache' } });
    });
}
