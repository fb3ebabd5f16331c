import type { Lifecycle, Transport } from '../../src/services/Services';
import type { Toggle } from './Toggle';

/** Localhost answers even in airplane mode, so losing signal has to be played. */
export function cutOffBy(noSignal: Toggle, transport: Transport): Transport {
  function requireSignal(): void {
    if (noSignal.isOn()) throw new Error('No signal');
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
      if (noSignal.isOn()) {
        const timer = setTimeout(handlers.onClose);
        return () => clearTimeout(timer);
      }
      const close = transport.openLive(token, handlers);
      const unsubscribe = noSignal.subscribe(() => {
        if (!noSignal.isOn()) return;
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
export function toldBy(noSignal: Toggle, lifecycle: Lifecycle): Lifecycle {
  return {
    ...lifecycle,
    onNetworkChange(handler) {
      const stops = [lifecycle.onNetworkChange(handler), noSignal.subscribe(handler)];
      return () => stops.forEach((stop) => stop());
    },
  };
}
