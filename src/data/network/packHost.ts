import { File } from 'expo-file-system';
import type { Exchange, PackHost, Reply } from '@core/download/ports';
import { packsDirectory } from '../pack/packFiles';
import { askRetryAfter, createFetchHost, rangeHeaders } from './packFetch';
import { serverUrl } from './serverAddress';

/** Swept with other leftovers, should the app be killed in the middle of a range. */
const SCRATCH_FOLDER = 'ranges';
const NOTHING = new Uint8Array(0);

let rangeCount = 0;

/** One task for each range: a long task forgets its progress when iOS loses the network. */
async function range(name: string, start: number, end: number, exchange: Exchange): Promise<Reply> {
  const { signal } = exchange;
  const url = serverUrl(name);
  const file = new File(await packsDirectory(), SCRATCH_FOLDER, `${Date.now()}-${rangeCount++}`);
  if (signal.aborted) return { status: null, body: NOTHING, isWhole: false };
  file.parentDirectory.create({ idempotent: true });

  let announcedBytes = 0;
  const task = File.createDownloadTask(url, file, {
    headers: { ...rangeHeaders(start, end), 'Accept-Encoding': 'identity' },
    // A background session retries in silence and starts its tasks when it sees fit.
    sessionType: 'foreground',
    signal,
    onProgress: ({ bytesWritten, totalBytes }) => {
      announcedBytes = Math.max(totalBytes, bytesWritten);
      exchange.onProgress(bytesWritten);
    },
  });
  const failure = await new Promise<string | null>((resolve) => {
    // On Android a task cancelled between two reads never settles.
    signal.addEventListener('abort', () => resolve('aborted'));
    task.downloadAsync().then(
      () => resolve(null),
      (error: unknown) => resolve(String(error)),
    );
  });
  task.release();

  // Android writes in place, so a cut leaves what came. iOS delivers all or nothing.
  const body = file.exists ? await file.bytes() : NOTHING;
  if (file.exists) file.delete();

  // The task tells the status only in the words of its error. A body longer than the range is
  // the whole file, from a host that ignores Range.
  const refusal = Number(/HTTP (\d{3})/.exec(failure ?? '')?.[1]);
  if (refusal) {
    const isBusy = refusal === 503 || refusal === 429;
    const retryAfter = isBusy ? await askRetryAfter(url, signal) : null;
    return { status: refusal, body: NOTHING, isWhole: true, retryAfter };
  }
  if (failure && body.length === 0) return { status: null, body, isWhole: false };
  const status = Math.max(announcedBytes, body.length) > end - start ? 200 : 206;
  return { status, body, isWhole: !failure };
}

export const packHost: PackHost = { ...createFetchHost(serverUrl), range };
