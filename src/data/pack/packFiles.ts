import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import type { PackFiles } from '@core/download/ports';
import { privateFolder } from '../files/privateFolder';

let root: Directory | undefined;

/** Worked out at each start, because iOS moves the app's container. */
export async function packsDirectory(): Promise<Directory> {
  if (!root) {
    const packs = new Directory(`file://${encodeURI(`${await privateFolder()}`)}`, 'packs');
    packs.create({ idempotent: true, intermediates: true });
    root = packs;
  }
  return root;
}

function atOffset<Result>(
  handle: FileHandle,
  offset: number,
  work: (handle: FileHandle) => Result,
): Result {
  try {
    handle.offset = offset;
    return work(handle);
  } finally {
    handle.close();
  }
}

export const packFiles: PackFiles = {
  async read(folder, name, offset, length) {
    const file = new File(await packsDirectory(), folder, name);
    if (!file.exists) return new Uint8Array(0);
    return atOffset(file.open(FileMode.ReadOnly), offset, (handle) => handle.readBytes(length));
  },
  async write(folder, name, offset, bytes) {
    const file = new File(await packsDirectory(), folder, name);
    if (!file.exists) file.create({ intermediates: true });
    atOffset(file.open(FileMode.ReadWrite), offset, (handle) => handle.writeBytes(bytes));
  },
  folders: async () => (await packsDirectory()).list().map(({ name }) => name),
  remove: async (folder) => new Directory(await packsDirectory(), folder).delete(),
  freeBytes: async () => Paths.availableDiskSpace,
};

/** What the map is given to read. Known once any of `packFiles` has been called. */
export function archiveAddress(folder: string, name: string): string {
  return new File(root!, folder, name).uri;
}
