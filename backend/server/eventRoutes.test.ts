import Sqlite from 'better-sqlite3';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { scratchDir, trek, TREK_ARGS } from '@test/trek';
import { usageBatch } from '@test/usage';
import { PROJECT_ROOT } from '../paths';
import { BATCHES_PER_MINUTE } from './eventRoutes';
import { createTrekServer } from './server';
import { readUsageCounts } from './usageCounts';

let dataDir, server;

const start = async () =>
  (server = await createTrekServer({ packDir: dataDir, dataDir, isBehindProxy: true }));
const phones = () => readUsageCounts(dataDir).map((count) => count.phones);
const post = (payload, headers = {}) =>
  server.inject({
    method: 'POST',
    url: '/events',
    payload,
    headers: { 'content-type': 'application/json', ...headers },
  });
const setClock = (now) =>
  jest.useFakeTimers({
    now: Date.parse(now),
    doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'],
  });

function inFile(statement) {
  const sqlite = new Sqlite(join(dataDir, 'usage.db'));
  const prepared = sqlite.prepare(statement);
  const result = prepared.reader ? prepared.all() : prepared.run();
  sqlite.close();
  return result;
}

beforeEach(() => (dataDir = scratchDir()));
afterEach(async () => {
  jest.useRealTimers();
  await server?.close();
  rmSync(dataDir, { recursive: true });
});

test('a batch is answered with its token and counted once, however often it comes', async () => {
  await start();
  const batch = usageBatch();
  const replies = await Promise.all([post(batch), post(batch), post(usageBatch())]);
  await server.close();
  await start();
  replies[2] = await post(batch);
  expect(replies.map(({ body }) => body)).toEqual(Array(3).fill(`{"token":"${batch.token}"}`));
  expect(phones()).toEqual([2]);
});

test.each([
  ['an unknown field', usageBatch({ device: 'Pixel' }), 400],
  [
    'one bad event among good ones',
    usageBatch({ events: [...usageBatch().events, { name: 'Pixel', props: {} }] }),
    400,
  ],
  ['a month long past', usageBatch({ month: '2020-01' }), 400],
  ['a month to come', usageBatch({ month: '2099-01' }), 400],
  ['broken JSON', '{"Pixel":', 400],
  ['an empty body', '', 400],
  ['a body over 4 KB', JSON.stringify(usageBatch()).padEnd(4097), 413],
])('%s is refused whole, and not quoted', async (_, payload, status) => {
  await start();
  const reply = await post(payload);
  expect([reply.statusCode, reply.json()]).toEqual([status, { error: expect.any(String) }]);
  expect(reply.body).not.toContain('Pixel');
  expect(phones()).toEqual([]);
});

test('the files do not depend on who called, from where, or at what time', async () => {
  const batch = usageBatch({ month: '2027-01' });
  const files = [];
  for (const [time, address] of [
    ['2027-01-12T03:00Z', '203.0.113.7'],
    ['2027-01-25T19:41Z', '198.51.100.9'],
  ]) {
    setClock(time);
    rmSync(dataDir, { recursive: true });
    await start();
    await post(batch, { 'x-forwarded-for': address, 'user-agent': `Phone at ${address}` });
    files.push(readdirSync(dataDir).map((name) => readFileSync(join(dataDir, name), 'hex')));
    expect(phones()).toEqual([1]);
    await server.close();
  }
  expect(files[1]).toEqual(files[0]);
});

test('nothing reads the counts', async () => {
  await start();
  for (const url of ['/events', '/usage.db', '/report']) {
    expect((await server.inject(url)).statusCode).toBe(404);
  }
});

test('a token leaves the file when its month can no longer be sent, and not before', async () => {
  setClock('2027-02-08T22:30Z');
  await start();
  const [january, february] = ['2027-01', '2027-02'].map((month) => usageBatch({ month }));
  await Promise.all([post(january), post(february)]);
  jest.advanceTimersByTime(3_600_000);
  expect((await post(january)).statusCode).toBe(200);
  jest.advanceTimersByTime(3_600_000);
  expect((await post(january)).statusCode).toBe(400);
  const file = readFileSync(join(dataDir, 'usage.db'), 'hex');
  expect([january, february].map(({ token }) => file.includes(token))).toEqual([false, true]);
  expect(phones()).toEqual([1, 1]);
});

