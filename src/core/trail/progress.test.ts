import fc from 'fast-check';
import { fixAt, nepalTime, poiAt, routeThrough, switchbacks } from '@test/trailLines';
import { courseOf } from './course';
import { outlookOf, upcomingOf } from './outlook';
import { advance, NOT_STARTED, withChosenDay } from './progress';
import { pointAlong } from './stretch';
import { findWaypoints } from './waypoints';

/** A trekker whose progress is saved and read back at each step, as over a restart. */
function trekker({ route, days }) {
  const course = courseOf(route, days);
  let progress = NOT_STARTED;
  let nowMs = nepalTime(1, 7);
  let here;
  const update = (fix) => {
    progress = JSON.parse(JSON.stringify(advance(course, progress, fix, nowMs)));
    return self;
  };
  const self = {
    course,
    on: (date, hour) => ((nowMs = nepalTime(date, hour)), update(null)),
    look: (at, accuracyM) => ((here = at), update(fixAt(at, nowMs, accuracyM))),
    fix: (position) => ((nowMs += 5000), update({ ...position, accuracyM: 10, atMs: nowMs })),
    /** In a straight line at 1 m/s, with the map open. */
    walk(to) {
      const [east, north] = here;
      const steps = Math.ceil(Math.hypot(to[0] - east, to[1] - north) / 20);
      for (let step = 1; step <= steps; step++) {
        nowMs += 20_000;
        self.look([
          east + ((to[0] - east) * step) / steps,
          north + ((to[1] - north) * step) / steps,
        ]);
      }
      return self;
    },
    choose(dayNo) {
      progress = withChosenDay(progress, dayNo, nowMs);
      return update(here ? fixAt(here, nowMs) : null);
    },
    outlook: () => outlookOf(course, progress),
    card() {
      const { stage, standing, left } = self.outlook();
      return `day ${stage.day.dayNo} ${standing.kind} ${(left.distanceM / 1000).toFixed(1)}`;
    },
  };
  return self;
}

// Two days east, a rest day, a day walk 4 km north and back, then two more days east.
const VALLEY = routeThrough(
  'valley',
  [0, 0],
  [[10_000, 0]],
  [[20_000, 0]],
  [],
  [
    [20_000, 4000],
    [20_000, 0],
  ],
  [[30_000, 0]],
  [[40_000, 0]],
);
// Up for two days and down the same path in one.
const SANCTUARY = routeThrough('sanctuary', [0, 0], [[0, 6000]], [[0, 12_000]], [[3, 0]]);

describe('the day', () => {
  test('is the whole first day until there is a precise fix', () => {
    expect(trekker(VALLEY).card()).toBe('day 1 unplaced 10.0');
    expect(trekker(VALLEY).look([4000, 0], 2000).card()).toBe('day 1 unplaced 10.0');
  });

  test('ends at the stop, and the next starts in the morning with no fix', () => {
    const user = trekker(VALLEY).look([4000, 20]);
    expect(user.card()).toBe('day 1 walking 6.0');
    expect(user.on(1, 15).look([9950, 0]).card()).toMatch('day 1 arrived');
    expect(user.on(1, 23.9).card()).toMatch('day 1 arrived');
    expect(user.on(2, 4).card()).toBe('day 2 unplaced 10.0');
    expect(user.on(5, 8).card()).toBe('day 2 unplaced 10.0');
  });

  test('is not ended by a night short of the stop', () => {
    expect(trekker(VALLEY).look([6000, 0]).on(2, 7).look([6000, 0]).card()).toBe(
      'day 1 walking 4.0',
    );
  });

  test('is not started by an evening stroll, even after an unseen arrival', () => {
    const user = trekker(VALLEY).look([3000, 0]).on(1, 17).look([10_600, 0]);
    expect(user.walk([11_300, 0]).card()).toBe('day 1 past 0.0');
    expect(user.walk([10_000, 0]).card()).toBe('day 1 arrived 0.0');
  });

  test('moves on for one who walks on, and back if they return for the night', () => {
    const user = trekker(VALLEY).on(1, 12).look([9000, 0]).walk([12_000, 0]);
    expect(user.card()).toBe('day 2 walking 8.0');
    expect(user.walk([10_000, 0]).card()).toBe('day 1 arrived 0.0');
    expect(user.on(2, 7).card()).toMatch('day 2');
  });

  test('follows one who looks only in the mornings', () => {
    const user = trekker(VALLEY).look([0, 0]);
    expect(user.on(2, 7).look([10_000, 0]).card()).toBe('day 2 walking 10.0');
    expect(user.on(3, 7).look([20_300, 0]).card()).toBe('day 3 resting 0.0');
  });

  test('follows one who looks only in the evenings', () => {
    const user = trekker(VALLEY).on(1, 18).look([10_000, 0]);
    expect(user.on(2, 18).look([20_000, 0]).card()).toBe('day 2 arrived 0.0');
  });

  test('counts a night at the stop for one last seen an hour short of it', () => {
    const user = trekker(VALLEY).on(2, 15).look([17_000, 0]);
    expect(user.on(3, 13).look([20_000, 0]).card()).toBe('day 3 resting 0.0');
  });

  test('follows a jeep ride, and a retreat', () => {
    const user = trekker(VALLEY).look([0, 0]).on(1, 11).look([33_000, 0]);
    expect(user.card()).toBe('day 6 walking 7.0');
    expect(user.on(1, 16).look([15_000, 0]).card()).toBe('day 2 back 5.0');
  });

  test('stays on the last one after the finish', () => {
    expect(trekker(VALLEY).look([40_000, 0]).on(9, 8).card()).toBe('day 6 arrived 0.0');
  });

  test('survives a clock that was set wrongly, and a pack with fewer days', () => {
    const user = trekker(VALLEY).on(20, 12).look([4000, 0]).on(1, 15).look([10_000, 0]);
    expect(user.on(2, 7).card()).toMatch('day 2');
    expect(trekker(SANCTUARY).choose(9).card()).toMatch('day 3');
  });
});

