import { join } from 'node:path';
import { buildPack } from '../builder/buildPack';
import { reportProgress } from '../builder/progress';
import { defaultSourcesDir } from '../builder/sources/defaultSources';
import { Refusal } from '../refusal';

interface PackOptions {
  out: string;
  sources?: string;
  sample?: boolean;
}

/** Prints the path of the pack file. */
export async function packCommand({ out, sources, sample }: PackOptions): Promise<void> {
  if (sample && sources !== undefined) throw new Refusal('Give --sources or --sample, not both.');
  const sourcesDir = sample ? null : (sources ?? defaultSourcesDir());
  if (!sample && sourcesDir === null) reportProgress('Found no sources, so building the sample.');
  const manifest = await buildPack(out, sourcesDir);
  console.log(join(out, manifest.url));
}
