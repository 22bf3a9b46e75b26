import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { Refusal } from '../refusal';
import { createTrekServer, type ServerOptions } from '../server/server';

/** Starts the server, prints its address and resolves to it. */
export async function listen(options: ServerOptions, host: string, port: string): Promise<string> {
  if (!/^\d+$/.test(port) || Number(port) > 65535) {
    throw new Refusal(`--port must be a number from 0 to 65535, not "${port}".`);
  }
  if (!existsSync(join(options.packDir, 'manifest.json'))) {
    throw new Refusal(`${options.packDir} has no manifest.json. Build it with trek pack.`);
  }
  const server = await createTrekServer(options);
  const address = await server.listen({ host, port: Number(port) });
  console.log(address);
  return address;
}

interface ServeOptions {
  pack: string;
  data: string;
  port: string;
  host: string;
  behindProxy?: boolean;
}

export async function serveCommand(options: ServeOptions): Promise<void> {
  const { pack: packDir, data: dataDir, behindProxy: isBehindProxy } = options;
  await listen({ packDir, dataDir, isBehindProxy }, options.host, options.port);
}
