import { countText, distanceText, heightText, hoursText, type HeightUnit } from '../format/figures';
import type { Grade, TrekRoute } from '../pack/route';
import { checkedText } from './checkWording';
import type { PlannedDay } from './dayPlan';

export interface RouteFact {
  label: string;
  value: string;
}

export function gradeText(grade: Grade): string {
  return grade.charAt(0).toUpperCase() + grade.slice(1);
}

export function headlineFacts(route: TrekRoute, unit: HeightUnit): RouteFact[] {
  return [
    { label: 'Days', value: String(route.days) },
    { label: 'Distance', value: distanceText(route.distanceKm * 1000) },
    { label: 'High point', value: heightText(route.highPointM, unit) },
  ];
}

export function furtherFacts(
  route: TrekRoute,
  days: readonly PlannedDay[],
  unit: HeightUnit,
): RouteFact[] {
  const { roadShare } = route;
  const longestHours = Math.max(0, ...days.map((day) => day.walkHours));
  const acclimatising = days.filter((day) => day.isAcclimatisation);
  return [
    { label: 'Total ascent', value: heightText(route.ascentM, unit) },
    { label: 'Total descent', value: heightText(route.descentM, unit) },
    { label: 'Highest night', value: heightText(route.highestNightM, unit) },
    { label: 'Longest day', value: hoursText(longestHours) },
    { label: 'Acclimatising', value: countText(acclimatising.length, 'day') },
    {
      label: 'On jeep road',
      value: roadShare === null ? 'Unknown' : `${Math.round(roadShare * 100)}%`,
    },
  ];
}

export function comparedFacts(
  route: TrekRoute,
  days: readonly PlannedDay[],
  unit: HeightUnit,
): RouteFact[] {
  const steepNights = days.filter((day) => day.steepRiseM !== null).length;
  return [
    { label: 'Difficulty', value: gradeText(route.difficulty) },
    ...headlineFacts(route, unit),
    ...furtherFacts(route, days, unit),
    { label: 'Nights flagged for AMS', value: String(steepNights) },
    { label: 'Ground check', value: checkedText(route.lastCheckedMonth) },
  ];
}
