import type { Tags } from '../../sources/model';

export interface WayRule {
  /** What a metre of this way counts as when lines are compared. */
  cost: number;
  isRoad: boolean;
}

const FOOTPATH: WayRule = { cost: 1, isRoad: false };
const LANE: WayRule = { cost: 1.2, isRoad: true };
const JEEP_ROAD: WayRule = { cost: 1.4, isRoad: true };
const MAIN_ROAD: WayRule = { cost: 1.6, isRoad: true };

const RULES = new Map<string, WayRule>(
  (
    [
      [FOOTPATH, 'path footway steps pedestrian bridleway cycleway'],
      [LANE, 'track residential living_street service'],
      [JEEP_ROAD, 'unclassified road tertiary tertiary_link'],
      [MAIN_ROAD, 'secondary secondary_link primary primary_link trunk trunk_link'],
    ] as const
  ).flatMap(([rule, highways]) => highways.split(' ').map((highway) => [highway, rule] as const)),
);

const CLOSED = new Set(['no', 'private']);
/** These grades need a rope or an ice axe. */
const CLIMBS = new Set(['demanding_alpine_hiking', 'difficult_alpine_hiking']);

/** Undefined for a way that a trekker cannot use. */
export function wayRuleOf(tags: Tags): WayRule | undefined {
  if (CLOSED.has(tags.foot ?? tags.access ?? '') || CLIMBS.has(tags.sac_scale ?? '')) return;
  return RULES.get(tags.highway ?? '');
}
