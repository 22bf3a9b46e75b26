import { batchBody } from './batch';
import { expiryDay, monthOfDay } from './timing';

export interface QueuedEvent {
  json: string;
  day: string;
  /** A batch takes the token of its first event, so its bytes can be shown before it is frozen. */
  token: string;
}

export interface WaitingBatch {
  token: string;
  body: string;
  /** The day on which its oldest event is dropped. */
  expiresOn: string;
  /**
   * `today` is held back until tomorrow, so that neither the time nor the content of a send depends
   * on what the app is being used for. `frozen` has been tried, and will not change.
   */
  stage: 'today' | 'ready' | 'frozen';
}

interface PlannedBatch extends WaitingBatch {
  month: string;
  events: string[];
}

/** How the queue would be sent as it stands, in order. */
export function planBatches(queue: readonly QueuedEvent[], today: string): PlannedBatch[] {
  const oldestFirst = [...queue].sort((a, b) => (a.day + a.json < b.day + b.json ? -1 : 1));
  const groups = new Map<string, [QueuedEvent, ...QueuedEvent[]]>();
  for (const event of oldestFirst) {
    const key = event.day === today ? today : monthOfDay(event.day);
    const group = groups.get(key);
    if (group) group.push(event);
    else groups.set(key, [event]);
  }
  return [...groups.values()].map((group) => {
    const [{ day, token }] = group;
    const batch = { month: monthOfDay(day), token, events: group.map(({ json }) => json) };
    const stage = day === today ? 'today' : 'ready';
    return { ...batch, body: batchBody(batch), expiresOn: expiryDay(day), stage };
  });
}
