/** Left to itself, a phone would add its language and its system's version. */
const FIXED_HEADERS = {
  Accept: 'application/json',
  'Accept-Encoding': 'identity',
  'Accept-Language': '*',
  'Content-Type': 'application/json',
  'User-Agent': 'trek',
};

/** Resolves to the parsed reply, and rejects on any refusal or redirect. */
export async function postBatch(url: string, body: string, signal: AbortSignal): Promise<unknown> {
  const response = await fetch(url, {
    method: 'POST',
    headers: FIXED_HEADERS,
    body,
    credentials: 'omit',
    redirect: 'error',
    referrerPolicy: 'no-referrer',
    signal,
  });
  if (!response.ok) throw new Error(`The server answered ${response.status}.`);
  return response.json();
}
