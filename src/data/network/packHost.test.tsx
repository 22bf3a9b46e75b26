import { File } from 'expo-file-system';
import { archiveAddress, packFiles } from '../pack/packFiles';
import { packHost } from './packHost';

jest.mock('../files/privateFolder', () => ({
  privateFolder: async () => '/mock/My Files/private',
}));

const bytes = (length) => Uint8Array.from({ length }, (_, index) => index);

/** Stands in for the native task, which writes `body` and then ends as `end` does. */
function askRange({ body = null, totalBytes = 10, end }, signal = new AbortController().signal) {
  const create = jest.spyOn(File, 'createDownloadTask').mockImplementation((_, file, options) => ({
    release() {},
    downloadAsync() {
      if (body) file.write(body);
      options.onProgress({ bytesWritten: body?.length ?? 0, totalBytes });
      return end();
    },
  }));
  return { create, reply: packHost.range('pack.zip', 20, 30, { signal, onProgress() {} }) };
}
const failing = (message) => () => Promise.reject(new Error(message));

test('asks for one bounded range in the foreground, and leaves no file behind', async () => {
  const { create, reply } = askRange({ body: bytes(10), end: async () => null });
  expect(await reply).toEqual({ status: 206, body: bytes(10), isWhole: true });
  const [, file, options] = create.mock.lastCall;
  expect(options).toMatchObject({ sessionType: 'foreground', headers: { Range: 'bytes=20-29' } });
  expect(file.exists).toBe(false);
});

test.each([
  ['a cut on Android', { body: bytes(4), end: failing('end of stream') }, 206, 4],
  ['a cut on iOS', { end: failing('The network connection was lost.') }, null, 0],
  ['an ignored Range', { body: bytes(4), totalBytes: 99, end: failing('reset') }, 200, 4],
  ['a refusal', { end: failing('server returned HTTP 404') }, 404, 0],
])('reads %s', async (_, task, status, length) => {
  expect(await askRange(task).reply).toMatchObject({ status, body: bytes(length) });
});

test('asks a busy server for its Retry-After', async () => {
  global.fetch = jest.fn(async () => ({ headers: new Map([['retry-after', '7']]) }));
  const { reply } = askRange({ end: failing('HTTP 503') });
  expect(await reply).toMatchObject({ status: 503, retryAfter: '7' });
});

test('an abort ends a task that never settles', async () => {
  const controller = new AbortController();
  const end = () => new Promise(() => controller.abort());
  const { reply } = askRange({ body: bytes(3), end }, controller.signal);
  expect(await reply).toEqual({ status: 206, body: bytes(3), isWhole: false });
});

test('pack files are written in place, under the private folder', async () => {
  await packFiles.write('a', 'map.pmtiles', 0, bytes(6));
  await packFiles.write('a', 'map.pmtiles', 2, bytes(2));
  expect([...(await packFiles.read('a', 'map.pmtiles', 1, 99))]).toEqual([1, 0, 1, 4, 5]);
  expect(archiveAddress('a', 'map.pmtiles')).toBe(
    'file:///mock/My%20Files/private/packs/a/map.pmtiles',
  );
  await packFiles.remove('a');
  expect(await packFiles.folders()).not.toContain('a');
  expect(await packFiles.read('a', 'map.pmtiles', 0, 9)).toHaveLength(0);
});
