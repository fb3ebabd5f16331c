import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerDataStream, type SMTPServerEnvelope } from 'smtp-server';

export interface Mail {
  from: string;
  to: string[];
  subject: string;
  text: string;
  html: string;
}

/** 'down' refuses every mail; 'slow' leaves each sender waiting until the mode changes. */
type Mode = 'up' | 'down' | 'slow';

export interface TestSmtp {
  url: string;
  /** Every mail accepted so far, oldest first. */
  inbox: Mail[];
  /** The oldest matching mail that no earlier call returned, once it is there. */
  waitForMail(to: string, subject?: RegExp): Promise<Mail>;
  /** The code in that address's next sign-in mail. */
  waitForCode(to: string): Promise<string>;
  /** The code in the latest sign-in mail that has reached that address. */
  codeFor(to: string): string;
  setMode(mode: Mode): void;
  close(): Promise<void>;
}

const CODE = /\d{8}/;
const PATIENCE_MS = 60_000;

/** A real SMTP server on a free loopback port. */
export async function startTestSmtp(): Promise<TestSmtp> {
  const inbox: Mail[] = [];
  const read = new Set<Mail>();
  const events = new EventEmitter().setMaxListeners(0);
  let mode: Mode = 'up';

  async function admit() {
    while (mode === 'slow') await once(events, 'mode');
    if (mode === 'down') throw Object.assign(new Error('Service not available'), { responseCode: 421 });
  }

  async function receive(stream: SMTPServerDataStream, { mailFrom, rcptTo }: SMTPServerEnvelope) {
    const {
      subject = '',
      text = '',
      html = '',
    } = await PostalMime.parse(Buffer.concat(await stream.toArray()));
    inbox.push({
      from: mailFrom ? mailFrom.address : '',
      to: rcptTo.map(({ address }) => address),
      subject,
      text,
      html,
    });
    events.emit('mail');
  }

  async function waitForMail(to: string, subject = /^/) {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    for (;;) {
      const mail = inbox.find(
        (each) => !read.has(each) && each.to.includes(to) && subject.test(each.subject),
      );
      if (mail) {
        read.add(mail);
        return mail;
      }
      await once(events, 'mail', { signal }).catch((cause) => {
        throw new Error(`No mail matching ${subject} reached ${to}`, { cause });
      });
    }
  }

  function setMode(next: Mode) {
    mode = next;
    events.emit('mode');
  }

  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onMailFrom: (_address, _session, done) => admit().then(() => done(), done),
    onData: (stream, session, done) => receive(stream, session.envelope).then(() => done(), done),
  });
  // A sender that a test kills mid-mail resets its connection; anything else is a fault.
  server.on('error', (error: NodeJS.ErrnoException) => {
    if (!['ECONNRESET', 'EPIPE'].includes(error.code!)) throw error;
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    inbox,
    waitForMail,
    waitForCode: async (to) => CODE.exec((await waitForMail(to, CODE)).subject)![0],
    codeFor: (email) =>
      inbox.flatMap(({ to, subject }) => (to.includes(email) && CODE.exec(subject)) || []).at(-1)!,
    setMode,
    close() {
      setMode('down');
      return new Promise((resolve) => server.close(resolve));
    },
  };
}
