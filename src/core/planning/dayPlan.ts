import type { LinePoint } from '../geo/coordinates';
import type { RouteDay, TrekRoute } from '../pack/route';
import { risesTooFast } from '../routes/nightRise';

export interface PlannedDay extends RouteDay {
  title: string;
  line: LinePoint[];
  /** The highest pass or viewpoint on the way. */
  highlight: { name: string; heightM: number; isPass: boolean } | null;
  /** How far the night is above the last, where that is enough to risk AMS. */
  steepRiseM: number | null;
}

function titleOf({ fromName, toName, startIndex, endIndex }: RouteDay): string {
  if (startIndex === endIndex) return `Rest at ${toName}`;
  return fromName === toName ? `Day walk from ${fromName}` : `${fromName} to ${toName}`;
}

function highlightOf(day: RouteDay, { landmarks, geometry }: TrekRoute): PlannedDay['highlight'] {
  const [highest] = landmarks
    .filter(({ index }) => index > day.startIndex && index < day.endIndex)
    .filter(({ kind }) => kind === 'pass' || kind === 'viewpoint')
    .map(({ name, index, kind }) => ({
      name,
      heightM: geometry[index]![2],
      isPass: kind === 'pass',
    }))
    .sort((a, b) => b.heightM - a.heightM);
  return highest ?? null;
}

/** The first night is measured from the trailhead, where the night before was spent. */
export function dayPlanOf(route: TrekRoute, allDays: readonly RouteDay[]): PlannedDay[] {
  const days = allDays.filter((day) => day.routeId === route.id).sort((a, b) => a.dayNo - b.dayNo);
  return days.map((day, index) => {
    const lastNightM = days[index - 1]?.sleepM ?? Math.round(route.geometry[0]![2]);
    return {
      ...day,
      title: titleOf(day),
      line: route.geometry.slice(day.startIndex, day.endIndex + 1),
      highlight: highlightOf(day, route),
      steepRiseM: risesTooFast(lastNightM, day.sleepM) ? day.sleepM - lastNightM : null,
    };
  });
}
