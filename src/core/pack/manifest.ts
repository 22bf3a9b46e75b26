import * as z from 'zod';

/** Rises when an older app could no longer use the pack. */
export const PACK_FORMAT = 1;

export const PACK_LIMITS = {
  manifestBytes: 500_000,
  /** The checksum is taken in one call, so the pack must fit a phone's memory. */
  packBytes: 200_000_000,
  /** The JSON entries together, unpacked. Tiles are stored as they are and cannot grow. */
  contentBytes: 32_000_000,
  /** One line of a JSON entry, which has to be parsed in one go. */
  recordBytes: 1_000_000,
};

export const ARCHIVES = ['map', 'terrain'] as const;
export type ArchiveName = (typeof ARCHIVES)[number];
export const archiveEntry = (archive: ArchiveName): string => `${archive}.pmtiles`;

const sha256 = z.string().regex(/^[0-9a-f]{64}$/);
const spanSchema = z.object({ offset: z.int().nonnegative(), length: z.int().nonnegative() });
export type ByteSpan = z.infer<typeof spanSchema>;

export const manifestSchema = z
  .object({
    format: z.literal(PACK_FORMAT),
    /** For people. A rebuilt pack can repeat a number, so only the checksum identifies one. */
    version: z.int().positive(),
    sizeBytes: z.int().positive().max(PACK_LIMITS.packBytes),
    checksum: sha256,
    /** A file beside the manifest, so that a manifest cannot send the app to another host. */
    url: z.string().regex(/^[\w-]+\.zip$/),
    contentBytes: z.int().positive().max(PACK_LIMITS.contentBytes),
    /** Where the tile archives lie in the zip, so that they download straight into place. */
    archives: z.object({ map: spanSchema, terrain: spanSchema }),
    blockBytes: z.int().min(1024).max(1_048_576),
    blocks: z.array(sha256),
  })
  .refine(
    ({ sizeBytes, blockBytes, blocks }) => blocks.length === Math.ceil(sizeBytes / blockBytes),
    'needs one hash for each block',
  )
  .refine(
    ({ sizeBytes, archives: { map, terrain } }) =>
      map.offset + map.length <= terrain.offset && terrain.offset + terrain.length <= sizeBytes,
    'needs the map, then the terrain, inside the pack',
  );
export type PackManifest = z.infer<typeof manifestSchema>;
