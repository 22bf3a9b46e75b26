import { archiveAddress, packFiles } from '@data/pack/packFiles';
import { browserTwin } from './browserTwin';

jest.mock('@data/files/privateFolder', () => ({
  privateFolder: async () => '/mock/My Files/private',
}));

const bytes = (...values) => Uint8Array.from(values);
const contentOf = async (files, ...place) => [...(await files.read(...place))];

function keepsTheContract(files) {
  test('a write replaces bytes in place, and extends the file', async () => {
    await files.write('a', 'map', 0, bytes(1, 2, 3, 4));
    await files.write('a', 'map', 1, bytes(7));
    await files.write('a', 'map', 3, bytes(8, 9));
    expect(await contentOf(files, 'a', 'map', 0, 5)).toEqual([1, 7, 3, 8, 9]);
  });

  test('a read is short at the end of a file, and empty past it or with no file', async () => {
    await files.write('a', 'map', 0, bytes(1, 2, 3));
    expect(await contentOf(files, 'a', 'map', 1, 99)).toEqual([2, 3]);
    expect(await contentOf(files, 'a', 'map', 50, 9)).toEqual([]);
    expect(await contentOf(files, 'a', 'terrain', 0, 9)).toEqual([]);
    expect(await contentOf(files, 'b', 'map', 0, 9)).toEqual([]);
    expect(await files.folders()).toEqual(['a']);
  });

  test('writes that overlap in time all land', async () => {
    await Promise.all([0, 1, 2, 3].map((at) => files.write('a', 'map', at, bytes(at + 1))));
    expect(await contentOf(files, 'a', 'map', 0, 9)).toEqual([1, 2, 3, 4]);
  });

  test('a folder is removed with its files, and no other', async () => {
    await files.write('a', 'map', 0, bytes(1));
    await files.write('b', 'map', 0, bytes(2));
    await files.remove('a');
    expect(await files.folders()).toEqual(['b']);
    expect(await contentOf(files, 'a', 'map', 0, 9)).toEqual([]);
    expect(await contentOf(files, 'b', 'map', 0, 9)).toEqual([2]);
  });

  test('it knows the free space', async () => {
    expect(await files.freeBytes()).toBeGreaterThan(0);
  });
}

describe('phone', () => {
  afterEach(async () => Promise.all((await packFiles.folders()).map(packFiles.remove)));

  keepsTheContract(packFiles);

  test('the map is given a file address under the private folder', async () => {
    await packFiles.folders();
    expect(archiveAddress('a', 'map.pmtiles')).toBe(
      'file:///mock/My%20Files/private/packs/a/map.pmtiles',
    );
  });
});

describe('browser', () => {
  const browser = browserTwin('pack/packFiles.web', { '/browserWriter': 'pack/browserWriter' });
  const inPage =
    (method) =>
    (...args) =>
      browser.page.evaluate((call) => twin.packFiles[call.method].apply(null, call.args), {
        method,
        args,
      });
  const files = Object.fromEntries(Object.keys(packFiles).map((name) => [name, inPage(name)]));

  keepsTheContract(files);

  // Kotlin and Swift seek past the end too, but expo-file-system's Jest mock appends instead.
  test('a write past the end leaves a gap of zeros', async () => {
    await files.write('a', 'map', 2, bytes(7));
    expect(await contentOf(files, 'a', 'map', 0, 9)).toEqual([0, 0, 7]);
  });
});
