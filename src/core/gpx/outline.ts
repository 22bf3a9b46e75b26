import { GpxError } from './gpxError';
import { TagCursor } from './tagCursor';

const POINTS_PER_BATCH = 200;
const TAGS_PER_STEP = 2000;
const LONGEST_PIECE = 10_000;

/** The tracks of a file, or its routes, as XML that is still to be parsed. */
export class LineXml {
  /** Point elements, a few hundred to a string, stripped of the children that are not needed. */
  readonly batches: string[] = [];
  readonly segmentStarts: number[] = [];
  /** The name element of the first line that has both a name and points. */
  name: string | null = null;
  count = 0;
  private pieces: string[] = [];
  private isInSegment = false;

  add(piece: string): void {
    this.pieces.push(piece);
  }

  endPoint(): void {
    if (!this.isInSegment) this.segmentStarts.push(this.count);
    this.isInSegment = true;
    if (++this.count % POINTS_PER_BATCH === 0) this.flush();
  }

  endSegment(): void {
    this.isInSegment = false;
  }

  flush(): void {
    if (this.pieces.length > 0) this.batches.push(this.pieces.join(''));
    this.pieces = [];
  }
}

export interface GpxOutline {
  /** The tracks, or the routes where no track has a point. */
  lines: LineXml;
  name: string | null;
}

function notGpx(why: string): GpxError {
  return new GpxError('not_gpx', `This is not a GPX file: ${why}`);
}

/** Finds the points and names in a GPX text. Yields the share done, so that the caller can pause. */
export function* outlineGpx(xml: string, withTimes: boolean): Generator<number, GpxOutline> {
  if (!/^\s*</.test(xml)) throw notGpx(xml.trim() ? 'it is not XML' : 'it is empty, with no XML');
  const tag = new TagCursor(xml);
  const piece = (from: number): string => {
    if (tag.end - from > LONGEST_PIECE) throw tag.malformed(`an overlong <${tag.name}>`);
    return xml.slice(from, tag.end);
  };
  const tracks = new LineXml();
  const routes = new LineXml();
  const path: string[] = [];
  let fileName: string | null = null;
  let line: { xml: LineXml; name: string | null; countBefore: number } | null = null;
  let pointDepth = -1;
  let lastOpenedAt = 0;

  for (let step = 1; tag.advance(); step++) {
    if (step % TAGS_PER_STEP === 0) yield tag.end / xml.length;
    const { name, depth } = tag;
    if (tag.opens) {
      path[depth] = name;
      lastOpenedAt = tag.start;
      if (depth === 0 && name !== 'gpx') throw notGpx(`its XML starts with <${name}>`);
      if (depth === 1 && (name === 'trk' || name === 'rte')) {
        const lineXml = name === 'trk' ? tracks : routes;
        line = { xml: lineXml, name: null, countBefore: lineXml.count };
      } else if (line && pointDepth < 0 && name === `${path[1]}pt`) {
        if (depth === 2 || (depth === 3 && path[2] === 'trkseg')) {
          pointDepth = depth;
          line.xml.add(piece(tag.start));
        }
      }
    }
    if (!tag.closes) continue;
    if (!line) {
      const isFileName = name === 'name' && (depth === 1 || path[depth - 1] === 'metadata');
      if (isFileName) fileName ??= piece(lastOpenedAt);
    } else if (pointDepth < 0) {
      if (name === 'name' && depth === 2) line.name = piece(lastOpenedAt);
      else if (name === 'trkseg' || depth === 1) line.xml.endSegment();
      if (depth === 1) {
        if (line.xml.count > line.countBefore) line.xml.name ??= line.name;
        line = null;
      }
    } else if (depth === pointDepth) {
      if (!tag.opens) line.xml.add(piece(tag.start));
      line.xml.endPoint();
      pointDepth = -1;
    } else if (depth === pointDepth + 1 && (name === 'ele' || (withTimes && name === 'time'))) {
      line.xml.add(piece(lastOpenedAt));
    }
  }
  if (path.length === 0) throw notGpx('its XML has no <gpx>');
  const lines = tracks.count > 0 ? tracks : routes;
  lines.flush();
  return { lines, name: lines.name ?? fileName };
}
