import { setImmediate as realTurn } from 'node:timers/promises';
import type { Exchange, PackHost, Reply } from '@core/download/ports';
import type { StandIn } from './standIn';

const CHUNK_BYTES = 8192;

export interface LinkShape {
  delayMs?: number;
  bytesPerSecond?: number;
  /** The link drops every request in flight this often. */
  dropsEveryMs?: number;
}

/** The stand-in over a shared link, with no sockets, so that fake timers can drive it. */
export function simulatedHost(standIn: StandIn, shape: LinkShape = {}) {
  const { delayMs = 100, bytesPerSecond = 200_000, dropsEveryMs = Infinity } = shape;
  const chunkBytes = Math.min(CHUNK_BYTES, bytesPerSecond / 10);
  let busyUntilMs = 0;
  const period = () => Math.floor(Date.now() / dropsEveryMs);

  const ask = (name: string, range: string | undefined, { signal, onProgress }: Exchange) =>
    new Promise<Reply>((resolve) => {
      const { status, headers, body, ending } = standIn.answer(name, range);
      const periodAtFirst = period();
      let sent = 0;
      const finish = (isWhole: boolean) => {
        clearTimeout(timer);
        const retryAfter = headers['retry-after'];
        resolve({ status, retryAfter, body: Uint8Array.from(body.subarray(0, sent)), isWhole });
      };
      const sendChunk = () => {
        if (signal.aborted) return;
        if (sent === body.length) return ending === 'stall' || finish(ending === 'end');
        const count = Math.min(chunkBytes, body.length - sent);
        busyUntilMs = Math.max(busyUntilMs, Date.now()) + (count * 1000) / bytesPerSecond;
        timer = setTimeout(() => {
          if (period() !== periodAtFirst) return finish(false);
          host.carriedBytes += count;
          onProgress((sent += count));
          sendChunk();
        }, busyUntilMs - Date.now());
      };
      let timer = setTimeout(sendChunk, delayMs);
      signal.addEventListener('abort', () => finish(false));
    });

  const host: PackHost & { carriedBytes: number } = {
    carriedBytes: 0,
    manifest: (exchange) => ask('manifest.json', undefined, exchange),
    range: (name, start, end, exchange) => ask(name, `bytes=${start}-${end - 1}`, exchange),
  };
  return host;
}

/** Under Jest's fake timers: lets time pass until `isReached`, or until nothing is left to happen. */
export async function passTime(isReached: () => unknown = () => false) {
  for (await realTurn(); !isReached() && jest.getTimerCount() > 0; await realTurn()) {
    jest.advanceTimersToNextTimer();
  }
}

/** What a kill does to timers. Jest's own call also turns the clock back. */
export function dropTimers() {
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
}
