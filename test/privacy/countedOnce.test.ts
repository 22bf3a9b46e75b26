import fc from 'fast-check';
import { rmSync } from 'node:fs';
import { readBatch } from '@core/analytics/batch';
import { openMonths } from '@core/analytics/timing';
import { utcDay } from '@core/format/calendar';
import { inTurn } from '@data/db/database';
import { prepareDatabase } from '@data/db/migrations';
import { openUsageCounts, readUsageCounts } from '../../backend/server/usageCounts';
import { connect } from '../sqlite';
import { scratchDir } from '../trek';
import { ALL_EVENTS } from '../usage';
import { launchReporter, phoneWorld } from '../usagePhone';

const EVENTS = ALL_EVENTS.slice(0, 4);
const settle = () => new Promise((resolve) => setImmediate(resolve));
const daysOn = (day, days) => utcDay(Date.parse(day) + days * 86_400_000);

/** One phone and the server's real store, joined by a network that the test plays. */
async function createTrek() {
  const dataDir = scratchDir();
  const counts = openUsageCounts(dataDir);
  const disk = connect();
  await prepareDatabase(disk);
  const world = phoneWorld('2027-01-27');
  const inFlight = [];
  let serverDay = world.day;
  let run;

  // An aborted request may still arrive.
  world.reply = (body, signal) =>
    new Promise((resolve, reject) => {
      inFlight.push({ body, resolve, reject });
      signal.addEventListener('abort', reject);
    });

  async function launch() {
    if (run) run.stepsLeft = 0;
    // As SQLite does on opening a file whose writer died.
    await disk.exec('ROLLBACK').catch(() => undefined);
    const life = { stepsLeft: Infinity };
    const mortal =
      (call) =>
      (...args) =>
        life.stepsLeft-- > 0 ? call(...args) : new Promise(() => {});
    const sql = { exec: mortal(disk.exec), run: mortal(disk.run), all: mortal(disk.all) };
    run = Object.assign(life, { reporter: launchReporter(inTurn(sql), world) });
  }

  function deliver(fate, newestFirst = false) {
    const request = newestFirst ? inFlight.pop() : inFlight.shift();
    if (!request) return;
    const months = openMonths(Date.parse(serverDay));
    const batch = readBatch(JSON.parse(request.body), months);
    counts.purgeTokensBefore(months[0]);
    if (fate === 'request lost' || batch.error) return request.reject(new Error(fate));
    counts.add(fate === 'doubled' ? [batch, batch] : [batch]);
    if (fate === 'reply lost') request.reject(new Error(fate));
    else request.resolve({ token: batch.token });
  }

  await launch();
  return {
    world,
    launch,
    deliver,
    record: ({ name, props }) => run.reporter.record(name, props),
    tick: () => void run.reporter.tick(),
    dieAfter: (steps) => (run.stepsLeft = Math.min(run.stepsLeft, steps)),
    isDead: () => run.stepsLeft < 0,
    toggle: () => void ((world.isOn = !world.isOn) || run.reporter.clear()),
    erase: () => void run.reporter.erase(),
    nextDay: () => ([world.day, serverDay] = [daysOn(world.day, 1), daysOn(serverDay, 1)]),
    setClock: (daysOut) => (world.day = daysOn(serverDay, daysOut)),
    finish() {
      while (inFlight.length > 0) deliver('answered');
      counts.close();
      disk.close();
      const counted = readUsageCounts(dataDir);
      rmSync(dataDir, { recursive: true });
      return counted.map(({ phones }) => phones);
    },
  };
}

beforeAll(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] }));
afterAll(() => jest.useRealTimers());

test('killed before any one step of recording and sending, an event counts exactly once', async () => {
  let kills = 0;
  for (let wasKilled = true; wasKilled; kills++) {
    const trek = await createTrek();
    trek.dieAfter(kills);
    for (const attempt of [1, 2]) {
      trek.record(EVENTS[0]);
      trek.nextDay();
      trek.tick();
      await settle();
      trek.deliver('answered');
      await settle();
      if (attempt === 1) wasKilled = trek.isDead();
      await trek.launch();
    }
    expect(trek.finish()).toEqual([1]);
  }
  expect(kills).toBeGreaterThan(20);
});

test('lost replies, kills, concurrent sends, toggles, erases and clock jumps never count one twice', async () => {
  const action = (weight, name, ...args) => ({
    weight,
    arbitrary: fc.tuple(fc.constant(name), ...args),
  });
  const fates = fc.constantFrom('answered', 'reply lost', 'request lost', 'doubled');
  const actions = fc.oneof(
    action(6, 'record', fc.constantFrom(...EVENTS)),
    action(8, 'tick'),
    action(6, 'deliver', fates, fc.boolean()),
    action(4, 'nextDay'),
    action(1, 'toggle'),
    action(1, 'erase'),
    action(1, 'dieAfter', fc.nat(30)),
    action(3, 'launch'),
    action(1, 'setClock', fc.constantFrom(0, 0, 0, -1, 1, -3, 20, -40)),
  );
  let counted = 0;
  let resent = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(actions, fc.boolean()), { minLength: 150, maxLength: 200 }),
      async (steps) => {
        const trek = await createTrek();
        for (const [[name, ...args], waits] of steps) {
          await trek[name](...args);
          if (waits) await settle();
        }
        await trek.launch();
        const phones = trek.finish();
        expect(phones.filter((count) => count !== 1)).toEqual([]);
        counted += phones.length;
        resent += trek.world.sent.length - new Set(trek.world.sent).size;
      },
    ),
    { seed: 5416, numRuns: 100 },
  );
  // The schedules must really have sent and resent.
  expect(Math.min(counted, resent)).toBeGreaterThan(100);
});
