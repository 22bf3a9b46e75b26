import { once } from 'node:events';
import { createServer } from 'node:http';
import { postBatch } from './eventPost';

let server, requests, answer, url;

beforeEach(async () => {
  requests = [];
  server = createServer((request, response) => {
    requests.push(request);
    answer(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url = `http://127.0.0.1:${server.address().port}/events`;
});
afterEach(() => server.close().closeAllConnections());

const post = (signal = new AbortController().signal) => postBatch(url, '{}', signal);

test('headers are fixed, and a cookie is not sent back', async () => {
  answer = (response) => response.setHeader('set-cookie', 'id=1').end('{"token":"t"}');
  expect([await post(), await post()]).toEqual([{ token: 't' }, { token: 't' }]);
  expect(requests[1].headers).toEqual(requests[0].headers);
  expect(requests[1].headers).toMatchObject({ 'user-agent': 'trek', 'accept-language': '*' });
});

test.each([
  ['a login page', (response) => response.end('<html>Welcome to Yak Hotel Wi-Fi</html>')],
  ['a redirect', (response) => response.writeHead(307, { location: '/login' }).end()],
  ['a refusal', (response) => response.writeHead(503).end('{"token":"t"}')],
  ['a cut connection', (response) => response.destroy()],
])('%s is a failure, and leads nowhere else', async (_, respond) => {
  answer = respond;
  await expect(post()).rejects.toBeDefined();
  expect(requests).toHaveLength(1);
});

test('a reply that stalls can be aborted', async () => {
  const sending = new AbortController();
  answer = (response) => response.write('{', () => sending.abort());
  await expect(post(sending.signal)).rejects.toMatchObject({ name: 'AbortError' });
});
