import { describeWithShared } from '@test/describeWithShared';
import { openPack, REAL_PACK_DIR } from '@test/packs';
import { recordedWalks } from '@test/trailWalks';
import { courseOf, metresFrom } from './course';
import { outlookOf } from './outlook';
import { advance, NOT_STARTED } from './progress';

const MINUTE_MS = 60_000;

describeWithShared('replaying a recorded Circuit', () => {
  let walks;
  let content;
  beforeAll(async () => {
    walks = await recordedWalks();
    content = openPack(REAL_PACK_DIR).content;
  });
  const courseFor = (id) =>
    courseOf(
      content.routes.find((each) => each.id === id),
      content.days,
    );

  /** Progress after each look at the map. The app restarts overnight and is opened on arrival. */
  function replay(course, gapMs, recordings = walks) {
    let progress = NOT_STARTED;
    return recordings.map((walk) => {
      progress = JSON.parse(JSON.stringify(progress));
      let lookedMs = 0;
      return walk.flatMap((fix, index) => {
        if (fix.atMs - lookedMs < gapMs && index < walk.length - 1) return [];
        lookedMs = fix.atMs;
        progress = advance(course, progress, fix, fix.atMs);
        return [progress];
      });
    });
  }

  const WITH_TILICHO = [
    'Bahundanda',
    'Chame',
    'Upper Pisang',
    'Manang',
    'Tilicho Base Camp',
    'Shree Kharka',
    'Yak Kharka',
    'Muktinath',
    'Kalopani',
    'Tatopani',
    'Ghorepani',
    'Nayapul',
  ];
  const DIRECT = WITH_TILICHO.filter((name) => !/Tilicho|Shree/.test(name));

  describe.each([
    ['annapurna-circuit-tilicho', WITH_TILICHO],
    ['annapurna-circuit', DIRECT],
  ])('on %s', (routeId, sharedStops) => {
    test('the place never jumps to another leg', () => {
      const course = courseFor(routeId);
      const looks = replay(course, 0).flat();
      const jumps = looks.flatMap(({ place, seen }, index) => {
        const before = looks[index - 1];
        if (!place || !before?.place || before.seen.isOff) return [];
        // A walker who cuts across some bends skips a few hundred metres of line.
        const allowedM = 600 + (2 * (seen.atMs - before.seen.atMs)) / 1000;
        return Math.abs(place.alongM - before.place.alongM) > allowedM
          ? [[before.place, place]]
          : [];
      });
      // The walker slept at Bhraga and went straight up to Ice Lake, leaving out Manang and back.
      const walk = course.stages.find(({ isStay, startM, endM }) => isStay && endM > startM);
      const isOntoDayWalk = ([from, to]) =>
        from.alongM < walk.startM &&
        to.alongM > walk.startM &&
        to.alongM < (walk.startM + walk.endM) / 2;
      expect(jumps.filter((jump) => !isOntoDayWalk(jump))).toEqual([]);
      expect(jumps.length).toBeLessThanOrEqual(1);
      expect(looks.filter(({ seen }) => !seen.isOff).length).toBeGreaterThan(0.7 * looks.length);
    });

    test.each([0, 10, 60, 180, 1440])(
      'with a look every %i minutes, under 300 m is left at each shared stop',
      (minutes) => {
        const course = courseFor(routeId);
        const nights = replay(course, minutes * MINUTE_MS).flatMap((looks) => {
          const progress = looks.at(-1);
          const isShared = course.stages.some(({ stop }) => metresFrom(progress.seen, stop) < 300);
          const { stage, left } = outlookOf(course, progress);
          return isShared ? [[stage.day.toName, left.distanceM < 300]] : [];
        });
        expect(nights).toEqual(sharedStops.map((name) => [name, true]));
      },
    );

    test('hourly looks give the place that a constant watch gives', () => {
      const course = courseFor(routeId);
      const watched = new Map(
        replay(course, 0)
          .flat()
          .map((each) => [each.seen.atMs, each.place]),
      );
      const hourly = replay(course, 60 * MINUTE_MS)
        .flat()
        .filter(({ seen }) => !seen.isOff);
      const errors = hourly.map(({ seen, place }) =>
        Math.abs(place.alongM - watched.get(seen.atMs).alongM),
      );
      expect(errors.length).toBeGreaterThan(60);
      // One look, beside Tilicho Lake, cannot tell the last of the way there from the way back.
      expect(errors.filter((errorM) => errorM > 200).length).toBeLessThanOrEqual(1);
      expect(Math.max(...errors)).toBeLessThan(1000);
    });
  });

  test('the distance left only falls on the way to Tilicho Lake and back', () => {
    const course = courseFor('annapurna-circuit-tilicho');
    const lefts = replay(course, 10 * MINUTE_MS)[8].map(
      (each) => outlookOf(course, each).left.distanceM,
    );
    expect(lefts[0]).toBeGreaterThan(15_000);
    expect(Math.max(...lefts.slice(1).map((left, index) => left - lefts[index]))).toBeLessThan(200);
  });

  test('a jeep from the first night to Chame lands on the right day', () => {
    const course = courseFor('annapurna-circuit');
    const [, looks] = replay(course, 60 * MINUTE_MS, [walks[0], walks[4]]);
    expect(new Set(looks.map((each) => outlookOf(course, each).stage.day.fromName))).toEqual(
      new Set(['Chame']),
    );
  });
});
