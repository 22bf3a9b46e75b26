import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { GLYPH_FILES } from '@assets/mapAssets';

/**
 * Copies the bundled glyphs into the folder layout that MapLibre reads, and resolves to the style's
 * `glyphs` address. The address is made afresh each time, since iOS moves an app's folders.
 */
export async function layOutGlyphs(): Promise<string> {
  const root = new Directory(Paths.document, 'glyphs');
  await Promise.all(
    GLYPH_FILES.map(async ({ font, range, module }) => {
      const asset = Asset.fromModule(module);
      const folder = new Directory(root, font);
      const file = new File(folder, `${range}.pbf`);
      // The hash also catches a copy that was cut short, or left by an older app.
      if (file.exists && file.md5 === asset.hash) return;
      folder.create({ intermediates: true, idempotent: true });
      const { localUri } = await asset.downloadAsync();
      await new File(localUri!).copy(file, { overwrite: true });
    }),
  );
  return `${root.uri.replace(/\/$/, '')}/{fontstack}/{range}.pbf`;
}
