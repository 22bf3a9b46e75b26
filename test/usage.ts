import { randomBytes } from 'node:crypto';
import { EVENTS_BY_NAME } from '@core/analytics/events';

export const ALL_EVENTS = [...EVENTS_BY_NAME.values()].flat();

export const freshToken = () => randomBytes(16).toString('hex');

/** A valid batch for this month, with any fields replaced. */
export const usageBatch = (fields: object = {}) => ({
  v: 1,
  month: new Date().toISOString().slice(0, 7),
  token: freshToken(),
  events: [{ name: 'pack_download', props: { outcome: 'ready' } }],
  ...fields,
});