test('one address is limited for a minute, and others are not', async () => {
  setClock('2027-01-15T12:00Z');
  await start();
  const from = (address) => post(usageBatch({ month: '2027-01' }), { 'x-forwarded-for': address });
  const lodge = await Promise.all(
    Array.from({ length: BATCHES_PER_MINUTE }, () => from('203.0.113.7')),
  );
  expect(lodge.filter(({ statusCode }) => statusCode !== 200)).toEqual([]);
  expect(Object.keys(lodge[0].headers).join()).not.toMatch(/ratelimit|cookie/);
  expect((await from('203.0.113.7')).statusCode).toBe(429);
  expect((await from('203.0.113.8')).statusCode).toBe(200);
  jest.advanceTimersByTime(60_000);
  expect((await from('203.0.113.7')).statusCode).toBe(200);
});

test('a batch that cannot be written is not acknowledged, and counts when sent again', async () => {
  await start();
  const complaint = jest.spyOn(console, 'error').mockImplementation(() => {});
  const batch = usageBatch();
  inFile("CREATE TRIGGER full BEFORE INSERT ON counts BEGIN SELECT RAISE(FAIL, 'disk full'); END");
  expect((await post(batch)).statusCode).toBe(503);
  expect(complaint.mock.calls).toEqual([
    [expect.stringMatching(/^trek: cannot write .*disk full$/)],
  ]);
  complaint.mockRestore();
  inFile('DROP TRIGGER full');
  await post(batch);
  expect(phones()).toEqual([1]);
});

test('killed under load, the server has lost no acknowledged batch and logged nothing', async () => {
  writeFileSync(join(dataDir, 'manifest.json'), '{}');
  const acknowledged = [];
  for (const killAt of [40, 170, 400]) {
    const args = ['serve', '--pack', dataDir, '--data', dataDir, '--port', '0'];
    const child = spawn(process.execPath, [...TREK_ARGS, ...args], { cwd: PROJECT_ROOT });
    const closed = once(child, 'close');
    let output = '';
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', (text) => (output += text));
    const url = String(await once(child.stdout, 'data')).trim();
    const sendUntilDead = async () => {
      for (;;) {
        const reply = await fetch(`${url}/events`, {
          method: 'POST',
          headers: { 'content-type': 'application/json' },
          body: JSON.stringify(usageBatch()),
        });
        if (acknowledged.push((await reply.json()).token) >= killAt) child.kill('SIGKILL');
      }
    };
    await Promise.allSettled([closed, ...Array.from({ length: 24 }, sendUntilDead)]);
    expect(output).toBe(`${url}\n`);
  }
  const kept = inFile('SELECT lower(hex(token)) AS token FROM tokens').map(({ token }) => token);
  expect(acknowledged.length).toBeGreaterThanOrEqual(400);
  expect(acknowledged.filter((token) => !kept.includes(token))).toEqual([]);
  expect(phones()).toEqual([kept.length]);
});

describe('trek report', () => {
  test('prints a table or JSON while the server runs', async () => {
    await start();
    await Promise.all(Array.from({ length: 7 }, () => post(usageBatch())));
    await post(usageBatch({ events: [{ name: 'journal_save', props: {} }] }));
    expect(trek('report', '--data', dataDir).stdout).toMatch(/finished +7 {2}█/);
    const [{ month, events }] = JSON.parse(trek('report', '--data', dataDir, '--json').stdout);
    expect(month).toBe(usageBatch().month);
    expect(events[0]).toMatchObject({ ...usageBatch().events[0], phones: 7 });
    expect(events.find(({ name }) => name === 'journal_save').phones).toBe('fewer than 5');
  });

  test('names the cause for a wrong folder or a damaged file', () => {
    const refusal = (cause) => ({ status: 1, stdout: '', stderr: expect.stringMatching(cause) });
    expect(trek('report', '--data', dataDir)).toMatchObject(
      refusal(/^trek: .* has no usage.db.*\n$/),
    );
    writeFileSync(join(dataDir, 'usage.db'), 'not a database, '.repeat(100));
    expect(trek('report', '--data', dataDir)).toMatchObject(
      refusal(/^trek: Cannot use .*not a database.\n$/),
    );
  });
});
