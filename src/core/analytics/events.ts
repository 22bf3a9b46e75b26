import { CATALOGUE_ENTRIES } from './catalogue';

/** One thing that can be counted: a catalogue entry with one value of its prop. */
export interface UsageEvent {
  name: string;
  props: Record<string, string>;
  /** The prop's value in plain words. */
  label: string | null;
  /** As it is queued, sent and counted. */
  json: string;
}

function usageEvent(name: string, props: UsageEvent['props'], label: string | null): UsageEvent {
  return { name, props, label, json: JSON.stringify({ name, props }) };
}

export const EVENTS_BY_NAME: ReadonlyMap<string, readonly UsageEvent[]> = new Map(
  CATALOGUE_ENTRIES.map(([name, { prop }]) => [
    name,
    prop
      ? Object.entries(prop.values).map(([value, label]) =>
          usageEvent(name, { [prop.name]: value }, label),
        )
      : [usageEvent(name, {}, null)],
  ]),
);

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/**
 * The catalogue's own copy of an event, or null unless name and props match it exactly. Only that
 * copy travels on, so nothing that a caller passes can be stored.
 */
export function findUsageEvent(name: unknown, props: unknown): UsageEvent | null {
  if (typeof name !== 'string' || !isRecord(props)) return null;
  const [prop, ...extra] = Object.keys(props);
  if (extra.length > 0) return null;
  const matches = (event: UsageEvent): boolean =>
    prop === undefined
      ? event.label === null
      : typeof event.props[prop] === 'string' && event.props[prop] === props[prop];
  return EVENTS_BY_NAME.get(name)?.find(matches) ?? null;
}
