import { testDatabase } from '@test/sqlite';
import { echo, launchReporter, phoneWorld } from '@test/usagePhone';

let database, world, reporter;

beforeEach(async () => {
  jest.useFakeTimers();
  database = await testDatabase();
  world = phoneWorld('2027-01-10');
  reporter = launchReporter(database, world);
});
afterEach(() => jest.useRealTimers());

const namesIn = (body) => JSON.parse(body).events.map(({ name }) => name);
const waitingNames = async () => (await reporter.waiting()).map(({ body }) => namesIn(body));
const lostReply = () => Promise.reject(new Error('connection reset'));
const silence = (_, signal) => new Promise((_, reject) => signal.addEventListener('abort', reject));

async function tickOn(day) {
  world.day = day;
  await reporter.tick();
}

async function storedText() {
  const tables = await database.all("SELECT name FROM sqlite_master WHERE name LIKE 'usage%'");
  const rows = await Promise.all(tables.map(({ name }) => database.all(`SELECT * FROM ${name}`)));
  return rows.flat().flatMap(Object.values).join(' ');
}

describe('consent', () => {
  test('while off, nothing is stored or sent', async () => {
    world.isOn = false;
    reporter.record('map_locate');
    await tickOn('2027-01-11');
    expect([await storedText(), world.sent]).toEqual(['', []]);
  });

  test('clearing aborts a send and deletes the queue', async () => {
    reporter.record('map_locate');
    world.reply = silence;
    const sending = tickOn('2027-01-11');
    await jest.advanceTimersByTimeAsync(1);
    reporter.record('route_open');
    await Promise.all([reporter.clear(), sending]);
    expect([world.sent.length, await reporter.waiting()]).toEqual([1, []]);
  });

  test('clearing while a batch is being frozen stops it leaving', async () => {
    reporter.record('map_locate');
    await Promise.all([tickOn('2027-01-11'), reporter.clear()]);
    expect(world.sent).toEqual([]);
  });

  test('a switching off that was cut short is finished later', async () => {
    reporter.record('map_locate');
    world.isOn = false;
    await tickOn('2027-01-11');
    expect([await storedText(), world.sent]).toEqual(['', []]);
  });

  test('what was deleted unsent can be counted afterwards', async () => {
    reporter.record('map_locate');
    await reporter.clear();
    reporter.record('map_locate');
    expect(await waitingNames()).toEqual([['map_locate']]);
  });

  test('erasing forgets what was sent, and counts nothing more until the next month', async () => {
    reporter.record('journal_save');
    await tickOn('2027-01-11');
    reporter.record('expense_save');
    await reporter.waiting();
    expect(await storedText()).toMatch(/expense_save.*journal_save/);
    await reporter.erase();
    expect(await storedText()).not.toMatch(/journal|expense/);

    reporter.record('journal_save');
    expect(await waitingNames()).toEqual([]);
    world.day = '2027-02-01';
    reporter.record('journal_save');
    expect(await waitingNames()).toEqual([['journal_save']]);
  });
});

describe('recording', () => {
  test('text and numbers drop the event', async () => {
    reporter.record('journal_save', { line: 'Headache at Manang' });
    reporter.record('gpx_import', { outcome: 5416 });
    reporter.record('hace_open');
    expect(await reporter.waiting()).toEqual([]);
  });

  test('it never throws, and a failed write can be made again', async () => {
    const unreadable = new Proxy({}, { ownKeys: () => JSON.parse('') });
    expect(() => reporter.record('map_locate', unreadable)).not.toThrow();
    await database.exec('PRAGMA query_only = ON');
    reporter.record('map_locate');
    await expect(reporter.waiting()).rejects.toMatchObject({ code: 'SQLITE_READONLY' });
    await database.exec('PRAGMA query_only = OFF');
    reporter.record('map_locate');
    expect(await waitingNames()).toEqual([['map_locate']]);
  });

  test('an event counts once a month, and again the next', async () => {
    for (const day of ['01-10', '01-11', '01-12', '01-31', '02-01', '02-02', '02-03']) {
      await tickOn(`2027-${day}`);
      reporter.record('map_locate');
      reporter.record('map_locate');
    }
    expect(world.sent.map((body) => [JSON.parse(body).month, ...namesIn(body)])).toEqual([
      ['2027-01', 'map_locate'],
      ['2027-02', 'map_locate'],
    ]);
  });

  test('a past month’s events are forgotten, yet not counted again if the clock returns', async () => {
    reporter.record('journal_save');
    await tickOn('2027-01-11');
    await tickOn('2027-02-01');
    expect(await storedText()).not.toContain('journal_save');
    world.day = '2027-01-12';
    reporter.record('journal_save');
    expect(await reporter.waiting()).toEqual([]);
  });
});

