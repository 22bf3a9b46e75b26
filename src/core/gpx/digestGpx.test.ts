import fc from 'fast-check';
import { metresBetween } from '../geo/distance';
import { digestGpx } from './digestGpx';
import { readGpx } from './readGpx';
import { simplifyTo } from './simplify';
import { ImportCancelled } from './steps';

const point = (lat, lon, ele?) =>
  `<trkpt lat="${lat}" lon="${lon}">${ele === undefined ? '' : `<ele>${ele}</ele>`}</trkpt>`;
const track = (...segments) =>
  `<gpx><trk>${segments.map((points) => `<trkseg>${points}</trkseg>`).join('')}</trk></gpx>`;
const importText = (text, progress?) => digestGpx(Buffer.from(text), progress);
const CLIMB = point(28, 84, 1000) + point(28.01, 84, 1100) + point(28.02, 84, 1050);

function finish(job) {
  for (;;) {
    const step = job.next();
    if (step.done) return step.value;
  }
}

test('neither distance nor gain crosses a gap', async () => {
  const imported = await importText(track(CLIMB, '', point(29, 84, 4000) + point(29.01, 84, 4020)));
  expect(imported.segments.map((segment) => segment.length)).toEqual([3, 2]);
  expect(imported.distanceKm).toBeCloseTo(metresBetween(84, 28, 84, 28.03) / 1000, 6);
  expect(imported.gainM).toBe(120);
});

test('a missing height is unknown, never zero', async () => {
  const imported = await importText(
    track(point(28, 84, 900) + point(28.1, 84, ' ') + point(28.2, 84, 'NaN')),
  );
  expect(imported.segments[0].map(([, , ele]) => ele)).toEqual([900, null, null]);
  expect(imported.gainM).toBeNull();
});

describe('a placeholder for a missing reading', () => {
  const withHeights = (...heights) =>
    importText(track(heights.map((ele, step) => point(28 + step / 1000, 84, ele)).join('')));

  test.each(['0', '0.0', '-32768', '-9999', '65535', '1e25', 'nan'])(
    'a height of %s is as good as none',
    async (none) => {
      const imported = await withHeights(none, 3540, none, none, 3700, none);
      expect(imported).toEqual(await withHeights('', 3540, '', '', 3700, ''));
      expect(imported.gainM).toBe(160);
      expect((await withHeights(none, none)).gainM).toBeNull();
    },
  );

  test('sea level and the height of a flight count where the track leads to them', async () => {
    expect((await withHeights(0, 0, 150, 0, -20, 0, 900)).gainM).toBe(1070);
    expect((await withHeights(8900, 9050, 9200)).gainM).toBe(300);
  });

  test('a position of 0, 0 is left out, unless the track is there', async () => {
    const noFix = point(0, 0, 0);
    expect(await importText(track(noFix, noFix + CLIMB + noFix))).toEqual(
      await importText(track(CLIMB)),
    );
    const atSea = await importText(track(noFix + point(0, 1) + point(0, 2)));
    expect(atSea.distanceKm).toBeCloseTo(222.39, 2);
  });
});

test('routes count only where no track has points', async () => {
  const route = `<rte><name>Plan</name><rtept lon='84' lat='28'/><rtept lat="28.1" lon="84"/></rte>`;
  const withTrack = (points) =>
    `<gpx>${route}<trk><name>Walk</name><trkseg>${points}</trkseg></trk></gpx>`;
  expect(await importText(withTrack(''))).toMatchObject({
    name: 'Plan',
    segments: [{ length: 2 }],
  });
  expect(await importText(withTrack(CLIMB))).toMatchObject({
    name: 'Walk',
    segments: [{ length: 3 }],
  });
});

test.each([
  ['007', '007'],
  ['Tea &amp; momo &#8211; &amp;lt;', 'Tea & momo – &lt;'],
  ['\n Day <![CDATA[<1>]]> <!-- draft -->\n', 'Day <1>'],
  ['', null],
])('the name %j reads %j', async (written, name) => {
  const text = track(CLIMB).replace('<gpx>', `<gpx><metadata><name>${written}</name></metadata>`);
  expect((await importText(text)).name).toBe(name);
});

test.each([
  ['UTF-16', (text) => Buffer.from(`\ufeff${text}`, 'utf16le')],
  [
    'Latin-1',
    (text) => Buffer.from(`<?xml version="1.0" encoding="ISO-8859-1"?>${text}`, 'latin1'),
  ],
  ['a doctype and CRLF', (text) => Buffer.from(`<!DOCTYPE gpx>${text.replace(/></g, '>\r\n<')}`)],
  ['space in end tags', (text) => Buffer.from(text.replace(/(<\/\w+)>/g, '$1\n>'))],
  ['prefixed tags', (text) => Buffer.from(text.replace(/<(\/?)/g, '<$1g:'))],
])('%s gives the same result as a clean file', async (_, save) => {
  const text = track(CLIMB).replace('<trk>', '<trk><name>Höhenweg</name>');
  expect(await digestGpx(save(text))).toEqual(await importText(text));
});

test('points in comments, descriptions and extensions are not points', async () => {
  const stray = point(1, 1, 1);
  const extras = `<desc><![CDATA[${stray}]]></desc><!--${stray}--><extensions>${stray}</extensions>`;
  const text = track(CLIMB).replace('<trk>', `<trk>${extras}`);
  expect(await importText(text)).toEqual(await importText(track(CLIMB)));
});

