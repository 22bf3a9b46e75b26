import { mkdirSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { addPersonalRows, expectMounted, expectPersonalRows } from '@test/download/expectations';
import { madeUpPack } from '@test/download/madeUpPack';
import { asOnIos, TestPhone } from '@test/download/phone';
import { dropTimers, passTime, simulatedHost } from '@test/download/simulatedLink';
import { StandIn } from '@test/download/standIn';
import { STALL_MS } from './request';
import { isAtWork, percentKept, secondsLeft } from './status';

const FIRST = madeUpPack(1);
const SECOND = madeUpPack(2);
const { sizeBytes, blockBytes } = FIRST.manifest;
const MIDWAY = 15 * blockBytes;

let phone, standIn, host, app;

async function relaunch() {
  app?.kill();
  dropTimers();
  app = await phone.launch(host);
  void app.machine.restore();
  await passTime(() => app.status.isRestored);
}

const run = (until?) => (void app.machine.start(), passTime(until));
const hasFailed = () => app.status.state === 'failed';
const isMidway = () => app.status.keptBytes >= MIDWAY / 2;
const check = async () => (await Promise.all([app.machine.check(), passTime()]))[0];
const bytesAsked = () => standIn.ranges.reduce((sum, { start, end }) => sum + end - start, 0);

async function useLink(shape, adapt = (link) => link) {
  const link = simulatedHost(standIn, shape);
  host = adapt(link);
  await relaunch();
  return link;
}

beforeEach(async () => {
  jest.useFakeTimers({ now: 0 });
  phone = new TestPhone();
  standIn = new StandIn(FIRST);
  await useLink({});
});

afterEach(() => {
  app.kill();
  phone.remove();
  jest.useRealTimers();
});

describe('downloading', () => {
  test('goes from none to ready, fetching each byte once, with speed and time left', async () => {
    expect(app.status.state).toBe('none');
    await run();
    expectMounted(phone, app, FIRST);
    expect([...new Set(app.history.map(({ state }) => state))]).toEqual([
      'none',
      'downloading',
      'ready',
    ]);
    expect(bytesAsked()).toBe(sizeBytes);
    const halfway = app.history.find((status) => percentKept(status) >= 50);
    expect(halfway.bytesPerSecond / 200_000).toBeCloseTo(1, 0);
    expect(secondsLeft(halfway)).toBeCloseTo(1.4, 0);
    expect(percentKept(app.history.at(-2))).toBe(100);
  });

  test('a restart mounts the pack without any request', async () => {
    await run();
    standIn.asked.length = 0;
    await relaunch();
    expectMounted(phone, app, FIRST);
    expect(app.status.state).toBe('ready');
    expect(standIn.asked).toEqual([]);
  });

  test('Retry after a cut asks for the very next byte', async () => {
    standIn.breakPack({ kind: 'cut', at: MIDWAY + 77 });
    await run(hasFailed);
    expect(app.status).toMatchObject({ keptBytes: MIDWAY, problem: { kind: 'unreachable' } });
    standIn.mend();
    standIn.asked.length = 0;
    await run();
    expect(standIn.asked[0].start).toBe(MIDWAY + 77);
    expectMounted(phone, app, FIRST);
  });

  test('a pause outlasts a restart and a change of network', async () => {
    await run(isMidway);
    await app.machine.pause();
    const { keptBytes } = app.status;
    await relaunch();
    app.machine.setNetwork('wifi');
    await passTime();
    expect(app.status).toMatchObject({ state: 'paused', keptBytes });
    await run();
    expectMounted(phone, app, FIRST);
  });

  test('carries on by itself after a restart, and when the network returns', async () => {
    await run(isMidway);
    await relaunch();
    app.machine.setNetwork('none');
    await passTime();
    expect(app.status).toMatchObject({ state: 'failed', problem: { kind: 'offline' } });
    app.machine.setNetwork('wifi');
    await passTime();
    expectMounted(phone, app, FIRST);
  });

  test('stops where Wi-Fi gives way to mobile data, until the user agrees', async () => {
    await run(isMidway);
    app.machine.setNetwork('cellular');
    standIn.asked.length = 0;
    await passTime();
    expect(app.status).toMatchObject({ state: 'paused', problem: { kind: 'mobileData' } });
    expect(standIn.asked).toEqual([]);
    void app.machine.start({ overMobileData: true });
    await passTime();
    expect(app.status).toMatchObject({ state: 'ready', mayUseMobileData: false });
  });

  test('gives up on a silent request and asks again', async () => {
    standIn.faultFor = () => standIn.asked.length === 2 && { kind: 'stall', at: 100 };
    await run(() => standIn.asked.length === 3);
    expect(Date.now()).toBeGreaterThan(STALL_MS);
    await passTime();
    expectMounted(phone, app, FIRST);
  });

  test('backs off, and in the end lets the screen sleep', async () => {
    const times = [];
    standIn.faultFor = () => times.push(Date.now()) && { kind: 'status', status: 503 };
    await run();
    const waits = times.slice(1).map((time, index) => Math.round((time - times[index]) / 1000));
    expect(waits.slice(0, 7)).toEqual([1, 2, 4, 8, 16, 30, 30]);
    expect(app.status.problem.kind).toBe('busy');
    expect(isAtWork(app.status)).toBe(false);
  });

  test.each([
    ['120', 120],
    [new Date(90_000).toUTCString(), 90],
    ['86400', 600],
    ['soon', 1],
  ])('Retry-After: %s waits %d s', async (retryAfter, seconds) => {
    standIn.breakPack({ kind: 'status', status: 503, retryAfter });
    await run(hasFailed);
    expect(app.status.retryAtMs / 1000).toBeCloseTo(seconds, 0);
  });

  test.each([
    ['signIn', { kind: 'login' }],
    ['signIn', { kind: 'status', status: 511 }],
    ['missing', { kind: 'status', status: 404 }],
    ['missing', { kind: 'status', status: 416 }],
    ['garbled', { kind: 'wrongRange', shift: 5 }],
  ])('reports %s for %j, keeps what it had and finishes later', async (kind, fault) => {
    await run(isMidway);
    const { keptBytes } = app.status;
    standIn.breakPack(fault);
    await passTime();
    expect(app.status.problem.kind).toBe(kind);
    expect(app.status.keptBytes).toBeGreaterThanOrEqual(keptBytes);
    standIn.mend();
    await run();
    expectMounted(phone, app, FIRST);
  });

  test('a host that ignores Range is asked once', async () => {
    standIn.breakPack({ kind: 'ignoreRange' });
    await run();
    expectMounted(phone, app, FIRST);
    expect(standIn.ranges).toHaveLength(1);
  });

  test.each([
    ['Android', undefined, 1.02],
    ['iOS', asOnIos, 2],
  ])('finishes on %s at 32 kbit/s with a drop every 3 s', async (_, adapt, mostCarried) => {
    const link = await useLink({ bytesPerSecond: 4000, delayMs: 600, dropsEveryMs: 3000 }, adapt);
    await run();
    expectMounted(phone, app, FIRST);
    expect(link.carriedBytes / sizeBytes).toBeLessThan(mostCarried);
  });
});

describe('integrity', () => {
  test('only the bad block is fetched again', async () => {
    standIn.faultFor = () => standIn.asked.length === 2 && { kind: 'flip', at: blockBytes + 9 };
    await run();
    expectMounted(phone, app, FIRST);
    expect(bytesAsked()).toBe(sizeBytes + blockBytes);
  });

  test('a failed checksum deletes the download and leaves the old map', async () => {
    await run();
    standIn.publish({ ...SECOND, manifest: { ...SECOND.manifest, checksum: '0'.repeat(64) } });
    await run();
    expect(app.status).toMatchObject({
      state: 'failed',
      keptBytes: null,
      problem: { kind: 'checksum' },
    });
    expect(phone.folders).toEqual([app.pack.folder]);
    expectMounted(phone, app, FIRST);
    expect(await check()).toBeNull();
    expect(app.status.state).toBe('updateAvailable');
  });

  test('a manifest with one wrong hash is read again, at no cost in progress', async () => {
    const blocks = FIRST.manifest.blocks.with(3, '0'.repeat(64));
    standIn.publish({ ...FIRST, manifest: { ...FIRST.manifest, blocks } });
    await run(hasFailed);
    standIn.publish(FIRST);
    await passTime();
    expectMounted(phone, app, FIRST);
    expect(bytesAsked()).toBeLessThan(sizeBytes * 1.5);
  });

  test.each([
    ['newerFormat', { format: 2, blocks: 'of another shape' }],
    ['tooLarge', { sizeBytes: 200_000_001 }],
    ['tooLarge', { contentBytes: 32_000_001 }],
    ['tooLarge', { notes: 'x'.repeat(600_000) }],
    ['invalid', { url: 'https://elsewhere.example/pack.zip' }],
    ['invalid', { url: '../pack.zip' }],
    ['invalid', { blocks: [] }],
    ['invalid', { archives: { ...FIRST.manifest.archives, map: { offset: 0, length: 1e7 } } }],
  ])('a manifest is refused as %s before the pack is asked for (%#)', async (kind, change) => {
    standIn.publish({ ...FIRST, manifest: { ...FIRST.manifest, ...change } });
    await run();
    expect(app.status).toMatchObject({ state: 'failed', problem: { kind } });
    expect(standIn.asked).toHaveLength(1);
  });

  const flipMiddle = (path) => {
    const bytes = readFileSync(path);
    bytes[bytes.length >> 1] ^= 1;
    writeFileSync(path, bytes);
  };
  test.each([
    ['missing', rmSync, 0.5],
    ['cut short', (path) => truncateSync(path, 200_000), 0.15],
    ['wrong in one bit', flipMiddle, 0.03],
  ])('tiles that are %s are not mounted, and only they are fetched', async (_, harm, share) => {
    await run();
    harm(phone.pathOf(app.pack, 'terrain.pmtiles'));
    await relaunch();
    expect(app.pack).toBeNull();
    expect(app.status).toMatchObject({ state: 'none', isDamaged: true });
    standIn.asked.length = 0;
    await run();
    expectMounted(phone, app, FIRST);
    expect(bytesAsked()).toBeLessThan(sizeBytes * share);
  });

  test('a pack with unreadable rows makes way for a newer one', async () => {
    await run();
    await app.database.exec(`UPDATE pack_routes SET record = '{'`);
    await relaunch();
    expect(app.status.isDamaged).toBe(true);
    standIn.publish(SECOND);
    await run();
    expectMounted(phone, app, SECOND);
    expect(phone.folders).toHaveLength(1);
  });
});

describe('space', () => {
  const needed = Math.ceil(sizeBytes * 1.2);

  test('one byte under 1.2 times the size is refused, with the amounts', async () => {
    phone.leaveFree(needed - 1);
    await run();
    expect(app.status.problem).toEqual({
      kind: 'space',
      neededBytes: needed,
      freeBytes: needed - 1,
    });
    expect(standIn.ranges).toEqual([]);
  });

  test('exactly 1.2 times is enough, also across a restart', async () => {
    phone.leaveFree(needed);
    await run(isMidway);
    await relaunch();
    await passTime();
    expectMounted(phone, app, FIRST);
  });

  test('leftovers are swept before space is counted', async () => {
    phone.leaveFree(needed);
    mkdirSync(join(phone.packsDir, 'left'));
    writeFileSync(join(phone.packsDir, 'left', 'over'), FIRST.zip);
    await run();
    expectMounted(phone, app, FIRST);
  });

  test('a disk that fills midway loses nothing', async () => {
    await run(isMidway);
    const { keptBytes } = app.status;
    phone.leaveFree(1000);
    await passTime();
    expect(app.status.problem.kind).toBe('space');
    phone.capacityBytes = Infinity;
    standIn.asked.length = 0;
    await run();
    expect(standIn.asked[0].start).toBeGreaterThanOrEqual(keptBytes);
    expectMounted(phone, app, FIRST);
  });
});

describe('updating and deleting', () => {
  test('the check calls only the manifest, and goes by checksum, not by number', async () => {
    await run();
    standIn.asked.length = 0;
    await check();
    expect(app.status.state).toBe('ready');
    standIn.publish({ ...SECOND, manifest: { ...SECOND.manifest, version: 1 } });
    await check();
    expect(app.status.state).toBe('updateAvailable');
    app.machine.setNetwork('none');
    expect(await check()).toEqual({ kind: 'offline' });
    expect(standIn.asked.map(({ name }) => name)).toEqual(['manifest.json', 'manifest.json']);
  });

  test('the old map stays mounted until the switch, and is swept at the next start', async () => {
    await run();
    standIn.publish(SECOND);
    await run(isMidway);
    expectMounted(phone, app, FIRST);
    await passTime();
    expectMounted(phone, app, SECOND);
    expect(phone.folders).toHaveLength(2);
    await relaunch();
    expect(phone.folders).toEqual([app.pack.folder]);
  });

  test('a version published midway does not reset a download whose file is still served', async () => {
    await run(isMidway);
    standIn.publish(SECOND, { keepEarlier: true });
    await relaunch();
    await passTime();
    expectMounted(phone, app, FIRST);
  });

  test('where the file is withdrawn, it moves to the new version and says so', async () => {
    await run(isMidway);
    standIn.publish(SECOND);
    await passTime();
    expectMounted(phone, app, SECOND);
    expect(app.history.some(({ wasSuperseded }) => wasSuperseded)).toBe(true);
  });

  test('deleting frees everything but the user’s rows', async () => {
    await addPersonalRows(app);
    await run();
    standIn.publish(SECOND);
    await run(isMidway);
    await app.machine.discard({ installedToo: true });
    expect(phone.folders).toEqual([]);
    await relaunch();
    expect(app.status).toMatchObject({ state: 'none', isDamaged: false, keptBytes: null });
    expect(await app.database.all('SELECT * FROM pack_pois')).toEqual([]);
    await expectPersonalRows(app);
  });
});