describe('expiry', () => {
  test.each([
    ['6 days pass', ['2027-01-16'], 1],
    ['7 days pass', ['2027-01-17'], 0],
    ['the clock jumps years ahead and returns', ['2031-05-05', '2027-01-11'], 0],
    ['the clock jumps back', ['2026-11-01'], 0],
    ['the clock goes back, but not as far as the event', ['2027-01-15', '2027-01-12'], 0],
  ])('when %s', async (_, days, left) => {
    world.isConnected = false;
    reporter.record('map_locate');
    for (const day of days) await tickOn(day);
    expect(await database.all('SELECT * FROM usage_queue')).toHaveLength(left);
    expect(world.sent).toEqual([]);
  });

  test('a frozen batch expires with its oldest event', async () => {
    world.reply = lostReply;
    reporter.record('map_locate');
    await tickOn('2027-01-16');
    expect(await reporter.waiting()).toMatchObject([{ stage: 'frozen', expiresOn: '2027-01-17' }]);
    await tickOn('2027-01-17');
    expect([world.sent.length, await reporter.waiting()]).toEqual([1, []]);
  });
});

describe('sending', () => {
  test('what is done today changes nothing that is sent today', async () => {
    reporter.record('route_open');
    await reporter.tick();
    expect(world.sent).toEqual([]);
    const [shown] = await reporter.waiting();
    world.day = '2027-01-11';
    reporter.record('journal_save');
    await reporter.tick();
    expect(world.sent).toEqual([shown.body]);
  });

  test('days are merged, months are not, and one new batch goes in a day', async () => {
    for (const [day, name] of [
      ['01-30', 'route_open'],
      ['01-31', 'map_locate'],
      ['02-01', 'place_open'],
    ]) {
      world.day = `2027-${day}`;
      reporter.record(name);
    }
    await tickOn('2027-02-02');
    await reporter.tick();
    expect(world.sent.map(namesIn)).toEqual([['map_locate', 'route_open']]);
    await tickOn('2027-02-03');
    expect(world.sent.map(namesIn)).toEqual([['map_locate', 'route_open'], ['place_open']]);
    expect(new Set(world.sent.map((body) => JSON.parse(body).token)).size).toBe(2);
  });

  test('a batch is resent unchanged, across restarts, until its token comes back', async () => {
    reporter.record('route_open');
    const replies = [lostReply, async () => ({ status: 'Please log in' }), echo];
    for (const [index, reply] of replies.entries()) {
      world.reply = reply;
      reporter = launchReporter(database, world);
      await tickOn(`2027-01-1${index + 1}`);
      reporter.record('map_locate');
    }
    expect(world.sent).toEqual(Array(3).fill(world.sent[0]));
    expect(await waitingNames()).toEqual([['map_locate']]);
  });

  test('tries follow the clock alone, time out, back off, and stop when told', async () => {
    reporter.record('route_open');
    world.day = '2027-01-11';
    const start = Date.now();
    const seconds = [];
    world.reply = (...request) => {
      seconds.push((Date.now() - start) / 1000);
      return seconds.length === 1 ? silence(...request) : lostReply();
    };
    reporter.start();
    for (let second = 0; second < 300; second += 10) {
      reporter.record('map_locate');
      await jest.advanceTimersByTimeAsync(10_000);
    }
    reporter.stop();
    await jest.advanceTimersByTimeAsync(3_600_000);
    expect(seconds).toEqual([30, 30 + 20 + 60, 30 + 20 + 60 + 120]);
  });
});
