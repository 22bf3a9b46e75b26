import { countText, heightText, hoursText, type HeightUnit } from '../format/figures';
import type { Grade, RouteDay } from '../pack/route';

export interface GradeFacts {
  highPointM: number;
  days: readonly Pick<RouteDay, 'sleepM' | 'walkHours'>[];
}

export interface Grading {
  grade: Grade;
  /** Sentences for the trekker: the facts that set the grade. */
  reasons: string[];
}

const MODERATE = { highPointM: 3500, days: 7, dayHours: 9 };
const HARD = { highPointM: 5000, days: 14, dayHours: 11 };
const STRENUOUS = { nights: 4, sleepM: 4000 };

/** The hardest grade whose limits a route passes. docs/routes.md has the rule as a table. */
export function gradeOf({ highPointM, days }: GradeFacts, unit: HeightUnit = 'm'): Grading {
  const height = (metres: number): string => heightText(metres, unit);
  const longestHours = Math.max(0, ...days.map((day) => day.walkHours));
  const passed = (limits: typeof HARD): string[] =>
    [
      highPointM > limits.highPointM &&
        `It climbs to ${height(highPointM)}, above ${height(limits.highPointM)}.`,
      days.length > limits.days && `It takes ${days.length} days, more than ${limits.days}.`,
      longestHours > limits.dayHours &&
        `Its longest day is ${hoursText(longestHours)}, more than ${hoursText(limits.dayHours)}.`,
    ].filter((reason) => reason !== false);

  const hard = passed(HARD);
  const highNights = days.filter((day) => day.sleepM > STRENUOUS.sleepM).length;
  if (hard.length > 0 && highNights >= STRENUOUS.nights) {
    const nights = `It spends ${highNights} nights above ${height(STRENUOUS.sleepM)}.`;
    return { grade: 'strenuous', reasons: [...hard, nights] };
  }
  if (hard.length > 0) return { grade: 'hard', reasons: hard };

  const moderate = passed(MODERATE);
  if (moderate.length > 0) return { grade: 'moderate', reasons: moderate };
  return {
    grade: 'easy',
    reasons: [
      `It goes no higher than ${height(highPointM)}.`,
      `It takes ${countText(days.length, 'day')}, none longer than ${hoursText(longestHours)}.`,
    ],
  };
}
