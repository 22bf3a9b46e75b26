import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { SAMPLE_PACK_DIR } from '@test/packs';
import { place, recording, regionWith, sourcesOf, way } from '@test/routes/valley';
import { scratchDir, trek } from '@test/trek';
import { publishPack, zipPack } from '../builder/packFile';
import { buildRoutes } from '../builder/routes/buildRoutes';
import { checkCommand } from './check';

const trail = (bowM = 0) => [way({ highway: 'path' }, [0, 0], [bowM, 1500], [0, 3000], [0, 4000])];

/** A 4 km route of two walking days with a rest between, its pack, and ways to check it. */
async function valley() {
  const dir = regionWith([{ to: 'Middle' }, 'rest', { to: 'Head' }], { Middle: place(0, 3000) });
  const { routes, days } = await buildRoutes(sourcesOf(trail()), dir);
  const region = {
    id: 'valley',
    name: 'Valley',
    bounds: [84, 28, 85, 29],
    credits: [],
    dataDate: null,
    isSample: false,
  };
  const tiles = { map: new Uint8Array(200), terrain: new Uint8Array(200) };
  const pack = scratchDir();
  publishPack(pack, zipPack({ region, pois: [], routes, days }, tiles));
  return {
    pack,
    recordPath: join(dir, 'ground-checks.yaml'),
    async check(walks, options = {}) {
      const log = jest.spyOn(console, 'log').mockImplementation(() => {});
      await checkCommand(walks.map(recording), { pack, ...options }, dir);
      return JSON.parse(log.mock.lastCall[0]);
    },
    route: async (bowM) => (await buildRoutes(sourcesOf(trail(bowM)), dir)).routes[0],
  };
}

beforeEach(() => jest.spyOn(process.stderr, 'write').mockImplementation(() => true));
afterEach(() => jest.restoreAllMocks());

describe('coverage', () => {
  test('prints each walking day’s share and month, and writes nothing unasked', async () => {
    const { pack, check, recordPath } = await valley();
    const { stdout, status } = trek('check', recording({ toM: 1400 }), '--pack', pack);
    expect(status).toBe(0);
    const day = { routeId: 'valley' };
    expect(JSON.parse(stdout)).toEqual([
      {
        ...day,
        dayNo: 1,
        fromName: 'Foot',
        toName: 'Middle',
        covered: expect.closeTo(0.5, 1),
        month: '2024-10',
      },
      { ...day, dayNo: 3, fromName: 'Middle', toName: 'Head', covered: 0, month: null },
    ]);
    await check([{}]);
    expect(existsSync(recordPath)).toBe(false);
  });

  test.each([
    [95, 1],
    [105, 0],
  ])('a walk %i m to the side covers %i', async (eastM, covered) => {
    const { check } = await valley();
    expect((await check([{ eastM }]))[0].covered).toBe(covered);
  });

  test('the month is Nepal’s', async () => {
    const { check } = await valley();
    expect((await check([{ start: '2024-09-30T23:00Z' }]))[0].month).toBe('2024-10');
  });
});

describe('--write', () => {
  const write = { write: true, credit: 'Survey' };

  test('a route is checked at 90%, and says which days were missed', async () => {
    const { check, route } = await valley();
    await check([{ toM: 3400 }], write);
    expect(await route()).toMatchObject({ lastCheckedMonth: null, evidence: { covered: 0.87 } });
    await check([{ toM: 3600 }], write);
    expect(await route()).toMatchObject({
      lastCheckedMonth: '2024-10',
      evidence: { covered: 0.92, missedDays: [3], credits: ['Survey'] },
    });
  });

  test('a newer walk moves the month only once it is enough by itself', async () => {
    const { check, route } = await valley();
    const newer = { write: true, credit: 'Later survey' };
    await check([{}], write);
    await check([{ toM: 3000, start: '2025-04-02T03:00Z' }], newer);
    expect((await route()).lastCheckedMonth).toBe('2024-10');
    expect((await route()).evidence.credits).toEqual(['Later survey', 'Survey']);
    await check([{ fromM: 3000, start: '2025-05-02T03:00Z' }], newer);
    expect(await route()).toMatchObject({
      lastCheckedMonth: '2025-04',
      evidence: { covered: 1, credits: ['Later survey'] },
    });
  });

  test('a day loses its check when its length changes by over 3%', async () => {
    const { check, route } = await valley();
    await check([{}], write);
    expect((await route(300)).lastCheckedMonth).toBe('2024-10');
    expect(await route(450)).toMatchObject({
      lastCheckedMonth: null,
      evidence: { missedDays: [1] },
    });
  });

  test('the same walk again, without a credit, leaves the record as it was', async () => {
    const { check, recordPath } = await valley();
    await check([{}], write);
    const before = readFileSync(recordPath, 'utf8');
    await check([{}], { write: true });
    expect(readFileSync(recordPath, 'utf8')).toBe(before);
  });

  test('any credit survives the record', async () => {
    const { check, route } = await valley();
    const credit = 'Club: "A" & {B}, #1';
    await check([{}], { write: true, credit });
    expect((await route()).evidence.credits).toEqual([credit]);
  });
});

describe('refuses', () => {
  test.each([
    [{ start: null }, 'has no timestamps'],
    [{ start: '1970-01-01T00:10Z' }, 'has no timestamps'],
    [{ start: '2999-01-01T00:00Z' }, 'in the future'],
    [{ kmPerHour: 20 }, 'not a walk'],
    [{ kmPerHour: Infinity }, 'not a walk'],
  ])('%j, even beside a good walk', async (walk, message) => {
    const { check, recordPath } = await valley();
    await expect(check([{}, walk], { write: true })).rejects.toThrow(message);
    expect(existsSync(recordPath)).toBe(false);
  });

  test('to record against the sample pack', async () => {
    const { check } = await valley();
    await expect(check([{}], { pack: SAMPLE_PACK_DIR, write: true })).rejects.toThrow('sample');
  });

  test('a missing or damaged pack, and a folder for a walk', async () => {
    const { pack, check } = await valley();
    await expect(check([{}], { pack: scratchDir() })).rejects.toThrow('no manifest.json');
    await expect(checkCommand([pack], { pack })).rejects.toThrow('not a file');
    writeFileSync(join(pack, 'manifest.json'), '{');
    await expect(check([{}])).rejects.toThrow('damaged');
  });

  test('with one line and status 1', async () => {
    const path = recording({ start: null });
    expect(trek('check', path, '--pack', (await valley()).pack)).toMatchObject({
      status: 1,
      stdout: '',
      stderr: `trek: ${path}: it has no timestamps, so it does not show that anyone walked it.\n`,
    });
  });
});
