// Arranges the overnight stops' names for the far zooms. The renderer gives each name the first
// free side in turn, which shuts out neighbours that would have fitted.
import {
  LABEL_ANCHORS,
  PASS_ANCHORS,
  PASS_SIZES,
  STOP_SIZES,
  type LabelSizes,
  type ZoomStops,
} from '@core/map/labelSizes';
import type { LabelAnchor, TileLayers } from '@core/map/tileSchema';
import { WORLD_DP } from '@core/mapView/camera';
import type { MapFeature } from './features';
import { labelBox, squareBox, touches, widthEm, type Box } from './labelBox';
import { cheapestChoices } from './cheapestChoices';
import type { Path } from './shapes';

type Place = MapFeature<'poi'>;

/** For each zoom of tiles, the views that it is arranged for. A phone holds the region near 7.9. */
const VIEW_ZOOMS = new Map([
  [7, [7.75, 7.92, 7.92, 7.92]],
  [8, [8.03, 8.5, 8.9, 8.9]],
  [9, [9, 9.5, 9.9]],
]);
/** What a framed view leaves beside the outermost stops. */
const SIDE_ROOM_DP = 48;
/** Names whose points are this far apart, north to south, never meet. */
const OUT_OF_REACH_DP = 150;
const ROUTE_SAMPLE_DP = 3;
/** Each is small beside the cost of a lost name, which is at least 1. */
const COSTS = { routeSample: 0.008, laterAnchor: 0.004, secondLine: 0.035, widthDp: 0.001 };

interface Placed {
  /** In Mercator. */
  x: number;
  y: number;
  box: Box;
}

interface NameOption extends Placed {
  lines: string[];
  anchor: LabelAnchor;
}

function valueAt(stops: ZoomStops, zoom: number): number {
  const next = stops.findIndex(([at]) => at > zoom);
  if (next <= 0) return stops.at(next)![1];
  const [[fromZoom, from], [toZoom, to]] = [stops[next - 1]!, stops[next]!];
  return from + ((to - from) * (zoom - fromZoom)) / (toZoom - fromZoom);
}

const placed = ({ shape }: Place, box: Box): Placed => ({
  x: shape.paths[0]![0]!,
  y: shape.paths[0]![1]!,
  box,
});

// A tile's symbols collide at the size that they have one zoom further in.
const markOf = (place: Place, sizes: LabelSizes, zoom: number): Placed =>
  placed(place, squareBox(sizes.markDp * valueAt(sizes.markScale, zoom + 1)));

function nameOf(
  place: Place,
  lines: string[],
  anchor: LabelAnchor,
  sizes: LabelSizes,
  zoom: number,
): NameOption {
  const box = labelBox(
    lines,
    anchor,
    valueAt(sizes.textDp, zoom + 1),
    valueAt(sizes.offsetEm, zoom),
  );
  return { ...placed(place, box), lines, anchor };
}

/** The name on one line and, if it has a space, on the two that are most even. */
function wrappingsOf(name: string): string[][] {
  const words = name.split(' ');
  const widest = (lines: string[]): number => Math.max(...lines.map(widthEm));
  const pairs = words
    .slice(1)
    .map((_, i) => [words.slice(0, i + 1).join(' '), words.slice(i + 1).join(' ')]);
  return [[name], ...pairs.sort((a, b) => widest(a) - widest(b)).slice(0, 1)];
}

function passRoom(pass: Place, zoom: number): Placed[] {
  const { name = '', m = '', isMajor } = pass.properties;
  const lines = isMajor || zoom >= 9 ? [name, m] : [name];
  const anchor = PASS_ANCHORS[isMajor ? 'pass' : 'side-pass'][0]!;
  return [markOf(pass, PASS_SIZES, zoom), nameOf(pass, lines, anchor, PASS_SIZES, zoom)];
}

/** One point for each few dp of route, however many routes share it. */
function routeSamples(routes: Path[], worldDp: number): Placed[] {
  const across = Math.round(worldDp / ROUTE_SAMPLE_DP);
  const samples = new Map<number, Placed>();
  for (const path of routes) {
    for (let i = 0; i < path.length; i += 2) {
      const cell = Math.floor(path[i]! * across) * across + Math.floor(path[i + 1]! * across);
      if (!samples.has(cell))
        samples.set(cell, { x: path[i]!, y: path[i + 1]!, box: squareBox(0) });
    }
  }
  return [...samples.values()];
}

