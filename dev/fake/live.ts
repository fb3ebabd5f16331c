import { liveEvents, outgoingTo, type News } from '../../domain/outgoing';
import type { LiveEvent } from '../../domain/wire';
import type { LiveHandlers, Stop } from '../../src/services/Services';
import type { FakeSignIn } from './FakeSignIn';

const HEARTBEAT_MS = 10_000;

export function openLive(signIn: FakeSignIn, token: string, handlers: LiveHandlers): Stop {
  const member = signIn.holderOf(token);
  let open = true;

  function send(events: LiveEvent[]): void {
    queueMicrotask(() => {
      if (!open) return;
      if (!member || signIn.holderOf(token)?.user.role !== member.user.role) {
        stop();
        handlers.onClose();
      } else if (events.length > 0) handlers.onFrame(JSON.stringify(events));
    });
  }

  function tell(news: News): void {
    if (member) send(liveEvents(outgoingTo(member.user, news, member.organization.records)));
  }

  function stop(): void {
    open = false;
    clearInterval(heartbeat);
    member?.organization.listeners.delete(tell);
  }

  const heartbeat = setInterval(() => send([{ type: 'heartbeat' }]), HEARTBEAT_MS);
  member?.organization.listeners.add(tell);
  send([{ type: 'ready' }]);
  return stop;
}
