// The browser keeps packs in its origin-private file system.

export async function packsFolder(): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle('packs', { create: true });
}

export async function packFileHandle(
  folder: string,
  name: string,
  options?: { create: boolean },
): Promise<FileSystemFileHandle> {
  const directory = await (await packsFolder()).getDirectoryHandle(folder, options);
  return directory.getFileHandle(name, options);
}
