// A worker, because only a worker can write into a file in place. From the page, each write
// would copy the whole file, in time and in space.
import { packFileHandle } from './browserFolders';

export interface WriteOrder {
  folder: string;
  name: string;
  offset: number;
  bytes: Uint8Array;
}

interface InPlaceFile {
  createSyncAccessHandle(): Promise<{
    write(bytes: Uint8Array, options: { at: number }): number;
    close(): void;
  }>;
}

async function write({ folder, name, offset, bytes }: WriteOrder): Promise<void> {
  const file = await packFileHandle(folder, name, { create: true });
  const handle = await (file as unknown as InPlaceFile).createSyncAccessHandle();
  try {
    if (handle.write(bytes, { at: offset }) !== bytes.length) throw new Error('Short write');
  } finally {
    handle.close();
  }
}

// A file takes one writer at a time.
let last = Promise.resolve();

self.onmessage = ({ data, ports: [reply] }: MessageEvent<WriteOrder>) => {
  last = last
    .then(() => write(data))
    .then(() => null, String)
    .then((failure) => reply?.postMessage(failure));
};
