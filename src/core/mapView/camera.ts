import { liesWithin, type Extent, type LonLat } from '../geo/coordinates';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '../geo/distance';
import { MAP_ZOOMS } from '../map/style';

// Cameras are worked out here and the map libraries only go where they are told, because each of
// the three pads, fits and limits a view in its own way.

export interface MapCamera {
  center: LonLat;
  zoom: number;
  /** Degrees clockwise from north to the top of the screen. */
  bearing: number;
}

/** The map's size in dp, and how much of its top and bottom lies under cards. */
export interface MapWindow {
  width: number;
  height: number;
  top: number;
  bottom: number;
}

const VALLEY_ZOOM = 12;
const WALKING_ZOOM = 14;
/** The width of the world at zoom 0. */
export const WORLD_DP = 512;
const MARGIN_DP = 28;
/** Wider, to leave room for the names of the outermost villages. */
const SIDE_MARGIN_DP = 52;
const FOOTER_DP = 32;
/** The corner that the buttons take, beyond the margin. */
const BUTTONS = { widthDp: 20, heightDp: 220 };

const clamp = (value: number, low: number, high: number): number =>
  Math.min(high, Math.max(low, value));

type WorldPoint = [east: number, south: number];

/** Web Mercator, with the world 1 wide. */
function toWorld([lon, lat]: LonLat): WorldPoint {
  return [lon / 360, -Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI)];
}

function toLonLat([east, south]: WorldPoint): LonLat {
  return [east * 360, Math.atan(Math.sinh(-south * 2 * Math.PI)) / RADIANS_PER_DEGREE];
}

function turned([x, y]: WorldPoint, degrees: number): WorldPoint {
  const sin = Math.sin(degrees * RADIANS_PER_DEGREE);
  const cos = Math.cos(degrees * RADIANS_PER_DEGREE);
  return [x * cos - y * sin, x * sin + y * cos];
}

/** The camera that shows `place` so many dp right of and below the middle of the map. */
function placing(place: LonLat, offset: WorldPoint, zoom: number, bearing: number): MapCamera {
  const [east, south] = toWorld(place);
  const [x, y] = turned(offset, bearing);
  const size = WORLD_DP * 2 ** zoom;
  return { center: toLonLat([east - x / size, south - y / size]), zoom, bearing };
}

/** How far right of and below the middle of the map a place is drawn, in dp. */
export function screenOffset(place: LonLat, { center, zoom, bearing }: MapCamera): WorldPoint {
  const [east, south] = toWorld(place);
  const middle = toWorld(center);
  const size = WORLD_DP * 2 ** zoom;
  return turned([(east - middle[0]) * size, (south - middle[1]) * size], -bearing);
}

/** Puts a place in the middle of the uncovered part of the map. */
function centredOn(place: LonLat, camera: MapCamera, window: MapWindow): MapCamera {
  return placing(place, [0, (window.top - window.bottom) / 2], camera.zoom, camera.bearing);
}

/** Shows all of an extent in the uncovered part of the map, north up. */
export function framing([west, south, east, north]: Extent, window: MapWindow): MapCamera {
  const [left, top] = toWorld([west, north]);
  const [right, bottom] = toWorld([east, south]);
  const room = Math.max(80, window.height - window.top - window.bottom - FOOTER_DP - 2 * MARGIN_DP);
  const sizeIn = (width: number): number => Math.min(width / (right - left), room / (bottom - top));
  // An extent that stays below the buttons may use the whole width.
  const fullWidth = window.width - 2 * SIDE_MARGIN_DP;
  const topEdge = window.top + MARGIN_DP + (room - sizeIn(fullWidth) * (bottom - top)) / 2;
  const aside = topEdge < BUTTONS.heightDp ? BUTTONS.widthDp : 0;
  const zoom = clamp(Math.log2(sizeIn(fullWidth - aside) / WORLD_DP), MAP_ZOOMS.min, WALKING_ZOOM);
  const middle = toLonLat([(left + right) / 2, (top + bottom) / 2]);
  return placing(middle, [-aside / 2, (window.top - window.bottom - FOOTER_DP) / 2], zoom, 0);
}

/** Slides the map up just enough to lift a place clear of the bottom card. Null if it is clear. */
function uncovering(place: LonLat, camera: MapCamera, window: MapWindow): MapCamera | null {
  const [x, y] = screenOffset(place, camera);
  const lowest = window.height / 2 - window.bottom - FOOTER_DP - MARGIN_DP;
  return y > lowest + 1 ? placing(place, [x, lowest], camera.zoom, camera.bearing) : null;
}

export function metresPerDp(lat: number, zoom: number): number {
  return (360 * METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE)) / (WORLD_DP * 2 ** zoom);
}

/** Close enough to walk by, unless the fix is so rough that its circle would not fit. */
function locatingZoom(lat: number, accuracyM: number | null, zoomNow: number): number {
  const circleFits = Math.log2((metresPerDp(lat, 0) * 140) / (accuracyM ?? 0));
  const wanted = zoomNow < VALLEY_ZOOM ? WALKING_ZOOM : zoomNow;
  return clamp(Math.min(wanted, circleFits), MAP_ZOOMS.min, MAP_ZOOMS.max);
}

/** Keeps the middle of the map over the region. */
export function confined(camera: MapCamera, [west, south, east, north]: Extent): MapCamera {
  return {
    center: [clamp(camera.center[0], west, east), clamp(camera.center[1], south, north)],
    zoom: clamp(camera.zoom, MAP_ZOOMS.min, MAP_ZOOMS.max),
    bearing: camera.bearing,
  };
}

/** The part of an extent that lies in the region, or null. */
export function overlapOf(extent: Extent, region: Extent): Extent | null {
  const overlap: Extent = [
    Math.max(extent[0], region[0]),
    Math.max(extent[1], region[1]),
    Math.min(extent[2], region[2]),
    Math.min(extent[3], region[3]),
  ];
  return overlap[0] <= overlap[2] && overlap[1] <= overlap[3] ? overlap : null;
}

/** What the camera keeps in view until the user moves the map. */
export type MapAim =
  | { kind: 'extent'; extent: Extent }
  /** A place that the user tapped, and so can already see. */
  | { kind: 'tapped'; place: LonLat }
  | { kind: 'spot'; place: LonLat; accuracyM: number | null };

/** Where an aim takes the camera. Null to stay, as for anything wholly outside the region. */
export function cameraFor(
  aim: MapAim,
  now: MapCamera,
  window: MapWindow,
  region: Extent,
): MapCamera | null {
  if (aim.kind === 'extent') {
    const overlap = overlapOf(aim.extent, region);
    return overlap && confined(framing(overlap, window), region);
  }
  if (!liesWithin(region, ...aim.place)) return null;
  const camera =
    aim.kind === 'tapped'
      ? uncovering(aim.place, now, window)
      : centredOn(
          aim.place,
          { ...now, zoom: locatingZoom(aim.place[1], aim.accuracyM, now.zoom) },
          window,
        );
  return camera && confined(camera, region);
}
