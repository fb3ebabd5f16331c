import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

/** Stands in for Bugsnag's service, and serves the given files beside it. */
export async function startCrashSink(files: Record<string, string> = {}) {
  const payloads: string[] = [];
  const server = createServer((request, response) => {
    void text(request).then((body) => {
      const path = request.url!.split('?')[0];
      if (request.method === 'POST') payloads.push(body);
      response.setHeader('content-type', path.endsWith('.js') ? 'text/javascript' : 'text/html');
      response.end(files[path] ?? '');
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url,
    payloads,
    events: () => payloads.flatMap((payload) => JSON.parse(payload).events),
    settings: { apiKey: 'a'.repeat(32), endpoints: { notify: url, sessions: url }, logger: null },
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
