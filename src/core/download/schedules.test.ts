import fc from 'fast-check';
import { addPersonalRows, expectMounted, expectPersonalRows } from '@test/download/expectations';
import { madeUpPack } from '@test/download/madeUpPack';
import { asOnIos, TestPhone } from '@test/download/phone';
import { dropTimers, passTime, simulatedHost } from '@test/download/simulatedLink';
import { StandIn } from '@test/download/standIn';
import { problemMessage } from './wording';

const PACKS = [1, 2, 3].map((version) => madeUpPack(version, 200_000));
const [OLD, NEW, NEWER] = PACKS;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const byte = fc.integer({ min: 0, max: NEW.zip.length });
const fault = fc.oneof(
  fc.record({ kind: fc.constantFrom('cut', 'stall', 'flip'), at: byte }),
  fc.record({ kind: fc.constantFrom('cut', 'stall', 'flip'), at: byte }),
  fc.record({
    kind: fc.constant('status'),
    status: fc.constantFrom(503, 404, 416),
    retryAfter: fc.constantFrom(undefined, '5'),
  }),
  fc.record({ kind: fc.constant('wrongRange'), shift: byte }),
  fc.record({ kind: fc.constantFrom('ignoreRange', 'login') }),
);
const mishap = fc.oneof(
  { weight: 6, arbitrary: fault },
  { weight: 3, arbitrary: fc.constant(null) },
  fc.constantFrom('publish', 'replace', 'pause', 'offline', 'fill'),
);
const schedules = fc.record({
  isUpdate: fc.boolean(),
  isIos: fc.boolean(),
  /** One for each request, in order. */
  mishaps: fc.array(mishap, { minLength: 3, maxLength: 14 }),
  /** Meets every request after those. */
  lasting: fc.oneof({ weight: 9, arbitrary: fc.constant(null) }, fault),
  /** The step at which each life of the app is killed. */
  kills: fc.array(fc.integer({ min: 1, max: 45 }), { minLength: 1, maxLength: 4 }),
});

async function play({ isUpdate, isIos, mishaps, lasting, kills }) {
  const phone = new TestPhone();
  const standIn = new StandIn(OLD);
  const link = simulatedHost(standIn, { bytesPerSecond: 1_000_000 });
  const host = isIos ? asOnIos(link) : link;
  let app = await phone.launch(host);
  await addPersonalRows(app);
  if (isUpdate) void app.machine.start();
  await passTime();
  standIn.publish(NEW);

  const queue = [...mishaps];
  const soon = (act) => setTimeout(() => app.isDead || act(app.machine), 110);
  const events = {
    publish: () => standIn.publish(NEWER, { keepEarlier: true }),
    replace: () => standIn.publish(NEWER),
    fill: () => phone.leaveFree(20_000),
    pause: () => soon((machine) => [machine.pause(), soon(() => machine.start())]),
    offline: () =>
      soon((machine) => [machine.setNetwork('none'), soon(() => machine.setNetwork('wifi'))]),
  };
  standIn.faultFor = ({ name }) => {
    const next = queue.length > 0 ? queue.shift() : lasting;
    if (next?.kind === 'flip' && name === 'manifest.json') return null;
    return typeof next === 'string' ? void events[next]() : next;
  };

  const history = [];
  let floor = isUpdate ? 1 : 0;
  /** Whatever happened, the map is whole, and is no older than the one last shown. */
  const expectUsableMap = () => {
    const version = app.pack?.manifest.version ?? 0;
    expect(version).toBeGreaterThanOrEqual(floor);
    if (app.pack && app.content) expectMounted(phone, app, PACKS[version - 1]);
    floor = version;
  };
  async function live(killAt) {
    if (!app.isDead) app.kill();
    dropTimers();
    app = await phone.launch(host, killAt);
    void app.machine.restore();
    await passTime(() => app.status.isRestored || app.isDead);
    if (app.status.isRestored) expectUsableMap();
    if (!app.isDead && floor < 2) void app.machine.start();
    await passTime(() => app.isDead);
    history.push(...app.history);
  }

  for (const killAt of kills) await live(killAt);
  await live(Infinity);
  const { state, problem } = app.status;
  expectUsableMap();
  await expectPersonalRows(app);
  if (state === 'failed') {
    expect(problemMessage(problem).title).toBeTruthy();
    if (!lasting) expect(problem.kind).toBe('space');
  } else {
    expect(['ready', 'updateAvailable']).toContain(state);
    expect(floor).toBeGreaterThanOrEqual(2);
  }

  standIn.mend();
  phone.capacityBytes = Infinity;
  await live(Infinity);
  await live(Infinity);
  expectUsableMap();
  expect(floor).toBeGreaterThanOrEqual(2);
  expect(phone.folders).toEqual([app.pack.folder]);
  for (const { manifest } of PACKS) {
    const bar = history.filter(({ offer }) => offer?.version === manifest.version);
    const kept = bar.map(({ keptBytes }) => keptBytes).filter((bytes) => bytes !== null);
    expect(kept).toEqual([...kept].sort((a, b) => a - b));
  }
  app.kill();
  phone.remove();
  return state === 'failed' ? problem.kind : 'installed';
}

test('1,000 schedules of faults and kills end in an exact pack or a clear failure', async () => {
  const endings = {};
  await fc.assert(
    fc.asyncProperty(schedules, async (schedule) => {
      const ending = await play(schedule);
      endings[ending] = (endings[ending] ?? 0) + 1;
    }),
    { seed: 5416, numRuns: 1000, endOnFailure: true },
  );
  expect(endings.installed).toBeGreaterThan(700);
  expect(Object.keys(endings)).toEqual(expect.arrayContaining(['space', 'unreachable', 'signIn']));
}, 600_000);

test.each([false, true])(
  'a kill at each step in turn loses nothing (update: %s)',
  async (isUpdate) => {
    let killAt = 0;
    for (let wasKilled = true; wasKilled;) {
      const phone = new TestPhone();
      const standIn = new StandIn(OLD);
      const host = simulatedHost(standIn);
      const first = await phone.launch(host);
      await addPersonalRows(first);
      if (isUpdate) void first.machine.start();
      await passTime();
      first.kill();
      standIn.publish(NEW);

      const victim = await phone.launch(host, ++killAt);
      void victim.machine.restore();
      void victim.machine.start();
      await passTime(() => victim.isDead);
      wasKilled = victim.isDead;
      if (!wasKilled) victim.kill();
      dropTimers();

      const app = await phone.launch(host);
      app.machine.setNetwork('none');
      void app.machine.restore();
      await passTime(() => app.status.isRestored && !app.status.isInstalling);
      // With every byte on disk, the install finishes with no network.
      if (victim.status.isInstalling || !wasKilled) expectMounted(phone, app, NEW);
      else if (app.pack?.manifest.version !== 2) {
        if (isUpdate) expectMounted(phone, app, OLD);
        expect(app.status.keptBytes ?? 0).toBeGreaterThanOrEqual(victim.status.keptBytes ?? 0);
      }
      app.machine.setNetwork('wifi');
      void app.machine.start();
      await passTime();
      expectMounted(phone, app, NEW);
      await expectPersonalRows(app);
      app.kill();
      phone.remove();
    }
    expect(killAt).toBeGreaterThan(NEW.manifest.blocks.length + 10);
  },
);
