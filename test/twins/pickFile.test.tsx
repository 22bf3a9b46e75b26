// The picker's dialog is a stand-in for all three; what each twin makes of its answer is real.
import { File as BrowserFile } from 'node:buffer';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { pickFile as pickOnPhone } from '@data/tracks/pickFile';
import { pickFile as pickInBrowser } from '@data/tracks/pickFile.web';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const BYTES = new Uint8Array([60, 103, 112, 120, 47, 62]);
const DESCRIBED = { name: 'Walk.gpx', size: BYTES.length };

function copyOf(file, name) {
  const copy = new File(Paths.cache, name);
  copy.write(file.bytesSync());
  return copy;
}

/** Makes the copies that the system and the library make, and lists every file that is left. */
function offerOnPhone() {
  const own = new File(Paths.document, 'Walk.gpx');
  own.write(BYTES);
  const files = [own];
  getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory = true }) => {
    if (Platform.OS === 'ios') files.push(copyOf(own, 'inbox.gpx'));
    if (copyToCacheDirectory) files.push(copyOf(own, 'cached.gpx'));
    return { assets: [{ ...DESCRIBED, uri: files.at(-1).uri }] };
  });
  return () => files.filter(({ exists }) => exists).map(({ name }) => name);
}

function offerInBrowser() {
  const file = new BrowserFile([BYTES], DESCRIBED.name);
  const held = new Set(['blob:walk']);
  jest.spyOn(URL, 'revokeObjectURL').mockImplementation((uri) => held.delete(uri));
  getDocumentAsync.mockResolvedValue({ assets: [{ ...DESCRIBED, uri: 'blob:walk', file }] });
  return () => [file.name, ...held];
}

describe.each([
  ['ios', pickOnPhone, offerOnPhone],
  ['android', pickOnPhone, offerOnPhone],
  ['web', pickInBrowser, offerInBrowser],
])('%s', (system, pickFile, offer) => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', system));

  test('offers every file, and gives the name, the size and the bytes', async () => {
    offer();
    const picked = await pickFile();
    expect(getDocumentAsync.mock.lastCall[0].type).toBe('*/*');
    expect(picked).toMatchObject({ name: 'Walk.gpx', sizeBytes: 6 });
    expect([...(await picked.read())]).toEqual([...BYTES]);
  });

  test('gives null when the user backs out', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await pickFile()).toBeNull();
  });

  test('once released, the user’s own file is left and no copy of it', async () => {
    const filesLeft = offer();
    (await pickFile()).release();
    expect(filesLeft()).toEqual(['Walk.gpx']);
  });
});
