import { TextDecoder } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';
import { checkGpxSize, GpxError } from './gpxError';
import { outlineGpx, type GpxOutline } from './outline';
import { clearPlaceholderHeights, withoutPlaceholderPositions } from './placeholders';
import { parsePoints, type GpxPoint } from './points';
import { runSteps, type Progress } from './steps';

export { GpxError, type GpxPoint };

const BYTES_PER_STEP = 64 * 1024;

export interface GpxFile {
  name: string | null;
  /** None is empty. Nothing was walked between the end of one and the start of the next. */
  segments: GpxPoint[][];
}

function* decode(bytes: Uint8Array): Generator<number, string> {
  const decoder = new TextDecoder(getEncoding(bytes, { defaultEncoding: 'utf-8' }));
  const parts: string[] = [];
  for (let at = 0; at < bytes.length; at += BYTES_PER_STEP) {
    parts.push(decoder.decode(bytes.subarray(at, at + BYTES_PER_STEP), { stream: true }));
    yield at / bytes.length;
  }
  return parts.join('');
}

function* parseLines({
  batches,
  segmentStarts,
}: GpxOutline['lines']): Generator<number, GpxPoint[][]> {
  const points: GpxPoint[] = [];
  for (const [index, batch] of batches.entries()) {
    parsePoints(batch, points);
    yield index / batches.length;
  }
  clearPlaceholderHeights(points);
  yield 1;
  return withoutPlaceholderPositions(
    segmentStarts.map((start, index) => points.slice(start, segmentStarts[index + 1])),
  );
}

/** Reads a whole GPX file without holding the JS thread, or throws a `GpxError`. */
export async function readGpx(
  bytes: Uint8Array,
  options: Progress & { withTimes?: boolean } = {},
): Promise<GpxFile> {
  checkGpxSize(bytes.length);
  const { lines, name } = await runSteps(
    outlineGpx(await runSteps(decode(bytes), options, 0, 0.05), options.withTimes ?? false),
    options,
    0.05,
    0.3,
  );
  if (lines.count === 0) throw new GpxError('no_points', 'No track points found');
  return { name, segments: await runSteps(parseLines(lines), options, 0.3, 0.9) };
}