test('times are UTC, with or without the Z', async () => {
  const at = (time) => `<trkpt lat="28" lon="84"><time>${time}</time></trkpt>`;
  const times = [
    '2024-03-31T20:00:00Z',
    '2024-03-31T20:00:00',
    '2024-04-01T01:45:00+05:45',
    'soon',
  ];
  const { segments } = await readGpx(Buffer.from(track(times.map(at).join(''))), {
    withTimes: true,
  });
  const expected = Date.UTC(2024, 2, 31, 20);
  expect(segments[0].map((timed) => timed[3])).toEqual([expected, expected, expected, null]);
});

test.each([
  ['no_points', '<gpx><wpt lat="28" lon="84"/></gpx>', /^No track points found$/],
  ['not_gpx', '', /empty/],
  ['not_gpx', 'PK\u0003\u0004', /not XML/],
  ['not_gpx', '<kml></kml>', /<kml>/],
  ['not_gpx', '<?xml version="1.0"?>', /no <gpx>/],
  ['malformed', '<gpx>\n<trk>\n</gpx>', /line 3 has an unexpected <\/gpx>/],
  ['malformed', '<gpx><trk name="a></trk></gpx>', /broken tag/],
  ['malformed', '<gpx><!trk></gpx>', /broken tag/],
  ['malformed', '<!DOCTYPE gpx [<!ENTITY a "b">]><gpx/>', /entity/],
  ['malformed', `<gpx>${'<a>'.repeat(100_000)}`, /nested/],
  ['malformed', track(point(28, 84, '1'.repeat(20_000))), /overlong <ele>/],
  ['bad_coordinates', track(point(28, 84) + point(91, 84)), /Point 2 .* out of range: latitude/],
  ['bad_coordinates', track(point('28,5', 84)), /decimal point, not a comma/],
  ['bad_coordinates', track(point('0x1C', 84)), /not a number/],
  ['bad_coordinates', track('<trkpt/>'), /not a number/],
  ['bad_coordinates', track(point(28, 84, '3,540')), /height "3,540"/],
  ['too_large', ' '.repeat(21 * 1024 * 1024), /larger than 20 MB/],
])('refusal %#: %s', async (fault, text, message) => {
  await expect(importText(text)).rejects.toMatchObject({
    fault,
    message: expect.stringMatching(message),
  });
});

test('a file cut at any byte is refused as cut off', async () => {
  const text = track(`${CLIMB}<!-- rest --><![CDATA[x]]>`);
  for (let length = 1; length < text.length; length++) {
    await expect(importText(text.slice(0, length))).rejects.toMatchObject({ fault: 'cut_off' });
  }
});

describe('a track of 60,000 points', () => {
  const SPIKE = 31_234;
  const points = Array.from({ length: 60_000 }, (_, index) =>
    point(28 + index / 1e5, index === SPIKE ? 84.01 : 84 + (index % 2) / 1e6, 1000 + index / 20),
  );
  const text = track(points.join(''));

  test('is measured whole, then simplified to 50,000 with its ends and its spur', async () => {
    const shares = [];
    const { segments, gainM } = await importText(text, {
      onProgress: (share) => shares.push(share),
    });
    expect(segments[0]).toHaveLength(50_000);
    expect([segments[0][0][1], segments[0].at(-1)[1]]).toEqual([28, 28.59999]);
    expect(segments[0].some(([lon]) => lon === 84.01)).toBe(true);
    expect(gainM).toBeGreaterThanOrEqual(2997);
    expect(shares.every((share, index) => share >= (shares[index - 1] ?? 0) - 1e-9)).toBe(true);
    expect(shares.at(-1)).toBeGreaterThan(0.99);
  });

  test('can be cancelled midway', async () => {
    const cancel = new AbortController();
    const onProgress = (share) => share > 0.5 && cancel.abort();
    await expect(importText(text, { onProgress, signal: cancel.signal })).rejects.toThrow(
      ImportCancelled,
    );
  });
});

test('simplifying keeps order and segment ends, within the limit', () => {
  const lengths = fc.array(
    fc.oneof(fc.integer({ min: 1, max: 3 }), fc.integer({ min: 1, max: 400 })),
    { minLength: 1, maxLength: 60, size: 'max' },
  );
  fc.assert(
    fc.property(lengths, fc.integer({ min: 320, max: 2000 }), (sizes, limit) => {
      const segments = sizes.map((length, id) =>
        Array.from({ length }, (_, at) => [Math.sin(at), at / 1e3, id]),
      );
      const kept = finish(simplifyTo(segments, limit));
      expect(kept.flat()).toHaveLength(Math.min(limit, segments.flat().length));
      for (const [id, segment] of kept.entries()) {
        expect([segment[0], segment.at(-1)]).toEqual([segments[id][0], segments[id].at(-1)]);
      }
    }),
    { seed: 5416, numRuns: 60 },
  );
});

test('a file of very many tiny segments keeps an even spread of them, and its long ones', () => {
  const tiny = Array.from({ length: 1000 }, (_, at) => [[84, at / 1e3, null]]);
  const long = Array.from({ length: 200 }, (_, at) => [85, at / 1e3, null]);
  const kept = finish(simplifyTo([...tiny, long], 100));
  expect(kept.flat()).toHaveLength(100);
  expect(kept.at(-1)[0]).toEqual(long[0]);
  expect(kept.at(-2)[0][1]).toBeGreaterThan(0.95);
});
