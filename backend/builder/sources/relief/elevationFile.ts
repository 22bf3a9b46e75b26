import { readFileSync, statSync } from 'node:fs';
import { basename } from 'node:path';
import { fromFile, type GeoTIFFImage } from 'geotiff';
import type { Extent } from '@core/geo/coordinates';
import { reasonOf, Refusal } from '../../../refusal';
import { type HeightGrid, heightOrVoid } from './grid';

const PROJECTED_MODEL = 1;
const PIXEL_IS_POINT = 2;
/** Points along a side of a 3, 1 and 15 arc-second tile. */
const HGT_SIDES = [1201, 3601, 241];

type Window = [left: number, top: number, right: number, bottom: number];
type Layout = Omit<HeightGrid, 'heights'>;

/** The cells of a file that lie in the extent, so that a country's file is not read whole. */
function windowOver(layout: Layout, [west, south, east, north]: Extent): Window | null {
  const { firstLon, firstLat, lonStep, latStep } = layout;
  const left = Math.max(0, Math.floor((west - firstLon) / lonStep) - 1);
  const top = Math.max(0, Math.floor((firstLat - north) / latStep) - 1);
  const right = Math.min(layout.columns, Math.ceil((east - firstLon) / lonStep) + 2);
  const bottom = Math.min(layout.rows, Math.ceil((firstLat - south) / latStep) + 2);
  return left < right && top < bottom ? [left, top, right, bottom] : null;
}

function cut(layout: Layout, [left, top, right, bottom]: Window): HeightGrid {
  return {
    ...layout,
    firstLon: layout.firstLon + left * layout.lonStep,
    firstLat: layout.firstLat - top * layout.latStep,
    columns: right - left,
    rows: bottom - top,
    heights: new Float32Array((right - left) * (bottom - top)),
  };
}

function readHgt(path: string, extent: Extent): HeightGrid | null {
  const [, ns, lat, ew, lon] = /([NS])(\d\d)([EW])(\d{3})/.exec(basename(path).toUpperCase()) ?? [];
  if (!lat) throw new Refusal('an .hgt file must be named after its corner, like N28E083.hgt.');
  const bytes = readFileSync(path);
  const side = HGT_SIDES.find((points) => 2 * points * points === bytes.length);
  if (!side) throw new Refusal(`the file is cut off: ${bytes.length} bytes is no whole tile.`);
  const layout: Layout = {
    firstLon: ew === 'E' ? Number(lon) : -Number(lon),
    firstLat: (ns === 'N' ? Number(lat) : -Number(lat)) + 1,
    lonStep: 1 / (side - 1),
    latStep: 1 / (side - 1),
    columns: side,
    rows: side,
  };
  const window = windowOver(layout, extent);
  if (!window) return null;
  const grid = cut(layout, window);
  for (let row = 0, cell = 0; row < grid.rows; row++) {
    const start = (window[1] + row) * side + window[0];
    for (let column = 0; column < grid.columns; column++) {
      grid.heights[cell++] = heightOrVoid(bytes.readInt16BE(2 * (start + column)));
    }
  }
  return grid;
}

/** The library reads past the end of a file as zeros, which would be a plain at sea level. */
async function isWhole(image: GeoTIFFImage, sizeBytes: number): Promise<boolean> {
  const fields = image.getFileDirectory();
  const offsets = await fields.loadValue(image.isTiled ? 'TileOffsets' : 'StripOffsets');
  const lengths = await fields.loadValue(image.isTiled ? 'TileByteCounts' : 'StripByteCounts');
  if (!offsets || !lengths) return false;
  return [...offsets].every((offset, i) => Number(offset) + Number(lengths[i]) <= sizeBytes);
}

function layoutOf(image: GeoTIFFImage): Layout {
  const keys = image.getGeoKeys();
  if (!keys || keys.GTModelTypeGeoKey === PROJECTED_MODEL) {
    throw new Refusal('it is not in degrees. Convert it with gdalwarp -t_srs EPSG:4326.');
  }
  if (image.getBitsPerSample() <= 8) throw new Refusal('it is a picture, not a grid of heights.');
  const [lon = NaN, lat = NaN] = image.getOrigin();
  const [lonStep = NaN, southward = NaN] = image.getResolution();
  const latStep = Math.abs(southward);
  const toCentre = keys.GTRasterTypeGeoKey === PIXEL_IS_POINT ? 0 : 0.5;
  return {
    firstLon: lon + toCentre * lonStep,
    firstLat: lat - toCentre * latStep,
    lonStep,
    latStep,
    columns: image.getWidth(),
    rows: image.getHeight(),
  };
}

async function readGeoTiff(path: string, extent: Extent): Promise<HeightGrid | null> {
  const tiff = await fromFile(path);
  try {
    const image = await tiff.getImage();
    if (!(await isWhole(image, statSync(path).size))) throw new Refusal('the file is cut off.');
    const layout = layoutOf(image);
    const window = windowOver(layout, extent);
    if (!window) return null;
    const grid = cut(layout, window);
    const values = await image.readRasters({ window, samples: [0], interleave: true });
    const noData = image.getGDALNoData();
    for (let cell = 0; cell < values.length; cell++) {
      grid.heights[cell] = values[cell] === noData ? NaN : heightOrVoid(values[cell]!);
    }
    return grid;
  } finally {
    await tiff.close();
  }
}

export async function readElevationFile(path: string, extent: Extent): Promise<HeightGrid> {
  try {
    const grid = /\.hgt$/i.test(path) ? readHgt(path, extent) : await readGeoTiff(path, extent);
    if (!grid) throw new Refusal('it lies outside the region.');
    return grid;
  } catch (error) {
    const isNamed = error instanceof Refusal || (error instanceof Error && 'syscall' in error);
    const cause = reasonOf(error);
    throw new Refusal(
      `${path}: ${isNamed ? cause : `the file is cut off, damaged or not a GeoTIFF (${cause}).`}`,
    );
  }
}
