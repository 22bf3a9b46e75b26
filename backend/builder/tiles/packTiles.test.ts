import { describeWithShared } from '@test/describeWithShared';
import { BEST_PACK_DIR, openPack } from '@test/packs';
import { tileFeatures } from '@test/tiles';

const { entries, content } = openPack(BEST_PACK_DIR);
const drawn = async (layer, zoom, extent?) =>
  (await tileFeatures(entries['map.pmtiles'], layer, zoom, extent)).map(
    ({ properties }) => properties,
  );

test('every POI is in the deepest tiles once, and Thorong La in the farthest at 5,416 m', async () => {
  const ids = (places) => places.map(({ id }) => id).sort();
  expect(ids(await drawn('poi', 12))).toEqual(ids(content.pois));
  expect(await drawn('poi', 6)).toContainEqual(
    expect.objectContaining({ name: 'Thorong La', m: '5,416\u00a0m' }),
  );
});

test('no label has a character outside the bundled glyphs', async () => {
  for (const layer of ['poi', 'peak', 'place', 'landmark', 'waterway']) {
    const text = (await drawn(layer, 12)).flatMap(({ name, m, ft }) => [name, m, ft]).join('');
    expect(text).toMatch(/^[\u0020-\u007e\u00a0-\u00ff]*$/);
  }
});

describeWithShared('the real tiles', () => {
  test('have 50 m contours at Thorong La and 200 m at Chame', async () => {
    const finestAt = async (lon, lat) =>
      Math.min(
        ...(await drawn('contour', 12, [lon, lat, lon + 0.001, lat + 0.001])).map(
          ({ step }) => step,
        ),
      );
    expect([await finestAt(83.93, 28.79), await finestAt(84.24, 28.55)]).toEqual([50, 200]);
  });

  test('doubt the contours of the false dam above Deurali, and leave them unlabelled', async () => {
    const contours = await drawn('contour', 12, [83.904, 28.51, 83.905, 28.511]);
    const doubtful = contours.filter(({ isDoubtful }) => isDoubtful);
    expect(doubtful.map(({ step }) => step)).toContain(200);
    expect(doubtful.filter(({ m, ft }) => m || ft)).toEqual([]);
  });

  test('name the eight-thousanders from afar', async () => {
    expect((await drawn('peak', 7)).map(({ name }) => name)).toEqual(
      expect.arrayContaining(['Annapurna I', 'Dhaulagiri', 'Manaslu']),
    );
  });
});
