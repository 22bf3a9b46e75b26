import { readFileSync } from 'node:fs';
import { createServer, request as forward, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { PackManifest } from '@core/pack/manifest';

export interface Published {
  manifest: PackManifest;
  zip: Uint8Array;
}

/** `at` counts from the start of the file, not of the range. */
export type Fault =
  | { kind: 'cut' | 'stall' | 'flip'; at: number }
  | { kind: 'status'; status: number; retryAfter?: string }
  | { kind: 'wrongRange'; shift: number }
  | { kind: 'ignoreRange' | 'login' };

export interface Asked {
  name: string;
  start: number;
  end: number;
}

export interface Answer {
  status: number;
  headers: Record<string, string>;
  /** What is really sent, which a cut or a stall makes shorter than Content-Length. */
  body: Uint8Array;
  ending: 'end' | 'cut' | 'stall';
}

const LOGIN_PAGE = Buffer.from('<!doctype html><title>Lodge Wi-Fi</title><form></form>');

export function publishedIn(dir: string): Published {
  const manifest = JSON.parse(readFileSync(join(dir, 'manifest.json'), 'utf8'));
  return { manifest, zip: readFileSync(join(dir, manifest.url)) };
}

function plainly(status: number, body: Uint8Array, headers = {}): Answer {
  const length = { 'content-length': String(body.length) };
  return { status, body, headers: { ...headers, ...length }, ending: 'end' };
}

/** A pack server that misbehaves on request. */
export class StandIn {
  readonly asked: Asked[] = [];
  faultFor: (asked: Asked) => Fault | null | undefined | false = () => null;
  /** For each response over HTTP. */
  bytesPerSecond = Infinity;
  private readonly files = new Map<string, Uint8Array>();

  constructor(pack: Published) {
    this.publish(pack);
  }

  get ranges() {
    return this.asked.filter(({ name }) => name.endsWith('.zip'));
  }

  publish({ manifest, zip }: Published, { keepEarlier = false } = {}) {
    if (!keepEarlier) this.files.clear();
    this.files.set(manifest.url, zip).set('manifest.json', Buffer.from(JSON.stringify(manifest)));
  }

  /** Applies a fault to every request for the pack, and leaves the manifest alone. */
  breakPack(fault: Fault) {
    this.faultFor = ({ name }) => name.endsWith('.zip') && fault;
  }

  mend() {
    this.faultFor = () => null;
  }

  answer(name: string, rangeHeader?: string): Answer {
    const range = /^bytes=(\d+)-(\d*)$/.exec(rangeHeader ?? '');
    const asked = {
      name,
      start: Number(range?.[1] ?? 0),
      end: range?.[2] ? Number(range[2]) + 1 : Infinity,
    };
    this.asked.push(asked);
    const fault = this.faultFor(asked) || undefined;
    const file = this.files.get(name);
    if (fault?.kind === 'login') return plainly(200, LOGIN_PAGE, { 'content-type': 'text/html' });
    if (fault?.kind === 'status') {
      const headers = fault.retryAfter ? { 'retry-after': fault.retryAfter } : {};
      return plainly(fault.status, Buffer.from('Sorry'), headers);
    }
    if (!file) return plainly(404, Buffer.from('Not found'));
    if (asked.start >= file.length) return plainly(416, Buffer.alloc(0));

    const isRange = range !== null && fault?.kind !== 'ignoreRange';
    const shift = fault?.kind === 'wrongRange' ? fault.shift : 0;
    const start = isRange ? (asked.start + shift) % file.length : 0;
    const body = file.subarray(start, isRange ? start + asked.end - asked.start : file.length);
    const span = `bytes ${start}-${start + body.length - 1}/${file.length}`;
    const answer = isRange ? plainly(206, body, { 'content-range': span }) : plainly(200, body);
    if (!fault || !('at' in fault) || fault.at >= start + body.length) return answer;
    if (fault.kind !== 'flip') {
      return {
        ...answer,
        body: body.subarray(0, Math.max(0, fault.at - start)),
        ending: fault.kind,
      };
    }
    const flipped = Uint8Array.from(body);
    if (fault.at >= start) flipped[fault.at - start]! ^= 1;
    return { ...answer, body: flipped };
  }

  /** Serves on loopback. With `appUrl`, whatever is not the pack comes from there. */
  async listen(appUrl?: string) {
    const server = createServer((request, response) => {
      const { url = '', method, headers } = request;
      if (appUrl && !/^\/(manifest\.json|[\w-]+\.zip)$/.test(url)) {
        const onward = forward(appUrl + url, { method, headers }, (answer) =>
          answer.pipe(response.writeHead(answer.statusCode!, answer.headers)),
        );
        request.pipe(onward.on('error', () => response.destroy()));
      } else void this.send(this.answer(url.slice(1), headers.range), response);
    });
    await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
    return {
      url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
      close: () => void server.close().closeAllConnections(),
    };
  }

  private async send({ status, headers, body, ending }: Answer, response: ServerResponse) {
    response.writeHead(status, headers).flushHeaders();
    const step = Math.min(body.length, Math.ceil(this.bytesPerSecond / 20));
    for (let sent = 0; sent < body.length && !response.destroyed; sent += step) {
      await new Promise((resolve) => response.write(body.subarray(sent, sent + step), resolve));
      if (this.bytesPerSecond < Infinity) await sleep(50);
    }
    if (ending === 'end') response.end();
    if (ending === 'cut') response.socket?.end();
  }
}
