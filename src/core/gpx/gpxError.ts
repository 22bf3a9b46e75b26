export type GpxFault =
  'too_large' | 'not_gpx' | 'cut_off' | 'malformed' | 'no_points' | 'bad_coordinates';

/** A file that is refused. The message is for the user. */
export class GpxError extends Error {
  constructor(
    readonly fault: GpxFault,
    message: string,
  ) {
    super(message);
  }
}

const GPX_LIMIT_BYTES = 20 * 1024 * 1024;

/** Called with the size that the file system reports, before anything is read. */
export function checkGpxSize(sizeBytes: number): void {
  if (sizeBytes > GPX_LIMIT_BYTES) throw new GpxError('too_large', 'The file is larger than 20 MB');
}
