import { strFromU8 } from 'fflate';
import { manifestSchema, PACK_FORMAT, PACK_LIMITS, type PackManifest } from '../pack/manifest';
import type { Exchange, PackHost, Reply } from './ports';
import { PackError, type Problem } from './problem';

export const STALL_MS = 15_000;

/** Ends a request that goes silent or runs past `maxBytes`. */
export async function guarded(
  send: (exchange: Exchange) => Promise<Reply>,
  maxBytes: number,
  { signal, onProgress }: Partial<Exchange>,
): Promise<Reply> {
  const request = new AbortController();
  const abort = (): void => request.abort();
  let stall = setTimeout(abort, STALL_MS);
  signal?.addEventListener('abort', abort);
  try {
    return await send({
      signal: request.signal,
      onProgress: (receivedBytes) => {
        clearTimeout(stall);
        stall = setTimeout(abort, STALL_MS);
        onProgress?.(receivedBytes);
        if (receivedBytes > maxBytes) abort();
      },
    });
  } finally {
    clearTimeout(stall);
    signal?.removeEventListener('abort', abort);
  }
}

/** Retry-After is a number of seconds or a date. */
function retryAfterMs(header: string | null | undefined): number {
  if (!header) return 0;
  return (/^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now()) || 0;
}

/** The problem with an answer that is no success, else null. */
export function refusalIn({ status, retryAfter }: Reply): Problem | null {
  if (status === null) return { kind: 'unreachable' };
  if (status === 200 || status === 206) return null;
  if (status === 401 || status === 407 || status === 511) return { kind: 'signIn' };
  if (status >= 500 || status === 429 || status === 408) {
    return { kind: 'busy', retryAfterMs: retryAfterMs(retryAfter) };
  }
  return { kind: 'missing' };
}

/** A body that is not what was asked for. Wi-Fi that wants a login answers with its own page. */
export function impostorIn({ body }: Reply): Problem {
  return { kind: /^\s*</.test(strFromU8(body.subarray(0, 64))) ? 'signIn' : 'garbled' };
}

function parseManifest(reply: Reply): PackManifest {
  let json: { format?: unknown } | null;
  try {
    json = JSON.parse(strFromU8(reply.body));
  } catch {
    throw new PackError(impostorIn(reply));
  }
  if (Number(json?.format) > PACK_FORMAT) throw new PackError({ kind: 'newerFormat' });
  const { data, error } = manifestSchema.safeParse(json);
  if (data) return data;
  const isTooLarge = error.issues.some(({ code }) => code === 'too_big');
  throw new PackError({ kind: isTooLarge ? 'tooLarge' : 'invalid' });
}

export async function fetchManifest(host: PackHost, signal?: AbortSignal): Promise<PackManifest> {
  const limit = PACK_LIMITS.manifestBytes;
  const reply = await guarded((exchange) => host.manifest(exchange), limit, { signal });
  const refusal = refusalIn(reply);
  if (refusal) throw new PackError(refusal);
  if (reply.body.length > limit) {
    throw new PackError({ kind: impostorIn(reply).kind === 'signIn' ? 'signIn' : 'tooLarge' });
  }
  if (!reply.isWhole) throw new PackError({ kind: 'unreachable' });
  return parseManifest(reply);
}
