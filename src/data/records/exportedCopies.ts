import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** In the cache, which neither system backs up. */
const exportFolder = (): Directory => new Directory(Paths.cache, 'exports');

/** The copy stays until the next export or Erase: Android's apps read it after the sheet closes. */
export async function shareCsv(fileName: string, csv: string): Promise<void> {
  const folder = exportFolder();
  folder.create({ idempotent: true });
  const file = new File(folder, fileName);
  file.create({ overwrite: true });
  file.write(csv);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

export async function deleteExportedCopies(): Promise<void> {
  const folder = exportFolder();
  if (folder.exists) folder.delete();
}