describe('a stay', () => {
  const arrived = () => trekker(VALLEY).on(2, 15).look([20_000, 0]);

  test('passes night by night, whether or not the app is opened', () => {
    expect(arrived().on(3, 9).look([20_700, 0]).card()).toBe('day 3 resting 0.0');
    expect(arrived().on(4, 9).card()).toBe('day 4 unplaced 8.0');
    expect(arrived().on(12, 9).card()).toBe('day 5 unplaced 10.0');
  });

  test('is skipped by walking on', () => {
    expect(arrived().on(3, 7).walk([22_000, 0]).card()).toBe('day 5 walking 8.0');
  });

  test('has its day walk still to do after a night on the far side of the village', () => {
    const user = arrived().on(4, 7).look([20_400, 0]);
    expect(user.card()).toBe('day 4 walking 8.0');
    expect(user.walk([20_000, 0]).walk([20_000, 3000]).card()).toBe('day 4 walking 5.0');
    expect(user.walk([20_000, 4000]).walk([20_000, 3000]).card()).toBe('day 4 walking 3.0');
    expect(user.walk([20_000, 0]).card()).toBe('day 4 arrived 0.0');
  });

  test('counts down the way home when its day walk is cut short, and up again if resumed', () => {
    const user = arrived().on(4, 7).walk([20_000, 2000]);
    expect(user.walk([20_000, 1500]).card()).toBe('day 4 walking 1.5');
    expect(user.walk([20_000, 2500]).card()).toBe('day 4 walking 5.5');
  });
});

describe('a chosen day', () => {
  test('holds against the position for that date, and measures to its stop', () => {
    const user = trekker(VALLEY).look([4000, 0]).choose(2);
    expect(user.walk([5000, 0]).card()).toBe('day 2 walking 15.0');
    expect(user.on(2, 12).look([5000, 0]).card()).toBe('day 1 walking 5.0');
  });

  test('starts the next stage from the stop on the same date', () => {
    expect(trekker(VALLEY).on(1, 12).look([10_000, 0]).choose(2).card()).toBe('day 2 walking 10.0');
  });

  test('picks the leg of an out-and-back', () => {
    const user = trekker(SANCTUARY).look([0, 4000]);
    expect(user.card()).toBe('day 1 walking 2.0');
    expect(user.choose(3).card()).toBe('day 3 walking 4.0');
    expect(user.choose(1).card()).toBe('day 1 walking 2.0');
  });
});

describe('an out-and-back over several days', () => {
  test('is walked down on its return leg', () => {
    const user = trekker(SANCTUARY).on(2, 11).look([0, 10_000]).walk([0, 12_000]);
    expect(user.walk([0, 11_500]).walk([0, 12_000]).card()).toBe('day 2 arrived 0.0');
    expect(user.on(3, 7).walk([0, 5000]).card()).toBe('day 3 walking 5.0');
  });

  test('keeps one who turns round on their leg, and offers the way down', () => {
    const user = trekker(SANCTUARY).on(2, 11).look([0, 8000]).walk([0, 9000]).walk([0, 7000]);
    expect(user.card()).toBe('day 2 back 5.0');
    expect(user.outlook().standing).toMatchObject({ toName: 'Stop 1', otherDayNo: 3 });
    expect(user.outlook().standing.toM).toBeCloseTo(1000, -1);
    expect(user.walk([0, 7200]).card()).toBe('day 2 walking 4.8');
  });

  test('takes it that the far end was reached when there was time to', () => {
    const user = trekker(SANCTUARY).on(2, 11).look([0, 10_000]);
    expect(user.on(3, 11).look([0, 7000]).card()).toBe('day 3 walking 7.0');
  });
});

