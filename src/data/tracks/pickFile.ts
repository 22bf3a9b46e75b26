import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { PickedFile } from './pickedFile';

/** Offers every file, since phones do not agree on a type for GPX. Null if the user backs out. */
export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
  const [asset] = assets ?? [];
  if (!asset) return null;
  const file = new File(asset.uri);
  return {
    name: asset.name,
    sizeBytes: asset.size ?? file.size,
    read: () => file.bytes(),
    release: () => {
      // iOS's picker always hands over a copy. Android's hands over the user's own file.
      if (Platform.OS === 'ios' && file.exists) file.delete();
    },
  };
}
