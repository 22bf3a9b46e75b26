import * as z from 'zod';

/** Rises when an older app could no longer use the pack. */
export const PACK_FORMAT = 1;

export const PACK_ENTRIES = [
  'region.json',
  'pois.json',
  'routes.json',
  'route-days.json',
  'map.pmtiles',
  'terrain.pmtiles',
] as const;
export type PackEntry = (typeof PACK_ENTRIES)[number];

const sha256 = z.string().regex(/^[0-9a-f]{64}$/);

export const manifestSchema = z.object({
  format: z.literal(PACK_FORMAT),
  version: z.int().positive(),
  sizeBytes: z.int().positive(),
  checksum: sha256,
  /** A file beside the manifest, so that a manifest cannot send the app to another host. */
  url: z.string().regex(/^[\w-]+\.zip$/),
  blockBytes: z.int().positive(),
  blocks: z.array(sha256),
});
export type PackManifest = z.infer<typeof manifestSchema>;