test('on switchbacks, fixes that stray to the next leg do not move the place there', () => {
  const drift = fc.array(fc.integer({ min: -20, max: 20 }), { minLength: 400, maxLength: 400 });
  const staysOnLeg = (drifts) => {
    const user = trekker(routeThrough('zigzag', [0, 0], switchbacks(10)));
    drifts.forEach((driftM, step) => {
      const [lon, lat] = pointAlong(user.course.line, step * 5);
      user.fix({ lon, lat: lat + driftM / 111_200 });
      // Within a few metres of a hairpin its two legs cannot be told apart.
      const fromHairpinM = Math.min((step * 5) % 201.5, 201.5 - ((step * 5) % 201.5));
      const errorM = Math.abs(user.outlook().alongM - step * 5);
      expect(errorM).toBeLessThan(Math.min(130, 2 * fromHairpinM + 10));
    });
  };
  fc.assert(fc.property(drift, staysOnLeg), { seed: 4, numRuns: 20, endOnFailure: true });
});

describe('off the route', () => {
  test('alongside the stage, figures come from its nearest part', () => {
    const user = trekker(VALLEY).look([1000, 0]).walk([4000, 600]);
    expect(user.card()).toBe('day 1 beside 6.0');
    expect(user.outlook().standing.offM).toBeCloseTo(600, -1);
  });

  test('far from it, there is only a straight line', () => {
    const { standing } = trekker(VALLEY).look([6000, 3000]).outlook();
    expect(standing.kind).toBe('off');
    expect([standing.offM, standing.stopAwayM].map((m) => Math.round(m / 10))).toEqual([300, 500]);
  });

  test('a lodge above the village still ends the day', () => {
    const user = trekker(VALLEY).look([5000, 0]).on(1, 16).look([10_000, 300]);
    expect(user.card()).toBe('day 1 arrived 0.0');
    expect(user.on(2, 7).card()).toMatch('day 2');
  });

  test('straying towards a far-off leg is not being on it', () => {
    const loop = routeThrough(
      'loop',
      [0, 0],
      [[9000, 0]],
      [
        [9000, 280],
        [0, 280],
      ],
    );
    expect(trekker(loop).look([1000, 0]).walk([1000, 180]).card()).toBe('day 1 beside 8.0');
  });
});

describe('what comes next', () => {
  const POIS = [
    poiAt([2000, 40], { name: 'Low Lodge' }),
    poiAt([7000, -60], { name: 'High Lodge' }),
    poiAt([5000, 900], { name: 'Far Lodge' }),
    poiAt([3000, 0], { name: 'Ford', type: 'water', waterKind: 'stream' }),
    poiAt([5000, 100], { name: 'Ford on another path', type: 'water', waterKind: 'stream' }),
    poiAt([9000, 250], { name: 'Station', type: 'water', waterKind: 'station' }),
    poiAt([34_000, 0], { name: 'La', type: 'pass' }),
  ];
  const next = async (user) =>
    upcomingOf(user.course, await findWaypoints(user.course.line, POIS), user.outlook()).map(
      ({ poi, distanceM, laterDayNo }) => [poi.name, Math.round(distanceM / 100), laterDayNo],
    );

  test('is ahead and beside this route, today or later', async () => {
    expect(await next(trekker(VALLEY).look([4000, 0]))).toEqual([
      ['Station', 50, null],
      ['High Lodge', 30, null],
      ['La', 380, 6],
    ]);
  });

  test('turns round with the trekker', async () => {
    expect(await next(trekker(VALLEY).look([4500, 0]).walk([4000, 0]))).toEqual([
      ['Ford', 10, null],
      ['Low Lodge', 20, null],
    ]);
  });

  test('is not given off the route', async () => {
    expect(await next(trekker(VALLEY).look([4000, 500]))).toEqual([]);
  });

  test('is listed once for some switchbacks, and twice for an out-and-back', async () => {
    const visits = async (plan, at) =>
      (await findWaypoints(trekker(plan).course.line, [poiAt(at)])).teahouse.length;
    expect(await visits(routeThrough('zigzag', [0, 0], switchbacks(10)), [100, 110])).toBe(1);
    expect(await visits(SANCTUARY, [20, 5000])).toBe(2);
  });
});
