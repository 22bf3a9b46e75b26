import { extentOf } from '@core/geo/coordinates';
import type { PackContent } from '@core/pack/content';
import { REGION_DIR } from '../../paths';
import { readRegion, type RegionDefinition } from '../region';
import type { MapSources, OsmLine } from '../sources/model';
import { readCheckRecord } from './checks/record';
import { verdictOf } from './checks/verdict';
import { measureDay, sketchDay, type DayLine } from './dayLine';
import { HeightSurvey } from './heights/survey';
import { readItineraries, type PlannedDay } from './itinerary';
import { TrailNetwork } from './line/network';
import { FootprintIndex, readRecording } from './recordings';
import { measureRoute } from './routeFacts';

type DrawDay = (day: PlannedDay, where: string) => DayLine;

/** About 3 km. */
const MARGIN_DEGREES = 0.03;

/** Most of an extract's ways are town streets, far from any day's walk. */
function waysNear(days: PlannedDay[], lines: OsmLine[]): OsmLine[] {
  const boxes = days.map(({ pins }) => extentOf(pins.map(({ at }) => at)));
  return lines.filter(({ line }) => {
    const [west, south, east, north] = extentOf(line);
    return boxes.some(
      (box) =>
        Math.max(box[0] - east, box[1] - north, west - box[2], south - box[3]) < MARGIN_DEGREES,
    );
  });
}

/** Routes share many days, and each is measured once. */
async function dayMeasurer(
  sources: MapSources,
  region: RegionDefinition,
  days: PlannedDay[],
): Promise<DrawDay> {
  const network = new TrailNetwork(waysNear(days, sources.osm.lines));
  const recordings = await Promise.all(sources.walkFiles.map((path) => readRecording(path)));
  const prints = new FootprintIndex(recordings.flatMap(({ segments }) => segments));
  const survey = new HeightSurvey(sources, prints, region.points);
  const measured = new Map<string, DayLine>();
  return (day, where) => {
    const key = JSON.stringify(day.pins);
    const line = measured.get(key) ?? measureDay(day, network, survey, where);
    measured.set(key, line);
    return line;
  };
}

/** With no sources, builds the sample's routes: straight lines, and no ground check. */
export async function buildRoutes(
  sources: MapSources | null,
  regionDir = REGION_DIR,
): Promise<Pick<PackContent, 'routes' | 'days'>> {
  const region = readRegion(regionDir);
  const itineraries = readItineraries(regionDir, region.bounds);
  const drawDay: DrawDay = sources
    ? await dayMeasurer(
        sources,
        region,
        itineraries.flatMap(({ days }) => days),
      )
    : sketchDay;
  const record = sources ? readCheckRecord(regionDir) : {};

  const built = itineraries.map((itinerary) => {
    const lines = itinerary.days.map((day, index) =>
      drawDay(day, `${itinerary.id}, day ${index + 1}`),
    );
    const { facts, days } = measureRoute(itinerary, lines);
    return { route: { ...facts, ...verdictOf(record, days) }, days };
  });
  return { routes: built.map(({ route }) => route), days: built.flatMap(({ days }) => days) };
}
