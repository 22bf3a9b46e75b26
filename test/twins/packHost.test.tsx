import { runInThisContext } from 'node:vm';
import { Directory } from 'expo-file-system';
import { packHost as phoneHost } from '@data/network/packHost';
import { packHost as browserHost } from '@data/network/packHost.web';
import { packsDirectory } from '@data/pack/packFiles';
import { StandIn } from '../download/standIn';
import { standInForNativeDownload } from './nativeDownload';

let mockServer;
jest.mock('@data/network/serverAddress', () => ({
  serverUrl: (name) => `${mockServer.url}/${name}`,
}));
jest.mock('@data/files/privateFolder', () => ({ privateFolder: async () => '/mock/private' }));

// jest-expo stubs fetch, so Node's own is taken from outside the sandbox.
global.fetch = runInThisContext('fetch');

const ZIP = Uint8Array.from({ length: 100 }, (_, index) => index);
const zipPart = (start, end) => [...ZIP.subarray(start, end)];

let standIn;
beforeEach(async () => {
  standIn = new StandIn({ manifest: { url: 'pack.zip' }, zip: ZIP });
  mockServer = await standIn.listen();
});
afterEach(() => {
  mockServer.close();
  jest.restoreAllMocks();
});

/** Resolves to the reply, with its body as a list. `onProgress` is given the way to abort. */
async function exchange(ask, onProgress = () => undefined) {
  const controller = new AbortController();
  const reply = await ask({
    signal: controller.signal,
    onProgress: (bytes) => onProgress(bytes, () => controller.abort()),
  });
  return { ...reply, body: [...reply.body] };
}

function keepsTheContract(host, { keepsCutBytes }) {
  const askRange = (onProgress) =>
    exchange((how) => host.range('pack.zip', 20, 30, how), onProgress);
  const cutReply = keepsCutBytes
    ? { status: 206, body: zipPart(20, 24) }
    : { status: null, body: [] };

  test('it gives the manifest', async () => {
    const { status, isWhole, body } = await exchange(host.manifest);
    expect([status, isWhole, String.fromCharCode(...body)]).toEqual([
      200,
      true,
      '{"url":"pack.zip"}',
    ]);
  });

  test('it gives a range, and counts the bytes as they come', async () => {
    const onProgress = jest.fn();
    expect(await askRange(onProgress)).toMatchObject({
      status: 206,
      body: zipPart(20, 30),
      isWhole: true,
    });
    expect(onProgress.mock.lastCall[0]).toBe(10);
  });

  test('a host that ignores Range is seen to send the whole file', async () => {
    standIn.breakPack({ kind: 'ignoreRange' });
    expect(await askRange()).toMatchObject({ status: 200, body: zipPart(0, 100), isWhole: true });
  });

  test.each([
    { status: 404, retryAfter: null },
    { status: 429, retryAfter: null },
    { status: 503, retryAfter: '7' },
  ])('it reports the refusal %j', async (refusal) => {
    standIn.breakPack({ kind: 'status', ...refusal });
    expect(await askRange()).toMatchObject(refusal);
  });

  test('a cut is a reply', async () => {
    standIn.breakPack({ kind: 'stall', at: 24 });
    const reply = await askRange((bytes) => bytes === 4 && mockServer.close());
    expect(reply).toMatchObject({ ...cutReply, isWhole: false });
  });

  test('an abort ends a stalled range', async () => {
    standIn.breakPack({ kind: 'stall', at: 24 });
    const reply = await askRange((bytes, abort) => bytes === 4 && abort());
    expect(reply).toMatchObject({ ...cutReply, isWhole: false });
  });

  test('nothing is asked for after an abort', async () => {
    const how = { signal: AbortSignal.abort(), onProgress: jest.fn() };
    expect(await host.range('pack.zip', 20, 30, how)).toMatchObject({ status: null });
    expect(standIn.asked).toEqual([]);
  });

  test('a server that has gone gives no status', async () => {
    mockServer.close();
    expect(await askRange()).toMatchObject({ status: null, body: [], isWhole: false });
  });
}

describe.each(['ios', 'android'])('%s', (system) => {
  let start;
  beforeEach(() => (start = standInForNativeDownload(system)));

  keepsTheContract(phoneHost, { keepsCutBytes: system === 'android' });

  test('a range is one foreground task, which leaves no file behind', async () => {
    await exchange((how) => phoneHost.range('pack.zip', 20, 30, how));
    expect(start.mock.calls.map(([, , options]) => options.sessionType)).toEqual(['foreground']);
    expect(new Directory(await packsDirectory(), 'ranges').list()).toEqual([]);
  });
});

describe('browser', () => keepsTheContract(browserHost, { keepsCutBytes: true }));
