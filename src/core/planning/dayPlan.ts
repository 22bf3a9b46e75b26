import type { PackContent } from '../pack/content';
import type { RouteDay, TrekRoute } from '../pack/route';
import { risesTooFast } from '../routes/nightRise';

export interface PlannedDay extends RouteDay {
  title: string;
  /** How far the night is above the last, where that is enough to risk AMS. */
  steepRiseM: number | null;
}

function titleOf({ fromName, toName, startIndex, endIndex }: RouteDay, route: TrekRoute): string {
  if (startIndex === endIndex) return `Rest at ${toName}`;
  if (fromName !== toName) return `${fromName} to ${toName}`;
  const heightOf = ({ index }: { index: number }): number => route.geometry[index]![2];
  const [goal] = route.landmarks
    .filter(({ name, index }) => index > startIndex && index < endIndex && name !== toName)
    .sort((a, b) => heightOf(b) - heightOf(a));
  return goal ? `${fromName} to ${goal.name} and back` : `Day walk from ${fromName}`;
}

/** The first night is measured from the trailhead, where the night before was spent. */
export function dayPlanOf(route: TrekRoute, allDays: PackContent['days']): PlannedDay[] {
  const days = allDays.filter((day) => day.routeId === route.id).sort((a, b) => a.dayNo - b.dayNo);
  return days.map((day, index) => {
    const lastNightM = days[index - 1]?.sleepM ?? Math.round(route.geometry[0]![2]);
    const steepRiseM = risesTooFast(lastNightM, day.sleepM) ? day.sleepM - lastNightM : null;
    return { ...day, title: titleOf(day, route), steepRiseM };
  });
}
