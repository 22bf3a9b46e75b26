import type { UsageProps } from '@core/analytics/catalogue';
import type { Problem } from '@core/download/problem';
import { isAtWork, type PackStatus } from '@core/download/status';
import { track } from '../analytics/analytics';

const OUTCOMES: Partial<Record<Problem['kind'], UsageProps<'pack_download'>[0]['outcome']>> = {
  space: 'no_space',
  offline: 'network',
  unreachable: 'network',
  signIn: 'network',
  busy: 'server',
  missing: 'server',
  garbled: 'checksum',
  checksum: 'checksum',
};

/** Counts how a download ended, and returns false if it has not. */
export function countOutcome(event: 'pack_download' | 'pack_update', status: PackStatus): boolean {
  const { state, problem } = status;
  if (state === 'ready') track(event, { outcome: 'ready' });
  else if (state === 'failed' && problem && !isAtWork(status)) {
    track(event, { outcome: OUTCOMES[problem.kind] ?? 'other' });
  } else return false;
  return true;
}
