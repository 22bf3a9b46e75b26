import type { FastifyRateLimitStore } from '@fastify/rate-limit';

export const RATE_WINDOW_MS = 60_000;

/**
 * The rate limit's store. The plugin's own holds an address and its time until others push it out,
 * which on a quiet server is an access log. This one forgets everyone at the end of each minute.
 */
export class AddressTally implements FastifyRateLimitStore {
  private readonly requests = new Map<string, number>();

  incr(
    address: string,
    done: (error: null, tally: { current: number; ttl: number }) => void,
  ): void {
    if (this.requests.size === 0) setTimeout(() => this.requests.clear(), RATE_WINDOW_MS).unref();
    const current = (this.requests.get(address) ?? 0) + 1;
    this.requests.set(address, current);
    // The true time left would tell a caller when someone else had called.
    done(null, { current, ttl: RATE_WINDOW_MS });
  }

  child(): FastifyRateLimitStore {
    return this;
  }
}
