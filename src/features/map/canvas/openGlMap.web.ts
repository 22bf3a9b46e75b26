import { Asset } from 'expo-asset';
import * as gl from 'maplibre-gl';
import { FileSource, PMTiles, Protocol } from 'pmtiles';
import { GLYPH_FILES, MAP_ICONS } from '@assets/mapAssets';
import type { MapIconName } from '@core/map/icons';
import { MAP_ZOOMS } from '@core/map/style';
import { confined } from '@core/mapView/camera';
import { wholeStyle, type ShownLayers } from '@core/mapView/wholeStyle';
import { openArchive } from '@data/pack/archiveFile.web';
import type { CanvasSetup } from './canvasProps';

const assetUrl = (module: number): string =>
  new URL(Asset.fromModule(module).uri, location.href).href;

const GLYPHS = 'glyphs://{fontstack}/{range}';
const GLYPH_URLS = new Map(
  GLYPH_FILES.map(({ font, range, module }) => [`glyphs://${font}/${range}`, assetUrl(module)]),
);

const protocol = new Protocol();
gl.addProtocol('pmtiles', protocol.tile);
gl.setWorkerUrl('/maplibre/maplibre-gl-worker.mjs');
// The worker loads while the database opens.
gl.prewarm();

/** Reads the pack's archives from the browser's own storage. */
export async function openGlMap(
  container: HTMLElement,
  setup: CanvasSetup,
  shown: ShownLayers,
): Promise<gl.Map> {
  const { archives, region, camera } = setup;
  for (const file of await Promise.all(Object.values(archives).map(openArchive))) {
    protocol.add(new PMTiles(new FileSource(file)));
  }
  const map = new gl.Map({
    container,
    style: wholeStyle(setup, shown, GLYPHS),
    // The tests validate it, which saves doing so at every start.
    validateStyle: false,
    ...camera,
    minZoom: MAP_ZOOMS.min,
    maxZoom: MAP_ZOOMS.max,
    maxPitch: 0,
    attributionControl: false,
    transformRequest: (url) => ({ url: GLYPH_URLS.get(url) ?? url }),
    // maxBounds would hold the edges of the view inside the region; the phone holds its middle.
    transformConstrain: ({ lng, lat }, wantedZoom) => {
      const { center, zoom } = confined(
        { center: [lng, lat], zoom: wantedZoom, bearing: 0 },
        region,
      );
      return { center: new gl.LngLat(...center), zoom };
    },
  });
  map.setMissingStyleImageResolver(async (name) => {
    const { data } = await map.loadImage(assetUrl(MAP_ICONS[name as MapIconName]));
    if (!map.hasImage(name)) map.addImage(name, data);
  });
  return map;
}
