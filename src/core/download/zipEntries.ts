import { Unzip, UnzipPassThrough } from 'fflate';
import { RECORD_LISTS, REGION_ENTRY } from '../pack/content';
import { archiveEntry, ARCHIVES, type PackManifest } from '../pack/manifest';

const DEFLATED = 8;
export const JSON_ENTRIES = [REGION_ENTRY, ...RECORD_LISTS.map(({ entry }) => entry)];

export interface ZipEntry {
  /** A view into the zip, still compressed. */
  packed: Uint8Array;
  isDeflated: boolean;
  unpackedBytes: number;
}

/** Hands a deflated entry over as it is, to be inflated later a slice at a time. */
class LeftDeflated extends UnzipPassThrough {
  static override compression = DEFLATED;
}

/** Finds entries without unpacking them. Their names are looked up, and never used as paths. */
export function indexZip(zip: Uint8Array): (name: string) => ZipEntry {
  const entries = new Map<string, ZipEntry>();
  const unzip = new Unzip((file) => {
    const { name, compression, originalSize: unpackedBytes } = file;
    // Without a size fflate searches for the entry's end, and can find it too early.
    if (unpackedBytes === undefined) throw new Error(`${name} does not state its size.`);
    file.ondata = (error, packed) => {
      if (error) throw error;
      entries.set(name, { packed, isDeflated: compression === DEFLATED, unpackedBytes });
    };
    file.start();
  });
  unzip.register(LeftDeflated);
  unzip.push(zip, true);
  return (name) => {
    const entry = entries.get(name);
    if (!entry) throw new Error(`The pack has no ${name}.`);
    return entry;
  };
}

/** What a manifest says about the inside of its zip. */
export function layoutOf(zip: Uint8Array): Pick<PackManifest, 'archives' | 'contentBytes'> {
  const entryNamed = indexZip(zip);
  const [map, terrain] = ARCHIVES.map((archive) => {
    const { packed, isDeflated } = entryNamed(archiveEntry(archive));
    if (isDeflated) throw new Error(`${archiveEntry(archive)} must be stored, not deflated.`);
    return { offset: packed.byteOffset - zip.byteOffset, length: packed.length };
  });
  return {
    contentBytes: JSON_ENTRIES.reduce((sum, name) => sum + entryNamed(name).unpackedBytes, 0),
    archives: { map: map!, terrain: terrain! },
  };
}
