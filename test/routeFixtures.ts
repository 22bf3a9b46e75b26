import type { LinePoint } from '@core/geo/coordinates';
import { METRES_PER_DEGREE } from '@core/geo/distance';
import type { RouteDay, TrekRoute } from '@core/pack/route';

/** A line due north, with a point every `stepM` at the given heights. */
export const lineOver = (heightsM: number[], stepM = 1000): LinePoint[] =>
  heightsM.map((heightM, index) => [84, 28.5 + (index * stepM) / METRES_PER_DEGREE, heightM]);

/** 10 km over a pass, with a rest day at Camp. */
export const PASS_ROUTE: TrekRoute = {
  id: 'over-the-pass',
  name: 'Over the Pass',
  summary: 'A route for tests.',
  distanceKm: 10,
  days: 3,
  highPointM: 5100,
  highPointName: 'Test La',
  ascentM: 2300,
  descentM: 1400,
  highestNightM: 3700,
  roadShare: 0.254,
  difficulty: 'hard',
  lastCheckedMonth: '2024-10',
  evidence: { covered: 0.96, missedDays: [1], credits: ['A test'] },
  landmarks: [
    { name: 'Start', index: 0, kind: 'stop' },
    { name: 'Camp', index: 4, kind: 'stop' },
    { name: 'Tarn', index: 6, kind: 'viewpoint' },
    { name: 'Test La', index: 7, kind: 'pass' },
    { name: 'End', index: 10, kind: 'stop' },
  ],
  geometry: lineOver([2800, 3000, 3200, 3300, 3400, 4000, 4600, 5100, 4600, 4000, 3700]),
};

function day(dayNo: number, from: number, to: number): RouteDay {
  const { id, geometry, landmarks } = PASS_ROUTE;
  const nameAt = (index: number) => landmarks.find((place) => place.index === index)!.name;
  return {
    routeId: id,
    dayNo,
    fromName: nameAt(from),
    toName: nameAt(to),
    distanceKm: to - from,
    ascentM: [600, 0, 1700][dayNo - 1]!,
    descentM: [0, 0, 1400][dayNo - 1]!,
    walkHours: to - from,
    isAcclimatisation: from === to,
    sleepM: geometry[to]![2],
    startIndex: from,
    endIndex: to,
  };
}

export const PASS_DAYS = [day(1, 0, 4), day(2, 4, 4), day(3, 4, 10)];
