import { findUsageEvent, isRecord } from './events';

export const MAX_BATCH_BYTES = 4096;
export const TOKEN_BYTES = 16;

const TOKEN = /^[0-9a-f]{32}$/;

export interface UsageBatch {
  month: string;
  /** Drawn for this batch alone, so that the server can tell a repeat from a new one. */
  token: string;
  /** The `json` of each event. */
  events: readonly string[];
}

/** The bytes that are sent. Sorted, so that they say nothing of the order of use. */
export function batchBody({ month, token, events }: UsageBatch): string {
  return `{"v":1,"month":"${month}","token":"${token}","events":[${[...events].sort().join(',')}]}`;
}

function hasOnly(value: unknown, fields: readonly string[]): value is Record<string, unknown> {
  return isRecord(value) && Object.keys(value).every((field) => fields.includes(field));
}

/** Checks a parsed request body. A refusal never quotes it. */
export function readBatch(
  body: unknown,
  months: readonly string[],
): UsageBatch | { error: string } {
  if (!hasOnly(body, ['v', 'month', 'token', 'events'])) {
    return { error: 'A batch is an object with v, month, token and events, and no other field.' };
  }
  const { v, month, token, events } = body;
  if (v !== 1) return { error: 'v must be 1.' };
  if (typeof month !== 'string' || !months.includes(month)) {
    return { error: `month must be ${months.join(' or ')}.` };
  }
  if (typeof token !== 'string' || !TOKEN.test(token)) {
    return { error: 'token must be 32 lower-case hex digits.' };
  }
  if (!Array.isArray(events) || events.length === 0) {
    return { error: 'events must list at least one event.' };
  }
  const known = new Set<string>();
  for (const [index, event] of events.entries()) {
    const found = hasOnly(event, ['name', 'props']) && findUsageEvent(event.name, event.props);
    if (!found) return { error: `events[${index}] is not in the catalogue.` };
    if (known.has(found.json)) return { error: `events[${index}] is listed twice.` };
    known.add(found.json);
  }
  return { month, token, events: [...known] };
}

/** Only our server's answer passes. A Wi-Fi login page answers 200 too. */
export function isReceipt(reply: unknown, token: string): boolean {
  return isRecord(reply) && reply.token === token && Object.keys(reply).length === 1;
}
