import type { Context } from '../Context';
import type { HttpReply, HttpRequest } from '../Services';
import { ApiError, unreached } from './ApiError';
import { failureReply, timedReply, type Expected } from './replies';

const TIMEOUT_MS = 15_000;
const NETWORK_SIGN_IN = 511;
export const TOO_LARGE = 413;

export type Call = Omit<HttpRequest, 'signal'> & { signal?: AbortSignal };

function exchange({ transport, clock }: Context, { signal, ...request }: Call): Promise<HttpReply> {
  if (signal?.aborted) return Promise.reject(unreached('no_signal'));
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const finish = (): void => {
      stopTimeout();
      signal?.removeEventListener('abort', giveUp);
    };
    const fail = (error: ApiError): void => {
      finish();
      reject(error);
      controller.abort();
    };
    const giveUp = (): void => fail(unreached('no_signal'));
    const stopTimeout = clock.after(TIMEOUT_MS, () => fail(unreached('timeout')));
    signal?.addEventListener('abort', giveUp);
    transport.request({ ...request, signal: controller.signal }).then((reply) => {
      finish();
      resolve(reply);
    }, giveUp);
  });
}

function errorFor(reply: HttpReply): ApiError {
  const { status, body } = reply;
  if (status >= 400 && failureReply(reply)) return new ApiError(reply.body, status);
  if (status === TOO_LARGE || (status >= 500 && status !== NETWORK_SIGN_IN)) {
    return new ApiError({ code: 'unavailable', message: `The server is not available (${status})` }, status);
  }
  if (status < 300 && typeof body === 'object') {
    return new ApiError({ code: 'bad_reply', message: 'The reply from the server made no sense' }, status);
  }
  return unreached('intercepted');
}

/** Makes one request. It rejects with an ApiError unless the reply is the one expected. */
export async function call<T>(context: Context, request: Call, expected: Expected<T>): Promise<T> {
  const correctClock = context.time.beginExchange();
  const reply = await exchange(context, request);
  if (reply.status >= 300 || !expected(reply)) throw errorFor(reply);
  const { body } = reply;
  if (timedReply(reply)) correctClock(reply.body.serverTime);
  return body;
}
