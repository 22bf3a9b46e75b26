import { PASS_DAYS, PASS_ROUTE } from '@test/routeFixtures';
import { checkedText, evidenceSentences, isCheckOld } from './checkWording';
import { dayPlanOf } from './dayPlan';
import { comparedFacts } from './routeFacts';
import { ANY_ROUTE, sortOut } from './routeFilter';

describe('the route list', () => {
  const routes = [
    { days: 7, difficulty: 'easy', lastCheckedMonth: null },
    { days: 8, difficulty: 'moderate', lastCheckedMonth: '2024-04' },
    { days: 14, difficulty: 'hard', lastCheckedMonth: null },
    { days: 15, difficulty: 'hard', lastCheckedMonth: '2024-03' },
  ];
  const daysOf = (filter) =>
    Object.values(sortOut(routes, { ...ANY_ROUTE, ...filter })).map((group) =>
      group.map(({ days }) => days),
    );

  test.each([
    [{}, [8, 15], [7, 14]],
    [{ grades: ['easy', 'hard'] }, [15], [7, 14]],
    [{ spans: ['medium'] }, [8], [14]],
    [{ grades: ['hard'], spans: ['short', 'long'] }, [15], []],
  ])('with %j keeps unchecked routes apart', (filter, checked, unchecked) => {
    expect(daysOf(filter)).toEqual([checked, unchecked]);
  });
});

describe('the day plan', () => {
  const other = { ...PASS_DAYS[0], routeId: 'other' };
  const plan = dayPlanOf(PASS_ROUTE, [other, ...[...PASS_DAYS].reverse()]);

  test('has the route’s own days, in order', () => {
    expect(plan.map(({ title }) => title)).toEqual([
      'Start to Camp',
      'Rest at Camp',
      'Camp to End',
    ]);
    expect(plan[2].highlight).toEqual({ name: 'Test La', heightM: 5100, isPass: true });
    expect(dayPlanOf(PASS_ROUTE, [{ ...PASS_DAYS[0], toName: 'Start' }])[0].title).toBe(
      'Day walk from Start',
    );
  });

  test('flags a steep night, the first one too, and not a pass crossed by day', () => {
    expect(plan.map(({ steepRiseM }) => steepRiseM)).toEqual([600, null, null]);
  });

  test('gives the facts in the chosen unit', () => {
    const facts = (route) =>
      Object.fromEntries(
        comparedFacts(route, plan, 'ft').map(({ label, value }) => [
          label,
          value.replace(/\s/g, ' '),
        ]),
      );
    expect(facts(PASS_ROUTE)).toMatchObject({
      Difficulty: 'Hard',
      Distance: '10.0 km',
      'High point': '16,732 ft',
      'Longest day': '6 h',
      Acclimatising: '1 day',
      'On jeep road': '25%',
      'Nights flagged for AMS': '1',
    });
    expect(facts({ ...PASS_ROUTE, roadShare: null })['On jeep road']).toBe('Unknown');
  });
});

describe('the ground check', () => {
  test('is named by its month', () => {
    expect([checkedText('2024-10'), checkedText(null)]).toEqual([
      'Checked Oct 2024',
      'Not ground-checked',
    ]);
  });

  test('is old only after two full years', () => {
    expect(isCheckOld('2024-10', '2026-10-31')).toBe(false);
    expect(isCheckOld('2024-10', '2026-11-01')).toBe(true);
    expect(isCheckOld(null, '2030-01-01')).toBe(false);
  });

  test.each([
    [[4], 'day 4.'],
    [[1, 2], 'days 1 and 2.'],
    [[1, 5, 6, 7, 8, 12], 'days 1, 5 to 8 and 12.'],
  ])('lists missed days %j', (missedDays, ending) => {
    const evidence = { covered: 0.93, missedDays, credits: [] };
    expect(evidenceSentences({ lastCheckedMonth: '2024-10', evidence })).toEqual([
      expect.stringMatching(/^93% of this line/),
      `The recordings miss all or part of ${ending}`,
    ]);
  });

  test('never rounds a near miss up to a check', () => {
    const evidence = { covered: 0.897, missedDays: [], credits: [] };
    expect(evidenceSentences({ lastCheckedMonth: null, evidence })).toEqual([
      expect.stringMatching(/^Only 89%/),
    ]);
  });

  test('says only what it knows without evidence', () => {
    const sentence = (lastCheckedMonth) =>
      evidenceSentences({ lastCheckedMonth, evidence: null })[0];
    expect(sentence(null)).toMatch(/^No dated GPS recording/);
    expect(sentence('2024-10')).toBe('Last walked in Oct 2024.');
  });
});
