import { routeDaySchema, routeSchema } from '@core/pack/route';
import { place, regionWith, sourcesOf, spot, way } from '@test/routes/valley';
import { Refusal } from '../../refusal';
import { buildRoutes } from './buildRoutes';

const PATH = { highway: 'path' };
const ROAD = { highway: 'secondary' };
const TO_HEAD = [{ to: 'Head' }];
const straight = (tags) => way(tags, [0, 0], [0, 2000], [0, 4000]);
const bowed = (tags, eastM) => way(tags, [0, 0], [eastM, 2000], [0, 4000]);
const spur = (eastM) => way(PATH, [0, 2000], [eastM, 2000]);

async function build(lines, days = TO_HEAD, places = {}) {
  const built = await buildRoutes(sourcesOf(lines), regionWith(days, places));
  return { route: built.routes[0], days: built.days };
}

describe('routing', () => {
  test('takes a footpath a quarter longer than the road', async () => {
    const { route } = await build([straight(ROAD), bowed(PATH, 1500)]);
    expect(route).toMatchObject({ distanceKm: 5, roadShare: 0 });
  });

  test('takes the road where the footpath is far longer', async () => {
    const { route } = await build([straight(ROAD), bowed(PATH, 2900)]);
    expect(route).toMatchObject({ distanceKm: 4, roadShare: 1 });
  });

  test('a bare position steers the line and is no landmark', async () => {
    const days = [{ to: 'Head', via: [spot(1500, 2000)] }];
    const { route } = await build([straight(PATH), bowed(ROAD, 1500)], days);
    expect(route.distanceKm).toBe(5);
    expect(route.landmarks.map(({ name }) => name)).toEqual(['Foot', 'Head']);
  });

  test.each([
    [{ foot: 'no' }, 5],
    [{ access: 'private' }, 5],
    [{ access: 'private', foot: 'yes' }, 4],
    [{ sac_scale: 'difficult_alpine_hiking' }, 5],
  ])('a direct path tagged %j makes the day %i km', async (tags, km) => {
    const { route } = await build([straight({ ...PATH, ...tags }), bowed(PATH, 1500)]);
    expect(route.distanceKm).toBe(km);
  });

  test('walks out to a viewpoint and back, but not to the label of a village', async () => {
    const via = async (kind) =>
      (
        await build([straight(PATH), spur(200)], [{ to: 'Head', via: ['Side'] }], {
          Side: place(200, 2000, { kind }),
        })
      ).route;
    expect((await via('viewpoint')).distanceKm).toBe(4.4);
    const past = await via('village');
    expect(past.distanceKm).toBe(4);
    expect(past.landmarks[1]).toEqual({ name: 'Side', index: 1, kind: 'village' });
  });

  test('passes over a stub that lies closer to the stop than the trail does', async () => {
    const stub = way(PATH, [50, 4000], [80, 4000]);
    const { route } = await build([straight(PATH), stub], TO_HEAD, { Head: place(50, 4000) });
    expect(route.distanceKm).toBe(4);
  });

  test('a rest day has no length, and a day walk comes back', async () => {
    const plan = [{ to: 'Head' }, 'rest', { dayWalk: ['Hill'] }];
    const { route, days } = await build([straight(PATH)], plan, {
      Hill: place(0, 2000, { kind: 'viewpoint' }),
    });
    expect(route).toMatchObject({ days: 3, distanceKm: 8 });
    expect(days).toMatchObject([
      { toName: 'Head', distanceKm: 4, isAcclimatisation: false, startIndex: 0, endIndex: 1 },
      { toName: 'Head', distanceKm: 0, isAcclimatisation: true, startIndex: 1, endIndex: 1 },
      { toName: 'Head', distanceKm: 4, isAcclimatisation: true, startIndex: 1, endIndex: 3 },
    ]);
  });
});

describe('a build fails and names the cause', () => {
  const halves = [way(PATH, [0, -3000], [0, 0]), way(PATH, [0, 4000], [0, 7000])];
  const twin = [way(PATH, [0, 0], [0, 4000]), way(PATH, [0, 4000], [30, 0])];

  test.each([
    [[straight(PATH)], TO_HEAD, { Head: place(400, 4000) }, 'day 1: Head is over 250 m from any'],
    [[], TO_HEAD, {}, 'day 1: Foot is over 250 m from any mapped path'],
    [halves, ['rest', ...TO_HEAD], {}, 'valley, day 2: no mapped path connects Foot and Head'],
    [twin, TO_HEAD, { Head: place(30, 0) }, 'connects Foot and Head without a long detour'],
    [[straight(PATH)], [{ to: 'Foot' }], {}, 'Foot and Foot are the same spot'],
    [[straight(PATH), spur(600)], [{ to: 'Head', via: [spot(600, 2000)] }], {}, 'up a dead end'],
    [[], [{ to: 'Haed' }], {}, 'valley.yaml: day 1: "Haed" is not in'],
    [[], [{ to: 'constructor' }], {}, '"constructor" is not in'],
    [[], TO_HEAD, { Head: { at: [28.2, 84.5], aboutM: 1 } }, 'Head lies outside the region'],
    [[], [{ too: 'Head' }], {}, 'valley.yaml: days.0: a day is "rest", { to, via } or { dayWalk }'],
    [[], ['rest'], {}, 'needs a walking day'],
  ])('case %#', async (lines, days, places, message) => {
    const failure = await build(lines, days, places).catch((error) => error);
    expect(failure).toBeInstanceOf(Refusal);
    expect(failure.message).toContain(message);
  });

  test('a file name that cannot be an id', async () => {
    const dir = regionWith(TO_HEAD, {}, 'My Route.yaml');
    await expect(buildRoutes(null, dir)).rejects.toThrow('use a-z, 0-9 and hyphens');
  });
});

test('the sample has every route, valid and with no claim to a ground check', async () => {
  const { routes, days } = await buildRoutes(null);
  expect(routes.length).toBeGreaterThanOrEqual(8);
  routeDaySchema.array().parse(days);
  for (const route of routeSchema.array().parse(routes)) {
    expect(route).toMatchObject({ lastCheckedMonth: null, evidence: null, roadShare: null });
    expect(route.geometry.length).toBeGreaterThan(15);
  }
});
