import { describeWithShared } from '@test/describeWithShared';
import { openPack, REAL_PACK_DIR } from '@test/packs';
import { fixAt, poiAt, routeThrough, switchbacks } from '@test/trailLines';
import { approachTo, routesPassing } from './approach';
import { courseOf } from './course';
import { buildNetwork } from './network';

const route = (start, ...corners) => routeThrough('route', start, corners).route;

async function approach(routes, from, to, accuracyM) {
  return (await approachTo(await buildNetwork(routes), poiAt(to)))(fixAt(from, 0, accuracyM));
}

async function expectTrail(routes, from, to, metres) {
  for (const order of [routes, [...routes].reverse()]) {
    const { effort } = await approach(order, from, to);
    expect(Math.abs(effort.distanceM - metres)).toBeLessThan(30);
  }
}

const EAST = route([0, 0, 1000], [3000, 0, 1600], [6000, 0, 1300]);

test('one route gives the climb and descent in the direction walked', async () => {
  const there = await approach([EAST], [1000, 20], [5000, -80]);
  const back = await approach([EAST], [5000, 0], [1000, 0]);
  const figures = ({ effort }) =>
    [effort.distanceM, effort.ascentM, effort.descentM].map(Math.round);
  expect([figures(there), figures(back)]).toEqual([
    [4000, 400, 200],
    [4000, 200, 400],
  ]);
  expect(there.asideM).toBeCloseTo(80, 0);
});

test('routes that share a path but no point are joined where they part', async () => {
  const branch = route([517, 3, 1100], [2011, -3, 1400], [2011, 2000, 1900]);
  await expectTrail([EAST, branch], [5000, 0], [2011, 1500], 4489);
  const { effort } = await approach([EAST, branch], [5000, 0], [2011, 1500]);
  expect([effort.ascentM, effort.descentM].map((m) => Math.round(m / 25) * 25)).toEqual([575, 200]);
});

test('routes that only cross are joined, unless one is far above the other', async () => {
  const across = (heightM) => route([3000, -1013, heightM], [3000, 1000, heightM]);
  await expectTrail([EAST, across(1600)], [0, 0], [3000, 900], 3900);
  expect(await approach([EAST, across(1800)], [0, 0], [3000, 900])).toMatchObject({
    kind: 'unjoined',
  });
});

test('the shorter way round a loop of three routes is taken', async () => {
  const routes = [
    route([0, 0], [4000, 0]),
    route([4000, 0], [4000, 3000]),
    route([4000, 3000], [0, 0]),
  ];
  await expectTrail(routes, [500, 0], [4000, 500], 4000);
  await expectTrail(routes, [500, 0], [4000, 2800], 5700);
});

test('a side trip is left out, and switchbacks are not cut', async () => {
  const sideTrip = route([0, 0], [1000, 0], [1000, 3000], [1004, 0], [2000, 0]);
  await expectTrail([sideTrip], [0, 0], [2000, 0], 2000);
  await expectTrail([route([0, 0], ...switchbacks(10))], [0, 0], [0, 250], 2015);
});

test.each([
  ['the user is off the trail', [0, 400], [3000, 0], 10, { kind: 'userOff', offM: 400 }],
  ['the place is', [0, 0], [3000, 4000], 10, { kind: 'placeOff', offM: 4000, straightM: 5000 }],
  ['the fix is rough', [0, 0], [3000, 0], 1500, { kind: 'rough', straightM: 3000 }],
  ['the trail is a detour', [900, 120], [900, 160], 10, { kind: 'close', straightM: 40 }],
])('a straight line is given when %s', async (_, from, to, accuracyM, { kind, ...figures }) => {
  const found = await approach([EAST], from, to, accuracyM);
  expect(found.kind).toBe(kind);
  for (const [name, metres] of Object.entries(figures)) expect(found[name]).toBeCloseTo(metres, -1);
});

test('only the routes that pass a place are listed', async () => {
  const far = route([0, 900], [6000, 900]);
  expect(await routesPassing([far, EAST], poiAt([2000, 200]))).toEqual([EAST]);
});

describeWithShared('the real routes', () => {
  let content;
  let between;
  beforeAll(async () => {
    content = openPack(REAL_PACK_DIR).content;
    const network = await buildNetwork(content.routes);
    const place = ([lon, lat]) => ({ lon, lat, accuracyM: 5 });
    between = async (from, to) => (await approachTo(network, place(to)))(place(from)).effort;
  });
  const course = (id) =>
    courseOf(
      content.routes.find((each) => each.id === id),
      content.days,
    );

  test('agree with each day of the Base Camp plan', async () => {
    for (const { start, stop, day, isStay } of course('annapurna-base-camp').stages) {
      if (isStay) continue;
      const { distanceM, ascentM } = await between(start, stop);
      expect(Math.abs(distanceM - day.distanceKm * 1000)).toBeLessThan(100);
      expect(Math.abs(ascentM - day.ascentM)).toBeLessThan(25);
    }
  });

  test('lead from Thorong La to Base Camp, which no one route does, the same both ways', async () => {
    const top = (id) => course(id).line.points.reduce((a, b) => (b[2] > a[2] ? b : a));
    const [pass, camp] = [top('annapurna-circuit'), top('annapurna-base-camp')];
    const [there, back] = [await between(pass, camp), await between(camp, pass)];
    expect(there.distanceM / 1000).toBeGreaterThan(110);
    expect(there.distanceM / 1000).toBeLessThan(150);
    expect(back.distanceM).toBeCloseTo(there.distanceM, -1);
    expect(there.ascentM - there.descentM).toBeCloseTo(camp[2] - pass[2], -1);
  });
});
