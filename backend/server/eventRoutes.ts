import rateLimit from '@fastify/rate-limit';
import type { FastifyError, FastifyInstance } from 'fastify';
import { MAX_BATCH_BYTES, readBatch } from '@core/analytics/batch';
import { openMonths } from '@core/analytics/timing';
import { reasonOf } from '../refusal';
import { AddressTally, RATE_WINDOW_MS } from './addressTally';
import { groupCommit } from './groupCommit';
import { openUsageCounts } from './usageCounts';

/** For each address. A phone tries at most twice a minute, and a full lodge has about 100. */
export const BATCHES_PER_MINUTE = 1000;

const PURGE_EVERY_MS = 3_600_000;

// How many requests are left would tell a guest how many others in the lodge use the app.
const NO_TALLY_HEADERS = {
  'x-ratelimit-limit': false,
  'x-ratelimit-remaining': false,
  'x-ratelimit-reset': false,
};

/** `POST /events`. Nothing here reads the counts: that takes `trek report` and the file. */
export async function eventRoutes(
  server: FastifyInstance,
  { dataDir }: { dataDir: string },
): Promise<void> {
  const counts = openUsageCounts(dataDir);
  const count = groupCommit(counts.add);
  const complain = (error: unknown): void =>
    console.error(`trek: cannot write the usage counts: ${reasonOf(error)}`);

  function purgeTokens(): void {
    try {
      counts.purgeTokensBefore(openMonths(Date.now())[0]);
    } catch (error) {
      complain(error);
    }
  }
  purgeTokens();
  const purging = setInterval(purgeTokens, PURGE_EVERY_MS).unref();
  server.addHook('onClose', async () => {
    clearInterval(purging);
    counts.close();
  });

  await server.register(rateLimit, {
    max: BATCHES_PER_MINUTE,
    timeWindow: RATE_WINDOW_MS,
    store: AddressTally,
    addHeaders: NO_TALLY_HEADERS,
    addHeadersOnExceeding: NO_TALLY_HEADERS,
  });

  server.setErrorHandler<FastifyError>((error, _, reply) => {
    if (error.statusCode) return reply.code(error.statusCode).send({ error: error.message });
    complain(error);
    return reply.code(503).send({ error: 'The batch was not counted. Send it again later.' });
  });

  server.post('/events', { bodyLimit: MAX_BATCH_BYTES }, async (request, reply) => {
    const batch = readBatch(request.body, openMonths(Date.now()));
    if ('error' in batch) return reply.code(400).send(batch);
    await count(batch);
    return { token: batch.token };
  });
}
