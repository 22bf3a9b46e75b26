import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { place, recording, regionWith, sourcesOf, spot, way } from '@test/routes/valley';
import { buildRoutes } from '../buildRoutes';

const TRAIL = way({ highway: 'path' }, [0, 0], [0, 2000], [0, 4000]);
const slope = (northM) => 1000 + northM / 10;
const hill = (northM, heightM) => heightM * Math.max(0, 1 - Math.abs(northM - 2000) / 600);

async function dayOver(ground, { lines = [], walks = [] } = {}) {
  const sources = sourcesOf([TRAIL, ...lines], ground, walks);
  return (await buildRoutes(sources, regionWith([{ to: 'Head' }]))).days[0];
}

describe('from terrain', () => {
  test('an even slope keeps its climb', async () => {
    const day = await dayOver(slope);
    expect(day).toMatchObject({ descentM: 0, sleepM: 1400 });
    expect(day.ascentM).toBeGreaterThanOrEqual(398);
  });

  test('noise that would sum to 1,200 m is cut to a third', async () => {
    const day = await dayOver((northM) => 1000 + 12 * Math.sin((northM * Math.PI) / 40));
    expect(day.ascentM).toBeLessThan(400);
  });

  test('a hill is climbed, unless the river beside the path would have to climb it too', async () => {
    const ground = (northM) => slope(northM) + hill(northM, 300);
    const river = (...corners) => way({ waterway: 'river' }, ...corners);
    expect((await dayOver(ground)).descentM).toBeGreaterThan(170);

    const inPieces = [
      river([30, 4000], [30, 2500]),
      river([30, 2500], [30, 2100]),
      river([30, 2100], [30, 0]),
    ];
    expect((await dayOver(ground, { lines: inPieces })).descentM).toBeLessThan(20);
  });

  test('a stream drawn against its flow changes nothing', async () => {
    const uphill = way({ waterway: 'stream' }, [30, 0], [30, 4000]);
    expect(await dayOver(slope, { lines: [uphill] })).toEqual(await dayOver(slope));
  });
});

describe('from recordings', () => {
  const overHill = (northM) => slope(northM) + hill(northM, 160);

  test('one that runs close by gives a hill that the terrain lacks', async () => {
    const day = await dayOver(slope, { walks: [recording({ eastM: 10, heightAt: overHill })] });
    expect(Math.abs(day.descentM - 100)).toBeLessThan(10);
  });

  test('one that runs elsewhere, or has no heights, is left out', async () => {
    const walks = [recording({ eastM: 150, heightAt: overHill }), recording()];
    expect(await dayOver(slope, { walks })).toEqual(await dayOver(slope));
  });

  test('two altimeters 60 m apart make no step where they meet', async () => {
    const walks = [
      recording({ toM: 2000, heightAt: (northM) => slope(northM) + 30 }),
      recording({ fromM: 2000, heightAt: (northM) => slope(northM) - 30 }),
    ];
    expect((await dayOver(slope, { walks })).descentM).toBe(0);
  });

  test('a broken file fails the build and is named', async () => {
    const path = recording();
    writeFileSync(path, 'not a track');
    await expect(dayOver(slope, { walks: [path] })).rejects.toThrow(path);
  });
});

test('a pass takes its published height and is the high point', async () => {
  const dir = regionWith([{ to: 'Head', via: ['Col'] }], { Col: place(0, 2000, { kind: 'pass' }) });
  const path = join(dir, 'region.yaml');
  const col = `  - { name: Col, kind: pass, at: [${spot(0, 2000)}], heightM: 1340 }\n`;
  writeFileSync(path, readFileSync(path, 'utf8').replace('points:\n', `points:\n${col}`));
  const sources = sourcesOf([TRAIL], (northM) => 1000 + hill(northM, 300));
  const { routes } = await buildRoutes(sources, dir);
  expect(routes[0]).toMatchObject({ highPointM: 1340, highPointName: 'Col' });
});
