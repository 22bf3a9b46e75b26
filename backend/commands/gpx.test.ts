import { readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describeWithShared } from '@test/describeWithShared';
import { sharedPath } from '@test/shared';
import { scratchDir, trek } from '@test/trek';

const linesOf = ({ stdout }) => stdout.trim().split('\n').map(JSON.parse);

test('each refused file gets its own line, and the status is 1', () => {
  const huge = join(scratchDir(), 'huge.gpx');
  writeFileSync(huge, '');
  truncateSync(huge, 3e9);
  const result = trek('gpx', huge, 'missing.gpx');
  expect(linesOf(result)).toEqual([
    { file: huge, error: 'The file is larger than 20 MB' },
    { file: 'missing.gpx', error: expect.stringContaining('no such file') },
  ]);
  expect(result.status).toBe(1);
});

const REASONS = {
  malformed_xml: /XML/,
  no_points: /^No track points found$/,
  bad_coordinate: /bad coordinate/,
  out_of_range: /out of range/,
};

describeWithShared('GPX files from other apps', () => {
  test.each(['cases', 'public'])('every file in %s gives its expected result', (folder) => {
    const answers = JSON.parse(readFileSync(sharedPath('gpx', folder, 'expected.json'), 'utf8'));
    const files = Object.keys(answers).map((name) => sharedPath('gpx', folder, name));
    const expected = Object.values(answers).map((answer, index) => {
      const { reject, points, segments, distanceKm, name, noEle } = answer.ifLenient ?? answer;
      const file = files[index];
      if (reject) return { file, error: expect.stringMatching(REASONS[reject]) };
      const measures = { points, segments, distanceKm: expect.closeTo(distanceKm, 4) };
      return { file, name, ...measures, ...(noEle === points && { gainM: null }) };
    });
    expect(linesOf(trek('gpx', ...files))).toMatchObject(expected);
  });
});
