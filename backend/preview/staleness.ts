import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

export function filesUnder(path: string): string[] {
  if (!existsSync(path)) return [];
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}

export function fingerprint(files: string[]): string {
  const hash = createHash('sha256');
  for (const file of files) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

/** Builds `outDir` unless it was last built from these very inputs. */
export async function buildIfStale(
  outDir: string,
  inputs: string[],
  build: () => Promise<unknown>,
): Promise<void> {
  const stampPath = join(outDir, '.inputs');
  const stamp = fingerprint(inputs.flatMap(filesUnder).filter((file) => !file.includes('.test.')));
  if (existsSync(stampPath) && readFileSync(stampPath, 'utf8') === stamp) return;
  await build();
  writeFileSync(stampPath, stamp);
}
