/** The tile archive that `InstalledPack.archives` names. `file.name` is that same name. */
export async function openArchive(name: string): Promise<File> {
  const root = await navigator.storage.getDirectory();
  const file = await (await root.getFileHandle(name)).getFile();
  return new File([file], name);
}
