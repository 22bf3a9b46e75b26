import type { Grade, TrekRoute } from '../pack/route';

export const DAY_SPANS = {
  short: { label: 'Up to 7 days', from: 1, to: 7 },
  medium: { label: '8 to 14 days', from: 8, to: 14 },
  long: { label: '15+ days', from: 15, to: Infinity },
} as const;
export type DaySpan = keyof typeof DAY_SPANS;

/** A route must match one of the grades and one of the spans. An empty list allows any. */
export interface RouteFilter {
  grades: readonly Grade[];
  spans: readonly DaySpan[];
}

export const ANY_ROUTE: RouteFilter = { grades: [], spans: [] };

type Listed = Pick<TrekRoute, 'difficulty' | 'days' | 'lastCheckedMonth'>;

/** The matching routes in the pack's order, with those that nobody has recorded set apart. */
export function sortOut<Route extends Listed>(
  routes: readonly Route[],
  { grades, spans }: RouteFilter,
): { checked: Route[]; unchecked: Route[] } {
  const matching = routes.filter(
    ({ difficulty, days }) =>
      (grades.length === 0 || grades.includes(difficulty)) &&
      (spans.length === 0 ||
        spans.some((span) => days >= DAY_SPANS[span].from && days <= DAY_SPANS[span].to)),
  );
  return {
    checked: matching.filter(({ lastCheckedMonth }) => lastCheckedMonth !== null),
    unchecked: matching.filter(({ lastCheckedMonth }) => lastCheckedMonth === null),
  };
}
