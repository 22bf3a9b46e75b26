import { climbOver } from '@core/geo/climb';
import type { LinePoint } from '@core/geo/coordinates';
import { lineMetres, runningMetres } from '@core/geo/distance';
import type { Landmark, RouteDay, TrekRoute } from '@core/pack/route';
import { gradeOf } from '@core/routes/grade';
import { walkingHours } from '@core/routes/walkingHours';
import type { DayLine } from './dayLine';
import type { Itinerary } from './itinerary';

/** A high point farther than this from any named place is only "near" the closest. */
const AT_PLACE_M = 500;

export type RouteFacts = Omit<TrekRoute, 'lastCheckedMonth' | 'evidence'>;

const hundredths = (value: number): number => Math.round(value * 100) / 100;
const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

function highPointOf(
  geometry: LinePoint[],
  landmarks: Landmark[],
): Pick<TrekRoute, 'highPointM' | 'highPointName'> {
  const top = geometry.reduce((best, point, i) => (point[2] > geometry[best]![2] ? i : best), 0);
  const running = runningMetres(geometry);
  const gapM = ({ index }: Landmark): number => Math.abs(running[index]! - running[top]!);
  const closest = landmarks.reduce((best, next) => (gapM(next) < gapM(best) ? next : best));
  return {
    highPointM: geometry[top]![2],
    highPointName: gapM(closest) <= AT_PLACE_M ? closest.name : `near ${closest.name}`,
  };
}

/** Joins the days' lines and measures every figure on the joined line, exactly as it ships. */
export function measureRoute(
  itinerary: Itinerary,
  lines: readonly DayLine[],
): { facts: RouteFacts; days: RouteDay[] } {
  const geometry = [lines[0]!.points[0]!];
  const landmarks: Landmark[] = [{ name: itinerary.days[0]!.from.name, index: 0, kind: 'stop' }];

  const days = itinerary.days.map(({ from, to, isAcclimatisation }, dayIndex): RouteDay => {
    const { points, places } = lines[dayIndex]!;
    const startIndex = geometry.length - 1;
    const endIndex = geometry.push(...points.slice(1)) - 1;
    for (const { place, index } of places.slice(1)) {
      const kind = index === points.length - 1 ? 'stop' : place.kind;
      landmarks.push({ name: place.name, index: startIndex + index, kind });
    }
    const walked = geometry.slice(startIndex);
    return {
      routeId: itinerary.id,
      dayNo: dayIndex + 1,
      fromName: from.name,
      toName: to.name,
      distanceKm: hundredths(lineMetres(walked) / 1000),
      ...climbOver(walked.map((point) => point[2])),
      walkHours: hundredths(walkingHours(geometry, startIndex, endIndex)),
      isAcclimatisation,
      sleepM: geometry[endIndex]![2],
      startIndex,
      endIndex,
    };
  });

  const highPoint = highPointOf(geometry, landmarks);
  const roads = lines.map((line) => line.roadM);
  const facts: RouteFacts = {
    id: itinerary.id,
    name: itinerary.name,
    summary: itinerary.summary,
    distanceKm: hundredths(sum(days.map((day) => day.distanceKm))),
    days: days.length,
    ...highPoint,
    ascentM: sum(days.map((day) => day.ascentM)),
    descentM: sum(days.map((day) => day.descentM)),
    highestNightM: Math.max(...days.map((day) => day.sleepM)),
    roadShare: roads.every((metres) => metres !== null)
      ? Math.min(1, hundredths(sum(roads) / lineMetres(geometry)))
      : null,
    difficulty: gradeOf({ highPointM: highPoint.highPointM, days }).grade,
    landmarks,
    geometry,
  };
  return { facts, days };
}
