import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import fc from 'fast-check';
import { metresBetween } from '../geo/distance';
import { MAP_ZOOMS } from '../map/style';
import { cameraFor, confined, screenOffset } from './camera';
import { mapScale } from './scale';
import { accuracyShape, lineShape, NO_SHAPES, pointShape } from './shapes';
import { routeView, trackView } from './subject';
import { chosenPlace, tappedPlaces } from './tap';
import { layerSwitches, wholeStyle } from './wholeStyle';

const REGION = [83.3, 28.1, 84.7, 29];
const WINDOW = { width: 390, height: 780, top: 80, bottom: 240 };
const MANANG = [84.02, 28.666];
const NOW = { center: [84, 28.5], zoom: 9, bearing: 0 };
const between = (min, max) => fc.double({ min, max, noNaN: true });
const inRegion = fc.tuple(between(83.5, 84.5), between(28.3, 28.8));
const aimAt = (aim, now = NOW) => cameraFor(aim, now, WINDOW, REGION);

function onScreen(place, camera) {
  const [x, y] = screenOffset(place, camera);
  return { x: WINDOW.width / 2 + x, y: WINDOW.height / 2 + y };
}

describe('the camera', () => {
  test('has east on the right, or on top when turned to face it', () => {
    const east = [NOW.center[0] + 360 / 2 ** 9 / 4, NOW.center[1]];
    expect(screenOffset(east, NOW)[0]).toBeCloseTo(128);
    expect(screenOffset(east, { ...NOW, bearing: 90 })[1]).toBeCloseTo(-128);
  });

  test('frames any extent clear of the cards and the buttons', () => {
    const isClear = (a, b) => {
      const sorted = (axis) => [a[axis], b[axis]].sort((p, q) => p - q);
      const [[west, east], [south, north]] = [sorted(0), sorted(1)];
      const camera = aimAt({ kind: 'extent', extent: [west, south, east, north] });
      return [a, b]
        .map((corner) => onScreen(corner, camera))
        .every(({ x, y }) => x > 20 && x < (y < 219 ? 330 : 370) && y > 100 && y < 520);
    };
    fc.assert(fc.property(inRegion, inRegion, isClear), { seed: 1, examples: [[MANANG, MANANG]] });
  });

  test('frames only the part of a track that is in the region', () => {
    const whole = aimAt({ kind: 'extent', extent: [84.5, 27, 87, 28.3] });
    expect(whole).toEqual(aimAt({ kind: 'extent', extent: [84.5, 28.1, 84.7, 28.3] }));
  });

  test('stays put for anything outside the region', () => {
    expect(aimAt({ kind: 'extent', extent: [7, 46, 8, 47] })).toBeNull();
    expect(aimAt({ kind: 'spot', place: [85.3, 27.7], accuracyM: 5 })).toBeNull();
  });

  test('puts the user midway between the cards, however the map is turned', () => {
    const isCentred = (place, bearing) => {
      const camera = aimAt({ kind: 'spot', place, accuracyM: 5 }, { ...NOW, bearing });
      const { x, y } = onScreen(place, camera);
      return camera.bearing === bearing && Math.hypot(x - 195, y - 310) < 0.01;
    };
    fc.assert(fc.property(inRegion, between(-180, 180), isCentred), { seed: 2 });
  });

  test('zooms in to the user, keeps a close zoom, and backs off for a rough fix', () => {
    const zoomFor = (zoom, accuracyM) =>
      aimAt({ kind: 'spot', place: MANANG, accuracyM }, { ...NOW, zoom }).zoom;
    expect([zoomFor(8, 5), zoomFor(12.5, 5), zoomFor(16, null)]).toEqual([14, 12.5, 16]);
    expect(zoomFor(16, 3000)).toBeCloseTo(11.6, 1);
  });

  test('moves for a tapped place only if the sheet would hide it', () => {
    const low = [84, 28.2];
    const lifted = aimAt({ kind: 'tapped', place: low });
    expect(onScreen(low, NOW).y).toBeGreaterThan(540);
    expect(onScreen(low, lifted).y).toBeCloseTo(480);
    expect(aimAt({ kind: 'tapped', place: low }, lifted)).toBeNull();
  });

  test('remembered from elsewhere comes back to the region', () => {
    expect(confined({ center: [0, 50], zoom: 2, bearing: 10 }, REGION)).toEqual({
      center: [83.3, 29],
      zoom: MAP_ZOOMS.min,
      bearing: 10,
    });
  });
});

test('the scale bar is a round distance, drawn at its true length', () => {
  const check = (zoom) => {
    const camera = { center: MANANG, zoom, bearing: 0 };
    const { text, widthDp } = mapScale(camera);
    const east = [MANANG[0] + 0.001, MANANG[1]];
    const dpPerMetre = screenOffset(east, camera)[0] / metresBetween(...MANANG, ...east);
    const metres = parseFloat(text) * (text.endsWith('km') ? 1000 : 1);
    expect(text).toMatch(/^[125]0* k?m$/);
    expect(Math.abs(metres * dpPerMetre - widthDp)).toBeLessThan(0.6);
    expect(widthDp).toBeGreaterThanOrEqual(38);
  };
  fc.assert(fc.property(between(MAP_ZOOMS.min, MAP_ZOOMS.max), check), { seed: 3 });
});

