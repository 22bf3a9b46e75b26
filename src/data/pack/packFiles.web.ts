import type { PackFiles } from '@core/download/ports';
import { packFileHandle, packsFolder } from './browserFolders';
import type { WriteOrder } from './browserWriter';

let writer: Worker | undefined;

function writeInPlace(order: WriteOrder): Promise<void> {
  const worker = (writer ??= new Worker(new URL('./browserWriter', window.location.href)));
  const { port1, port2 } = new MessageChannel();
  return new Promise<void>((resolve, reject) => {
    const fail = (): void => {
      writer = undefined;
      reject(new Error('The file writer did not load.'));
    };
    worker.addEventListener('error', fail);
    port1.onmessage = ({ data: failure }) => {
      worker.removeEventListener('error', fail);
      if (failure) reject(new Error(failure));
      else resolve();
    };
    worker.postMessage(order, [port2]);
  }).finally(() => port1.close());
}

export const packFiles: PackFiles = {
  async read(folder, name, offset, length) {
    try {
      const file = await (await packFileHandle(folder, name)).getFile();
      return new Uint8Array(await file.slice(offset, offset + length).arrayBuffer());
    } catch (error) {
      if ((error as DOMException).name === 'NotFoundError') return new Uint8Array(0);
      throw error;
    }
  },
  write: (folder, name, offset, bytes) => writeInPlace({ folder, name, offset, bytes }),
  async folders() {
    const names: string[] = [];
    for await (const name of (await packsFolder()).keys()) names.push(name);
    return names;
  },
  remove: async (folder) => (await packsFolder()).removeEntry(folder, { recursive: true }),
  async freeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return Math.max(0, quota - usage);
  },
};

/** A name for `openArchive`. It has no slash, which would end it in a pmtiles:// address. */
export function archiveAddress(folder: string, name: string): string {
  return `${folder}_${name}`;
}
