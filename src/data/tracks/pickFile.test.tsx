import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { pickFile as pickOnPhone } from './pickFile';
import { pickFile as pickInBrowser } from './pickFile.web';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const BYTES = new Uint8Array([60, 103, 112, 120, 47, 62]);

function offerFile() {
  const onDisk = new File(Paths.cache, 'picked.gpx');
  onDisk.write(BYTES);
  const described = { name: 'Walk.gpx', size: BYTES.length };
  const file = { ...described, arrayBuffer: async () => BYTES.buffer };
  getDocumentAsync.mockResolvedValue({ assets: [{ ...described, uri: onDisk.uri, file }] });
  return onDisk;
}

describe.each([
  ['phone', pickOnPhone],
  ['browser', pickInBrowser],
])('%s', (_, pickFile) => {
  test('gives the name, the size and the bytes', async () => {
    offerFile();
    const picked = await pickFile();
    expect(picked).toMatchObject({ name: 'Walk.gpx', sizeBytes: 6 });
    expect([...(await picked.read())]).toEqual([...BYTES]);
  });

  test('gives null when the user backs out', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await pickFile()).toBeNull();
  });
});

test.each([
  ['ios', false],
  ['android', true],
])('on %s only a copy is ever deleted', async (system, remains) => {
  jest.replaceProperty(Platform, 'OS', system);
  const onDisk = offerFile();
  (await pickOnPhone()).release();
  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    type: '*/*',
    copyToCacheDirectory: !remains,
  });
  expect(onDisk.exists).toBe(remains);
});