describe('shapes', () => {
  test('the accuracy circle is closed and has the radius of the fix', () => {
    const [ring] = accuracyShape({ lon: 84, lat: 28.6, accuracyM: 250 }).features[0].geometry
      .coordinates;
    expect(ring.at(-1)).toEqual(ring[0]);
    for (const corner of ring) expect(metresBetween(84, 28.6, ...corner)).toBeCloseTo(250, 0);
  });

  test('are empty when there is nothing to draw', () => {
    const shapes = [accuracyShape(null), pointShape(null), lineShape([MANANG])];
    expect(shapes).toEqual([NO_SHAPES, NO_SHAPES, NO_SHAPES]);
  });
});

describe('a tap', () => {
  const place = (id, lon, type = 'teahouse') =>
    pointShape({ lon, lat: 28 }, { id, type }).features[0];
  const tap = (under, near) =>
    tappedPlaces({ point: [100, 100], place: [84, 28], zoom: 13 }, ([[left], [right]]) =>
      right - left < 48 ? under : near,
    );

  test('that misses takes the nearest place within reach', async () => {
    expect(await tap([], [place('far', 84.002), place('near', 83.999)])).toEqual(['near', 'far']);
  });

  test("on a name takes that name's place, though another is nearer", async () => {
    expect(await tap([place('named', 84.002)], [place('near', 84.001)])).toEqual(['named']);
  });

  test('on a pass takes the pass before the tea shop beneath it', async () => {
    const heap = [place('shop', 84.0001), place('la', 84.0003, 'pass'), place('shop', 84.0001)];
    expect(await tap(heap, [])).toEqual(['la', 'shop']);
  });

  test('on open ground takes nothing', async () => {
    expect(await tap([], lineShape([MANANG, MANANG]).features)).toEqual([]);
    expect(chosenPlace([], [], 'open')).toBeUndefined();
  });

  test('repeated steps through the places there, and elsewhere starts afresh', () => {
    const heap = ['a', 'b', 'c'];
    expect([undefined, 'a', 'c'].map((open) => chosenPlace(heap, heap, open))).toEqual([
      'a',
      'b',
      'a',
    ]);
    expect(chosenPlace(heap, ['b', 'a', 'c'], 'b')).toBe('a');
  });
});

describe('a subject', () => {
  const geometry = [0, 1, 2].map((step) => [84 + step / 10, 28.5, 1000]);
  const day = (dayNo, fromName, toName, startIndex, endIndex) => ({
    routeId: 'r',
    dayNo,
    fromName,
    toName,
    startIndex,
    endIndex,
  });
  const content = {
    routes: [{ id: 'r', name: 'Circuit', days: 3, distanceKm: 19.6, geometry }],
    days: [day(1, 'A', 'B', 0, 1), day(2, 'B', 'B', 1, 1), day(3, 'B', 'C', 1, 2)],
  };

  test('is a whole route, one day or a rest day', () => {
    expect(routeView(content, 'r')).toMatchObject({
      title: 'Circuit',
      extent: [84, 28.5, 84.2, 28.5],
    });
    expect(routeView(content, 'r', 3)).toMatchObject({
      title: 'Day 3: B to C',
      shape: lineShape(geometry.slice(1)),
    });
    expect(routeView(content, 'r', 2)).toMatchObject({
      title: 'Day 2: B',
      extent: [84.1, 28.5, 84.1, 28.5],
    });
  });

  test('is nothing once an update has dropped its route', () => {
    expect(routeView(content, 'gone')).toBeNull();
  });

  test('is one track among several, and says when that is off the map', () => {
    const lines = { features: [{ properties: { id: 'a' } }, { properties: { id: 'b' } }] };
    const track = { id: 'b', name: 'Walk', distanceKm: 3, extent: [84, 28.5, 84.1, 28.6] };
    expect(trackView(track, lines, REGION).shape.features).toEqual([lines.features[1]]);
    expect(trackView({ ...track, extent: [7, 46, 8, 47] }, lines, REGION).detail).toBe(
      'Outside offline map',
    );
  });
});

describe('the whole style', () => {
  const shown = { trail: true, teahouses: true, water: true, passes: true };
  const setup = {
    isDark: false,
    unit: 'm',
    region: REGION,
    archives: { map: 'file:///pack/map.pmtiles', terrain: 'file:///pack/terrain.pmtiles' },
  };

  test('is valid and names no host', () => {
    const style = wholeStyle(setup, shown, 'file:///glyphs/{fontstack}/{range}.pbf');
    expect(validateStyleMin(style)).toEqual([]);
    expect(JSON.stringify(style)).toContain('pmtiles://file:///pack/map.pmtiles');
    expect(JSON.stringify(style)).not.toMatch(/https?:/);
  });

  test('hides only the layers of a toggle that is off', () => {
    const hidden = layerSwitches(setup, { ...shown, water: false }).filter(
      ({ visibility }) => visibility === 'none',
    );
    expect(hidden.map(({ id }) => id)).toContain('water-point');
    expect(hidden.filter(({ id }) => /trail|teahouse|pass/.test(id))).toEqual([]);
  });
});
