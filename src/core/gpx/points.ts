import { XMLParser } from 'fast-xml-parser';
import { GpxError } from './gpxError';

export type GpxPoint = [lon: number, lat: number, ele: number | null, timeMs?: number | null];

type XmlText = { '#text'?: string }[];
interface PointElement {
  ':@'?: { lat?: string; lon?: string };
  p: { '#text'?: string; t?: XmlText }[];
}

// Values stay text: left to the parser, the name 007 would become the number 7.
const AS_TEXT = { parseTagValue: false, preserveOrder: true, jPath: false };
const nameParser = new XMLParser({ ...AS_TEXT, trimValues: false, htmlEntities: true });
const pointParser = new XMLParser({
  ...AS_TEXT,
  trimValues: false,
  processEntities: false,
  ignoreAttributes: false,
  attributeNamePrefix: '',
});

const DECIMAL = /^\s*[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d{1,2})?\s*$/i;
const NO_VALUE = /^\s*(NaN|null)?\s*$/i;

const textOf = (nodes: XmlText): string => nodes.map((node) => node['#text']).join('');

export function parseName(xml: string): string | null {
  const [element] = nameParser.parse(`<name>${xml}</name>`) as { name?: XmlText }[];
  return (
    textOf(element?.name ?? [])
      .replace(/\s+/g, ' ')
      .trim() || null
  );
}

function decimal(text: string, what: string, pointNo: number, limit = Infinity): number {
  const value = Number(text);
  const isNumber = DECIMAL.test(text);
  if (isNumber && Math.abs(value) <= limit) return value;
  const shown = `"${text.slice(0, 20)}"`;
  const hint = text.includes(',') ? ' (GPX needs a decimal point, not a comma)' : '';
  const problem = isNumber
    ? `has a coordinate out of range: ${what} ${shown}`
    : `has a bad coordinate: ${what} ${shown} is not a number${hint}`;
  throw new GpxError('bad_coordinates', `Point ${pointNo} ${problem}`);
}

/** GPX times are UTC, also where the writer left out the Z. */
function timeOf(text: string): number | null {
  const time = text.trim();
  return Date.parse(/T[\d:.]+$/.test(time) ? `${time}Z` : time) || null;
}

/** Parses a run of point elements onto the end of `points`. */
export function parsePoints(xml: string, points: GpxPoint[]): void {
  for (const element of pointParser.parse(xml) as PointElement[]) {
    const pointNo = points.length + 1;
    const lat = decimal(element[':@']?.lat ?? '', 'latitude', pointNo, 90);
    const lon = decimal(element[':@']?.lon ?? '', 'longitude', pointNo, 180);
    let height = '';
    let time: XmlText | undefined;
    for (const child of element.p) {
      height += child['#text'] ?? '';
      time ??= child.t;
    }
    const ele = NO_VALUE.test(height) ? null : decimal(height, 'height', pointNo);
    points.push(time ? [lon, lat, ele, timeOf(textOf(time))] : [lon, lat, ele]);
  }
}
