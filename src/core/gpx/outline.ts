import { GpxError } from './gpxError';
import { parseName } from './points';
import { TagCursor } from './tagCursor';

const POINTS_PER_BATCH = 200;
const TAGS_PER_STEP = 2000;
const LONGEST_PIECE = 10_000;

/** The tracks of a file, or its routes, as XML that is still to be parsed. */
class LineXml {
  /**
   * Points as `<p lat lon>height<t>time</t></p>`, a few hundred to a string. The parser's cost is
   * by the tag and by the character, so it is given no more than this.
   */
  readonly batches: string[] = [];
  readonly segmentStarts: number[] = [];
  /** The name of the first line that has both a name and points. */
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
  const piece = (from: number, to: number): string => {
    if (to - from > LONGEST_PIECE) throw tag.malformed(`an overlong <${tag.name}>`);
    return xml.slice(from, to);
  };
  let contentStart = 0;
  const content = (): string => piece(contentStart, tag.start);
  const tracks = new LineXml();
  const routes = new LineXml();
  const path: string[] = [];
  let fileName: string | null = null;
  let line: { xml: LineXml; name: string | null; countBefore: number } | null = null;
  let pointDepth = -1;
  let hasHeight = false;

  for (let step = 1; tag.advance(); step++) {
    if (step % TAGS_PER_STEP === 0) yield tag.end / xml.length;
    const { name, depth } = tag;
    if (tag.opens) {
      path[depth] = name;
      contentStart = tag.end;
      if (depth === 0 && name !== 'gpx') throw notGpx(`its XML starts with <${name}>`);
      if (depth === 1 && (name === 'trk' || name === 'rte')) {
        const lineXml = name === 'trk' ? tracks : routes;
        line = { xml: lineXml, name: null, countBefore: lineXml.count };
      } else if (line && pointDepth < 0 && name === `${path[1]}pt`) {
        if (depth === 2 || (depth === 3 && path[2] === 'trkseg')) {
          pointDepth = depth;
          hasHeight = false;
          line.xml.add(`<p${piece(tag.nameEnd, tag.end)}`);
        }
      }
    }
    if (!tag.closes) continue;
    if (!line) {
      const isFileName = name === 'name' && (depth === 1 || path[depth - 1] === 'metadata');
      if (isFileName) fileName ??= parseName(content());
    } else if (pointDepth < 0) {
      if (name === 'name' && depth === 2) line.name = parseName(content());
      else if (name === 'trkseg' || depth === 1) line.xml.endSegment();
      if (depth === 1) {
        if (line.xml.count > line.countBefore) line.xml.name ??= line.name;
        line = null;
      }
    } else if (depth === pointDepth) {
      if (!tag.opens) line.xml.add('</p>');
      line.xml.endPoint();
      pointDepth = -1;
    } else if (depth === pointDepth + 1) {
      if (name === 'ele' && !hasHeight) line.xml.add(content());
      else if (name === 'time' && withTimes) line.xml.add(`<t>${content()}</t>`);
      hasHeight ||= name === 'ele';
    }
  }
  if (path.length === 0) throw notGpx('its XML has no <gpx>');
  const lines = tracks.count > 0 ? tracks : routes;
  lines.flush();
  return { lines, name: lines.name ?? fileName };
}
