import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** Stands between a server and its PostgreSQL, so that a test can break connections without stopping either. */
export async function startDatabaseLink(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const links = new Set<{ ends; listening: boolean }>();
  let open = true;

  const proxy = createServer({ allowHalfOpen: true }, (near) => {
    if (!open) return void near.destroy();
    const far = connect(Number(target.port || 5432), target.hostname);
    const link = { ends: [near, far], listening: false };
    links.add(link);
    near.on('data', (data) => (link.listening ||= data.includes('LISTEN')));
    near.pipe(far).pipe(near);
    for (const end of link.ends) {
      end
        .setNoDelay()
        .on('error', () => drop(link))
        .on('close', () => drop(link));
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function drop(link) {
    links.delete(link);
    for (const end of link.ends) end.destroy();
  }

  function cut() {
    open = false;
    links.forEach(drop);
  }

  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${proxy.address().port}` }).href,
    /** Ends every connection and refuses new ones, as a PostgreSQL that is restarting does. */
    cut,
    mend: () => void (open = true),
    /** Leaves the listening connections open, and lets nothing more through them. */
    silenceListeners() {
      for (const { ends, listening } of links) if (listening) for (const end of ends) end.unpipe();
    },
    /** The same for every connection, as when the cable to the database's machine is pulled. */
    silence() {
      for (const { ends } of links) for (const end of ends) end.unpipe().pause();
    },
    close() {
      cut();
      return new Promise<void>((resolve) => proxy.close(() => resolve()));
    },
  };
}
