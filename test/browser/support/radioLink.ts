import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** 'off' drops every connection, /live included. 'silent' keeps them open and carries nothing. */
export type Signal = 'on' | 'off' | 'silent';

/** One device's way to the server: a relay that can fail as a mine's network does. */
export async function startRadioLink(serverPort: number) {
  const sockets = new Set<Socket>();
  let signal: Signal = 'on';
  let held = false;

  function carry(from: Socket, to: Socket) {
    sockets.add(from);
    from.setNoDelay();
    from.on('data', (bytes) => signal === 'on' && to.write(bytes));
    if (held) from.pause();
    from.on('error', () => from.destroy());
    from.on('close', () => {
      sockets.delete(from);
      if (signal === 'on') to.end();
    });
  }

  const relay = createServer((device) => {
    if (signal === 'off') return void device.destroy();
    const server = connect(serverPort, '127.0.0.1');
    carry(device, server);
    carry(server, device);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  function set(next: Signal) {
    // A connection that has lost bytes is of no more use.
    if (next !== signal && next !== 'silent') for (const socket of sockets) socket.destroy();
    signal = next;
  }

  return {
    url: `http://127.0.0.1:${(relay.address() as AddressInfo).port}`,
    set,
    /** While held, bytes wait in the relay. */
    hold(holding: boolean) {
      held = holding;
      for (const socket of sockets) socket[held ? 'pause' : 'resume']();
    },
    async close() {
      set('off');
      await once(relay.close(), 'close');
    },
  };
}
