import { climbOver } from '@core/geo/climb';
import { lineMetres } from '@core/geo/distance';
import { describeWithShared } from '@test/describeWithShared';
import { openPack, REAL_PACK_DIR } from '@test/packs';
import { compareWithPublished, compareWithTrek } from '@test/routes/accuracy';
import { readTrek } from '@test/routes/recordedStages';
import { sharedPath } from '@test/shared';
import { REGION_DIR } from '../../paths';
import { readRegion } from '../region';
import { readSources } from '../sources/readSources';
import { listSourceFiles } from '../sources/sourceFiles';
import { buildRoutes } from './buildRoutes';
import { checkWalks, recordOf } from './checks/checkWalks';
import { readCheckRecord } from './checks/record';
import { metresApart } from './line/geometry';

const CREDIT = 'GPS recording of a trek in spring 2024, published in elisectr/treks';

const PUBLISHED_SLEEP_M = {
  Bahundanda: 1310,
  Chamje: 1410,
  Dharapani: 1900,
  Chame: 2670,
  'Upper Pisang': 3300,
  Manang: 3540,
  'Yak Kharka': 4050,
  'Thorong Phedi': 4525,
  Muktinath: 3700,
  Jomsom: 2720,
  Kalopani: 2530,
  Tatopani: 1200,
  Ghorepani: 2860,
  Nayapul: 1070,
  Ghandruk: 1940,
  Chhomrong: 2170,
  Bamboo: 2310,
  Deurali: 3200,
  'Machhapuchhre Base Camp': 3700,
  'Jhinu Danda': 1780,
  'Shree Kharka': 4060,
  'Tilicho Base Camp': 4150,
  Tadapani: 2630,
  'Forest Camp': 2550,
  'Low Camp': 2970,
  'High Camp': 3550,
  Dobato: 3400,
  Khopra: 3660,
};

const shareAgreeing = (rows) => rows.filter(({ agrees }) => agrees).length / rows.length;

describeWithShared('the Annapurna routes', () => {
  let walks, built, trek;
  beforeAll(async () => {
    walks = listSourceFiles(sharedPath('annapurna')).walks;
    built = openPack(REAL_PACK_DIR).content;
    trek = await readTrek(walks);
  });
  const routeWithId = (id) => built.routes.find((route) => route.id === id);

  test.each([
    ['annapurna-circuit', 'hard', 5416, 'Thorong La', '2024-03'],
    ['annapurna-circuit-tilicho', 'strenuous', 5416, 'Thorong La', '2024-03'],
    ['annapurna-circuit-short', 'hard', 5416, 'Thorong La', '2024-03'],
    ['kali-gandaki', 'easy', 3210, 'Poon Hill', '2024-04'],
    ['poon-hill', 'easy', 3210, 'Poon Hill', null],
    ['annapurna-base-camp', 'moderate', 4130, 'Annapurna Base Camp', null],
    ['mardi-himal', 'moderate', 4200, 'Mardi Himal Viewpoint', null],
    ['khopra-ridge', 'moderate', expect.closeTo(3660, -2), 'Khopra', null],
  ])('%s is %s', (id, difficulty, highPointM, highPointName, lastCheckedMonth) => {
    const facts = { difficulty, highPointM, highPointName, lastCheckedMonth };
    expect(routeWithId(id)).toMatchObject(facts);
  });

  test('every figure follows from the shipped line, and days add up to their route', () => {
    for (const route of built.routes) {
      const days = built.days.filter((day) => day.routeId === route.id);
      const total = (field) => days.reduce((sum, day) => sum + day[field], 0);
      expect(days).toHaveLength(route.days);
      expect(total('distanceKm')).toBeCloseTo(route.distanceKm, 9);
      expect([total('ascentM'), total('descentM')]).toEqual([route.ascentM, route.descentM]);
      expect([...days.map((day) => day.startIndex), route.geometry.length - 1]).toEqual([
        0,
        ...days.map((day) => day.endIndex),
      ]);
      for (const day of days) {
        const line = route.geometry.slice(day.startIndex, day.endIndex + 1);
        expect(day.distanceKm).toBeCloseTo(lineMetres(line) / 1000, 2);
        expect(day).toMatchObject(climbOver(line.map((point) => point[2])));
      }
    }
  });

  test('no profile has a cliff', () => {
    const cliffs = built.routes.flatMap(({ geometry }) =>
      geometry.slice(1).filter((point, index) => {
        const before = geometry[index];
        return Math.abs(point[2] - before[2]) > 10 + metresApart(point, before);
      }),
    );
    expect(cliffs).toEqual([]);
  });

  test.each(Object.entries(PUBLISHED_SLEEP_M))(
    '%s has one height on all routes, within 100 m of the published %i m',
    (name, publishedM) => {
      const nights = built.days.filter((day) => day.toName === name);
      const heights = [...new Set(nights.map((day) => day.sleepM))];
      expect(heights).toHaveLength(1);
      expect(Math.abs(heights[0] - publishedM)).toBeLessThanOrEqual(100);
    },
  );

  test('the terrain’s false dam in the Modi Khola gorge is not climbed', () => {
    const day = built.days.find(({ toName }) => toName === 'Machhapuchhre Base Camp');
    expect(day.descentM).toBeLessThan(60);
  });

  test('85% of the days that the 2024 recording shares agree with it, and none is quicker', () => {
    const rows = compareWithTrek(built, trek);
    expect(rows.length).toBeGreaterThanOrEqual(15);
    expect(shareAgreeing(rows)).toBeGreaterThanOrEqual(0.85);
    expect(rows.filter(({ day, walked }) => day.walkHours < walked.movingHours)).toEqual([]);
  });

  test('with the recordings left out, terrain alone agrees on two days in three', async () => {
    const sources = await readSources(sharedPath('annapurna'), readRegion().bounds);
    const rows = compareWithTrek(await buildRoutes({ ...sources, walkFiles: [] }), trek);
    expect(shareAgreeing(rows)).toBeGreaterThanOrEqual(2 / 3);
  });

  test('hours are within one of the published range on 80% of stages', () => {
    const rows = compareWithPublished(built);
    expect(shareAgreeing(rows)).toBeGreaterThanOrEqual(0.8);
    const { hours } = rows.find(({ from }) => from === 'Thorong Phedi');
    expect(hours).toBeGreaterThanOrEqual(7);
    expect(hours).toBeLessThanOrEqual(10);
  });

  test('the committed ground checks are what the recordings give', async () => {
    const derived = recordOf(await checkWalks(walks, built), CREDIT);
    expect(readCheckRecord(REGION_DIR)).toEqual(derived);
  });
});
