import { joinBytes } from '@core/download/bytes';
import type { Exchange, PackHost, Reply } from '@core/download/ports';

/** In place of the phone's language and system version, which iOS would add. */
const ANONYMOUS = { 'Accept-Language': '*', 'User-Agent': 'trek' };

export function rangeHeaders(start: number, end: number): Record<string, string> {
  return { ...ANONYMOUS, Range: `bytes=${start}-${end - 1}` };
}

async function fetchReply(
  url: string,
  headers: Record<string, string>,
  { signal, onProgress }: Exchange,
): Promise<Reply> {
  const chunks: Uint8Array[] = [];
  let response: Response | undefined;
  let isWhole = false;
  try {
    response = await fetch(url, { headers, signal, cache: 'no-store', credentials: 'omit' });
    const reader = response.body!.getReader();
    let receivedBytes = 0;
    for (let read = await reader.read(); !read.done; read = await reader.read()) {
      chunks.push(read.value);
      onProgress((receivedBytes += read.value.length));
    }
    isWhole = !signal.aborted;
  } catch {
    // Cut, aborted or never answered: what came is still worth keeping.
  }
  return {
    status: response?.status ?? null,
    retryAfter: response?.headers.get('retry-after'),
    body: joinBytes(chunks),
    isWhole,
  };
}

/** For a download task, which hides the headers of a busy server's answer. */
export async function askRetryAfter(url: string, signal: AbortSignal): Promise<string | null> {
  const request = { method: 'HEAD', headers: ANONYMOUS, credentials: 'omit', signal } as const;
  const response = await fetch(url, request).catch(() => null);
  return response?.headers.get('retry-after') ?? null;
}

export function createFetchHost(urlOf: (name: string) => string): PackHost {
  return {
    // The phone's fetch ignores `cache`, and a plain static host does not say to check again.
    manifest: (exchange) =>
      fetchReply(urlOf('manifest.json'), { ...ANONYMOUS, 'Cache-Control': 'no-cache' }, exchange),
    range: (name, start, end, exchange) =>
      fetchReply(urlOf(name), rangeHeaders(start, end), exchange),
  };
}
