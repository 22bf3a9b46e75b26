import fc from 'fast-check';
import { ALL_EVENTS, usageBatch } from '@test/usage';
import { batchBody, isReceipt, MAX_BATCH_BYTES, readBatch } from './batch';
import { findUsageEvent } from './events';

const month = '2027-01';
const token = '0123456789abcdef0123456789abcdef';
const read = (fields) => readBatch(usageBatch({ month, token, ...fields }), [month]);

test('the documented batch is read, and written back byte for byte', () => {
  const body = `{"v":1,"month":"2027-01","token":"${token}","events":[{"name":"pack_download","props":{"outcome":"ready"}}]}`;
  expect(batchBody(readBatch(JSON.parse(body), [month]))).toBe(body);
});

test('the whole catalogue fits in one batch, in ASCII', () => {
  const body = batchBody({ month, token, events: ALL_EVENTS.map(({ json }) => json) });
  expect(body.length).toBeLessThanOrEqual(MAX_BATCH_BYTES);
  expect(Buffer.byteLength(body)).toBe(body.length);
  expect(readBatch(JSON.parse(body), [month]).events).toHaveLength(ALL_EVENTS.length);
});

test('the bytes do not depend on the order of use', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(ALL_EVENTS.map(({ json }) => json)), (events) => {
      const backwards = [...events].reverse();
      expect(batchBody({ month, token, events })).toBe(
        batchBody({ month, token, events: backwards }),
      );
    }),
    { seed: 1 },
  );
});

const locate = { name: 'map_locate', props: {} };

test.each([
  [{ user: 'x' }, /no other field/],
  [{ v: 2 }, /v must/],
  [{ v: '1' }, /v must/],
  [{ month: '2026-12' }, /month must be 2027-01/],
  [{ month: [month] }, /month must/],
  [{ token: token.toUpperCase() }, /token must/],
  [{ token: `${token}\n` }, /token must/],
  [{ token: undefined }, /token must/],
  [{ events: [] }, /at least one/],
  [{ events: {} }, /at least one/],
  [{ events: [locate, locate] }, /events\[1\] is listed twice/],
  [{ events: [locate, null] }, /events\[1\] is not in/],
  [{ events: [{ ...locate, count: 2 }] }, /not in the catalogue/],
  [{ events: [{ name: 'map_locate' }] }, /not in the catalogue/],
])('%j is refused', (fields, reason) => expect(read(fields).error).toMatch(reason));

test.each([
  ['safety_open', {}],
  ['constructor', {}],
  [['map_locate'], {}],
  ['map_locate', { lat: 28.79 }],
  ['map_locate', { lat: undefined }],
  ['map_locate', []],
  ['pack_download', {}],
  ['pack_download', { outcome: 'ENOSPC at /data' }],
  ['pack_download', { outcome: ['ready'] }],
  ['pack_download', { outcome: 'ready', bytes: 12 }],
  ['pack_download', { layer: 'ready' }],
  ['pack_download', { toString: Object.prototype.toString }],
])('%j with %j is no event', (name, props) => expect(findUsageEvent(name, props)).toBeNull());

test('whatever a caller passes, only the catalogue’s own text comes out', () => {
  const names = fc.constantFrom(...ALL_EVENTS.map(({ name }) => name));
  const props = fc.dictionary(
    fc.oneof(fc.constantFrom('outcome', 'layer'), fc.string()),
    fc.oneof(fc.constantFrom('ready', 'water'), fc.anything()),
    { maxKeys: 2 },
  );
  fc.assert(
    fc.property(names, props, (name, given) => {
      const found = findUsageEvent(name, given);
      expect([null, ...ALL_EVENTS]).toContain(found);
      if (found) expect(found.json).toBe(JSON.stringify({ name, props: given }));
    }),
    { seed: 2, numRuns: 1000 },
  );
});

test('only the token, alone, is a receipt', () => {
  expect(isReceipt({ token }, token)).toBe(true);
  for (const reply of [null, token, {}, { token: 'f'.repeat(32) }, usageBatch({ token })]) {
    expect(isReceipt(reply, token)).toBe(false);
  }
});
