import type { Lifecycle, Transport } from '../../src/services/Services';
import type { DevSwitch } from './DevSwitch';

/** Localhost answers even in airplane mode, so losing signal has to be played. */
export function cutOffBy(noSignal: DevSwitch, transport: Transport): Transport {
  function requireSignal(): void {
    if (noSignal.get()) throw new Error('No signal');
  }
  return {
    async request(request) {
      requireSignal();
      const reply = await transport.request(request);
      // Signal lost on the way loses the reply, although the server has acted.
      requireSignal();
      return reply;
    },
    openLive(token, handlers) {
      if (noSignal.get()) {
        const timer = setTimeout(handlers.onClose);
        return () => clearTimeout(timer);
      }
      const close = transport.openLive(token, handlers);
      const unsubscribe = noSignal.subscribe(() => {
        if (!noSignal.get()) return;
        stop();
        handlers.onClose();
      });
      function stop(): void {
        unsubscribe();
        close();
      }
      return stop;
    },
  };
}

/** Flipping the switch tells the app, as a real change of network would. */
export function toldBy(noSignal: DevSwitch, lifecycle: Lifecycle): Lifecycle {
  return {
    ...lifecycle,
    onNetworkChange(handler) {
      const stops = [lifecycle.onNetworkChange(handler), noSignal.subscribe(handler)];
      return () => stops.forEach((stop) => stop());
    },
  };
}
