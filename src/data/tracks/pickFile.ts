import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { PickedFile } from './pickedFile';

/** Offers every file, since phones do not agree on a type for GPX. Null if the user backs out. */
export async function pickFile(): Promise<PickedFile | null> {
  // Android reads in place; it would copy on its main thread, however large the file.
  const isCopy = Platform.OS === 'ios';
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: isCopy });
  const [asset] = assets ?? [];
  if (!asset) return null;
  const file = new File(asset.uri);
  return {
    name: asset.name,
    sizeBytes: asset.size ?? file.size,
    read: () => file.bytes(),
    release: () => {
      if (isCopy && file.exists) file.delete();
    },
  };
}
