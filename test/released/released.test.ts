import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { readNights } from '@data/journal/journalTable';
import { readAllExpenses } from '@data/spend/expenseTable';
import { selectTrackLines, selectTracks } from '@data/tracks/trackTable';
import { TestPhone } from '../download/phone';
import { launchReporter, phoneWorld } from '../usagePhone';

// The folder is never written again: it stands for what is on users' phones.
describe('what release 1.0.0 stored opens whole', () => {
  let phone, app;
  beforeEach(async () => {
    phone = new TestPhone();
    cpSync(join(__dirname, 'phone-1'), phone.dir, { recursive: true });
    app = await phone.launch();
  });
  afterEach(() => {
    app.kill();
    phone.remove();
  });

  test('the journal, spending and tracks', async () => {
    const { database } = app;
    const date = '2026-10-14';
    expect(await readNights(database)).toMatchObject([
      { date, line: 'मनाङ, at last 🏔', sleepAltitudeM: 3540 },
    ]);
    expect(await readAllExpenses(database)).toMatchObject([
      { date, amountPaisa: 150050, category: 'teahouse', note: '=Room' },
    ]);
    expect(await selectTracks(database)).toMatchObject([
      { name: 'Walk', distanceKm: 1.1, gainM: null },
    ]);
    expect((await selectTrackLines(database, 'track')).flat(2)).toEqual([84, 28.6, 84, 28.61]);
  });

  test('the installed pack, and a paused update', async () => {
    await app.machine.restore();
    expect(app.pack).toMatchObject({ manifest: { version: 1 }, region: { name: 'Test region 1' } });
    expect(app.content.pois).toHaveLength(4);
    expect(app.content).toMatchObject({
      routes: [{ name: 'Test route 1', geometry: [expect.any(Array), [84.01, 28.5, 3100]] }],
      days: [{ fromName: 'A', toName: 'B' }],
    });
    expect(app.status).toMatchObject({ state: 'paused', offer: { version: 2 }, keptBytes: 2048 });
  });

  test('usage events that wait, and those that were counted', async () => {
    const reporter = launchReporter(app.database, phoneWorld('2027-01-06'));
    reporter.record('map_locate');
    const waiting = await reporter.waiting();
    expect(waiting.map(({ stage, body }) => [stage, JSON.parse(body).events])).toEqual([
      ['frozen', [{ name: 'map_locate', props: {} }]],
      ['ready', [{ name: 'route_open', props: {} }]],
    ]);
  });
});
