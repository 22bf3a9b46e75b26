import { countText, sizeText } from '@core/format/figures';
import type { PackContent } from '@core/pack/content';
import type { PackManifest } from '@core/pack/manifest';
import { publishPack, zipPack } from './packFile';
import { buildPois } from './pois/buildPois';
import { reportProgress } from './progress';
import { readRegion } from './region';
import { buildRoutes } from './routes/buildRoutes';
import { creditsFor, OSM_CREDIT } from './sources/credits';
import { readSources } from './sources/readSources';
import { buildTiles } from './tiles/buildTiles';

/**
 * `sourcesDir` is null for the sample pack. Nothing is written until the whole pack is made, so a
 * failure leaves the last good one in place.
 */
export async function buildPack(outDir: string, sourcesDir: string | null): Promise<PackManifest> {
  const region = readRegion();
  const sources = sourcesDir === null ? null : await readSources(sourcesDir, region.bounds);
  if (sources) {
    const features = Object.values(sources.osm).reduce((sum, list) => sum + list.length, 0);
    reportProgress(`Read ${countText(features, 'map feature')} and the terrain from ${sourcesDir}`);
  }

  reportProgress('Routing the treks');
  const { routes, days } = await buildRoutes(sources);
  reportProgress('Finding teahouses, water and passes');
  const content: PackContent = {
    region: {
      id: region.id,
      name: region.name,
      bounds: region.bounds,
      credits:
        sourcesDir === null ? [OSM_CREDIT] : await creditsFor(sourcesDir, region.knownSources),
      dataDate: sources?.dataDate ?? null,
      isSample: sources === null,
    },
    pois: buildPois(region, routes, sources),
    routes,
    days,
  };
  reportProgress('Drawing the tiles');
  const manifest = publishPack(outDir, zipPack(content, await buildTiles(content, sources)));

  const pack = sources ? 'pack' : 'sample pack (not for navigation)';
  const counts = `${countText(routes.length, 'route')}, ${countText(content.pois.length, 'place')}`;
  reportProgress(`Built the ${region.name} ${pack}: ${counts}, ${sizeText(manifest.sizeBytes)}`);
  return manifest;
}