function arrange(
  stops: Place[],
  passes: Place[],
  routes: Path[],
  zoom: number,
): (NameOption | undefined)[] {
  const worlds = VIEW_ZOOMS.get(zoom)!.map((view) => WORLD_DP * 2 ** view);
  const worldDp = worlds.at(-1)!;
  const meet = (a: Placed, b: Placed, dp: number): boolean =>
    touches(a.box, b.box, (b.x - a.x) * dp, (b.y - a.y) * dp);
  /** The share of the views in which two things collide. */
  function clash(a: Placed, b: Placed): number {
    if (Math.abs(a.y - b.y) * worldDp > OUT_OF_REACH_DP) return 0;
    let views = 0;
    for (const dp of worlds) if (meet(a, b, dp)) views++;
    return views / worlds.length;
  }

  const marks = stops.map((stop) => markOf(stop, STOP_SIZES, zoom));
  const taken = [...marks, ...passes.flatMap((pass) => passRoom(pass, zoom))];
  const samples = routeSamples(routes, worldDp);
  const samplesNear = marks.map((mark) =>
    samples.filter(({ y }) => Math.abs(y - mark.y) * worldDp < OUT_OF_REACH_DP),
  );
  const west = Math.min(...marks.map(({ x }) => x)) * worldDp - SIDE_ROOM_DP;
  const east = Math.max(...marks.map(({ x }) => x)) * worldDp + SIDE_ROOM_DP;
  const ranks = stops.map(({ properties }) => properties.rank);
  const worths = ranks.map((rank) => Math.sqrt(Math.max(...ranks) - rank + 1));

  function costOf(option: NameOption, stop: number): number {
    const { x, box, lines, anchor } = option;
    const isCutOff = x * worldDp + box[0] < west || x * worldDp + box[2] > east;
    const hidden = isCutOff ? 1 : Math.max(...taken.map((other) => clash(option, other)));
    return (
      hidden * worths[stop]! +
      samplesNear[stop]!.filter((sample) => meet(option, sample, worldDp)).length *
        COSTS.routeSample +
      LABEL_ANCHORS.indexOf(anchor) * COSTS.laterAnchor +
      (box[2] - box[0]) * COSTS.widthDp +
      (lines.length - 1) * COSTS.secondLine
    );
  }

  const options = stops.map((stop) =>
    wrappingsOf(stop.properties.name!).flatMap((lines) =>
      LABEL_ANCHORS.map((anchor) => nameOf(stop, lines, anchor, STOP_SIZES, zoom)),
    ),
  );
  // The last choice of each stop is to go without, and leave it to the renderer to find a gap.
  const choices = cheapestChoices(
    options.map((own, stop) => [...own.map((option) => costOf(option, stop)), worths[stop]!]),
    (a, choiceA, b, choiceB) => {
      const [first, second] = [options[a]![choiceA], options[b]![choiceB]];
      return first && second ? clash(first, second) * Math.min(worths[a]!, worths[b]!) : 0;
    },
  );
  return choices.map((choice, stop) => options[stop]![choice]);
}

/** The places, where each stop whose name has room at a far zoom says where and how it fits. */
export function withStopNamesArranged(places: Place[], routes: Path[]): Place[] {
  const passes = places.filter(({ properties }) => properties.type === 'pass');
  const stops = places.filter(
    ({ properties: { type, isMajor, name } }) => type === 'village' && isMajor && name,
  );
  const plans = new Map(
    stops.map((stop) => [stop, {} as Record<number, Partial<TileLayers['poi']>>]),
  );
  for (const zoom of VIEW_ZOOMS.keys()) {
    arrange(stops, passes, routes, zoom).forEach((option, i) => {
      if (option)
        plans.get(stops[i]!)![zoom] = {
          farName: option.lines.join('\n'),
          farAnchor: option.anchor,
        };
    });
  }
  return places.map((place) => ({ ...place, addedAtZoom: plans.get(place) }));
}
