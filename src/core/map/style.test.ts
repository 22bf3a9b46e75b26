import { existsSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import {
  createExpression,
  featureFilter,
  validateStyleMin,
} from '@maplibre/maplibre-gl-style-spec';
import spec from '@maplibre/maplibre-gl-style-spec/src/reference/v8.json';
import { PROJECT_ROOT } from '../../../backend/paths';
import { wholeStyle } from '../mapView/wholeStyle';
import { BLANK_ICON } from './icons';
import { MAP_FONTS } from './lettering';
import { TAPPABLE_LAYER_IDS } from './overlays';

const ALL = { trail: true, teahouses: true, water: true, passes: true };

function styleOf({ isDark = false, unit = 'm', shown = ALL, textScale = 1 } = {}) {
  const archives = { map: 'file:///pack/map.pmtiles', terrain: 'file:///pack/terrain.pmtiles' };
  const setup = { isDark, unit, textScale, archives, region: [83.3, 28.1, 84.7, 29] };
  return wholeStyle(setup, shown, 'file:///glyphs/{fontstack}/{range}.pbf');
}

/** The layers that draw a feature of the tiles at a zoom. */
function layersFor(style, sourceLayer, properties, zoom) {
  return style.layers.filter(
    (layer) =>
      layer['source-layer'] === sourceLayer &&
      layer.layout?.visibility !== 'none' &&
      zoom >= (layer.minzoom ?? 0) &&
      zoom < (layer.maxzoom ?? 24) &&
      featureFilter(layer.filter, 'filter').filter({ zoom }, { type: 1, properties }),
  );
}

const valueOf = (value, properties, zoom) =>
  String(createExpression(value, 'value').value.evaluate({ zoom }, { type: 1, properties }));

const POIS = [
  ...['teahouse', 'pass', 'village', 'checkpoint', 'health', 'helipad'].map((type) => ({
    type,
    symbol: type,
  })),
  ...['station', 'tap', 'spring', 'stream'].map((symbol) => ({ type: 'water', symbol })),
  { type: 'village', symbol: 'village', isMajor: true },
  { type: 'pass', symbol: 'pass', isMajor: true },
];

const NATIVE_DIR = dirname(require.resolve('@maplibre/maplibre-react-native/package.json'));
const pinnedIn = (file, pattern) => pattern.exec(readFileSync(join(NATIVE_DIR, file), 'utf8'))[1];
const PINNED = {
  android: pinnedIn('android/gradle.properties', /nativeVersion=([\d.]+)/),
  ios: pinnedIn('MapLibreReactNative.podspec', /NATIVE_VERSION \|\|= "([\d.]+)"/),
};

/** Where support is still missing, the spec gives an issue's address and not a version. */
const isSupported = (since) =>
  Object.entries(PINNED).every(
    ([platform, version]) =>
      /^\d/.test(since[platform]) &&
      since[platform].localeCompare(version, 'en', { numeric: true }) <= 0,
  );

function operatorsIn(value) {
  if (!Array.isArray(value)) return [];
  const own = value[0] in spec.expression_name.values ? [value[0]] : [];
  return [...own, ...value.flatMap(operatorsIn)];
}

/** The features that a layer uses and a pinned native renderer lacks. */
function lackedBy(layer) {
  const basic = (reference) => reference['sdk-support']['basic functionality'];
  const needs = [[layer.type, basic(spec.layer.type.values[layer.type])]];
  for (const group of ['layout', 'paint']) {
    for (const [name, value] of Object.entries(layer[group] ?? {})) {
      const reference = spec[`${group}_${layer.type}`][name];
      needs.push([name, basic(reference)]);
      if (operatorsIn(value).some((operator) => operator === 'get' || operator === 'has')) {
        needs.push([`${name} from data`, reference['sdk-support']['data-driven styling']]);
      }
    }
  }
  const values = [layer.filter, ...Object.values({ ...layer.layout, ...layer.paint })];
  for (const operator of operatorsIn(values)) {
    needs.push([operator, basic(spec.expression_name.values[operator])]);
  }
  return needs.filter(([, since]) => !since || !isSupported(since)).map(([name]) => name);
}

describe.each([
  { isDark: false, unit: 'm' },
  { isDark: true, unit: 'ft', textScale: 1.3 },
])('the style for %j', (look) => {
  const style = styleOf(look);

  test('has every layer that a tap asks for', () => {
    expect(style.layers.map(({ id }) => id)).toEqual(expect.arrayContaining(TAPPABLE_LAYER_IDS));
  });

  test('passes the validator and holds no web address', () => {
    expect(validateStyleMin(style)).toEqual([]);
    expect(JSON.stringify(style)).not.toMatch(/https?:/);
  });

  test('uses nothing that the pinned native renderers lack', () => {
    expect(style.layers.flatMap(lackedBy)).toEqual([]);
    expect(lackedBy({ type: 'symbol', layout: { 'icon-overlap': 'always' } })).toEqual([
      'icon-overlap',
    ]);
  });

  test('letters only in bundled fonts', () => {
    const lettered = style.layers.filter(({ layout }) => layout?.['text-field']);
    const fonts = new Set(lettered.map(({ layout }) => String(layout['text-font'])));
    expect(fonts).toEqual(new Set(Object.values(MAP_FONTS)));
    for (const font of fonts) {
      expect(existsSync(join(PROJECT_ROOT, 'assets', 'glyphs', `${font}.pbf`))).toBe(true);
    }
  });

  test.each([11, 13, 16])('gives each kind of place its own tappable icon at zoom %i', (zoom) => {
    const icons = POIS.map((poi) => {
      const layers = layersFor(style, 'poi', poi, zoom).filter(
        ({ layout }) => layout?.['icon-image'] && layout['icon-image'] !== BLANK_ICON,
      );
      expect(layers).toHaveLength(1);
      expect(TAPPABLE_LAYER_IDS).toContain(layers[0].id);
      const name = valueOf(layers[0].layout['icon-image'], poi, zoom);
      return readFileSync(join(PROJECT_ROOT, 'assets', 'icons', `${name}.png`), 'base64');
    });
    expect(new Set(icons).size).toBe(new Set(POIS.map(({ symbol }) => symbol)).size);
  });

  test('labels a pass with its height in the chosen unit, from the farthest zoom', () => {
    const pass = { ...POIS.at(-1), name: 'Thorong La', m: '5,416 m', ft: '17,769 ft' };
    const [layer] = layersFor(style, 'poi', pass, 6.5);
    expect(valueOf(layer.layout['text-field'], pass, 6.5)).toBe(`Thorong La\n${pass[look.unit]}`);
  });
});

test('a toggle hides its own places and changes nothing but visibility', () => {
  const hidden = { trail: [], teahouses: ['teahouse'], water: ['water'], passes: ['pass'] };
  const withoutVisibility = (style) => JSON.stringify(style).replace(/"visibility":"\w+"/g, '');
  for (const [toggle, types] of Object.entries(hidden)) {
    const style = styleOf({ shown: { ...ALL, [toggle]: false } });
    expect(withoutVisibility(style)).toBe(withoutVisibility(styleOf()));
    for (const zoom of [11, 13, 16]) {
      const gone = POIS.filter((poi) => layersFor(style, 'poi', poi, zoom).length === 0);
      expect(gone).toEqual(POIS.filter(({ type }) => types.includes(type)));
      for (const kind of ['whole', 'road']) {
        expect(layersFor(style, 'route', { kind }, zoom).length === 0).toBe(toggle === 'trail');
      }
    }
  }
});

const letteredLayers = (style) => style.layers.filter(({ layout }) => layout?.['text-field']);

test('passes, then overnight stops, win room over every other label, and none may overlap', () => {
  const lettered = letteredLayers(styleOf());
  expect(lettered.slice(-6).map(({ id }) => id)).toEqual([
    'stop-far',
    'stop-unarranged',
    'stop-arranged',
    'stop',
    'side-pass',
    'pass',
  ]);
  expect(lettered.filter(({ layout }) => layout['text-allow-overlap'])).toEqual([]);
});

test.each([1, 1.3])(
  'at text size %d a stop has one name at each zoom, arranged or not',
  (textScale) => {
    const stop = { type: 'village', symbol: 'village', isMajor: true };
    const layers = letteredLayers(styleOf({ textScale }));
    for (const properties of [stop, { ...stop, farName: 'Manang', farAnchor: 'top' }]) {
      for (const zoom of [6.5, 7.7, 9, 11.9, 12, 17]) {
        expect(layersFor({ layers }, 'poi', properties, zoom)).toHaveLength(1);
      }
    }
  },
);

test.each([
  [0.85, 1],
  [1.3, 1.3],
  [3, 1.5],
])('a text size of %d enlarges all lettering by %d', (textScale, factor) => {
  const usual = new Map(letteredLayers(styleOf()).map((layer) => [layer.id, layer]));
  const sizeOf = ({ layout }) => Number(valueOf(layout['text-size'], {}, 12.5));
  for (const layer of letteredLayers(styleOf({ textScale }))) {
    expect(sizeOf(layer) / sizeOf(usual.get(layer.id))).toBeCloseTo(factor);
  }
});

test('a contour is drawn in full unless it has a strength', () => {
  const opacityOf = (properties) => {
    const [{ paint }] = layersFor(styleOf(), 'contour', properties, 14);
    return Number(valueOf(paint['line-opacity'], properties, 14));
  };
  expect(opacityOf({ step: 50, strength: 0.4 }) / opacityOf({ step: 50 })).toBeCloseTo(0.4);
});
