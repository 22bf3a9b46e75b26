import { packFileHandle } from './browserFolders';

/** The tile archive that `InstalledPack.archives` names. `file.name` is that same name. */
export async function openArchive(address: string): Promise<File> {
  const [folder = '', name = ''] = address.split('_');
  return new File([await (await packFileHandle(folder, name)).getFile()], address);
}
