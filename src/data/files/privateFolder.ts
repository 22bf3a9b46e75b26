import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';

/**
 * The path of the folder for the database and the pack. iOS would copy it to iCloud unless told
 * not to; on Android, backup is off for the whole app.
 */
export async function privateFolder(): Promise<string | undefined> {
  const path = `${DocumentDirectoryPath}/private`;
  await mkdir(path, { NSURLIsExcludedFromBackupKey: true });
  return path;
}
