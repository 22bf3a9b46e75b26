import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { defaultSourcesDir } from '../builder/sources/defaultSources';
import { PROJECT_ROOT, WEB_APP_DIR } from '../paths';
import { buildPackIfStale } from '../preview/pack';
import { buildWebAppIfStale } from '../preview/webApp';
import { listen } from './serve';

const OPENERS: Partial<Record<NodeJS.Platform, string>> = { darwin: 'open', win32: 'explorer' };

/** The address is printed too, so a machine with no browser loses nothing. */
function openInBrowser(address: string): void {
  const opener = spawn(OPENERS[process.platform] ?? 'xdg-open', [address], { stdio: 'ignore' });
  opener.on('error', () => undefined).unref();
}

export async function startCommand(options: { port: string; open: boolean }): Promise<void> {
  const workDir = resolve('trek-data');
  const packDir = join(workDir, 'pack');
  const sourcesDir = defaultSourcesDir();
  if (!sourcesDir) console.error('No map sources found, so this is the sample pack.');
  await buildPackIfStale(packDir, sourcesDir);
  // An installed package has the web app built, and not its source.
  if (existsSync(join(PROJECT_ROOT, 'app'))) await buildWebAppIfStale();
  const server = { packDir, dataDir: join(workDir, 'usage'), webDir: WEB_APP_DIR };
  const address = await listen(server, '127.0.0.1', options.port);
  if (options.open && process.stdout.isTTY) openInBrowser(address);
}
