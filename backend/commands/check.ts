import { existsSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import type { PackContent } from '@core/pack/content';
import { manifestSchema } from '@core/pack/manifest';
import { regionSchema } from '@core/pack/region';
import { routeDaySchema, routeSchema } from '@core/pack/route';
import { reportProgress } from '../builder/progress';
import { checkWalks, recordOf } from '../builder/routes/checks/checkWalks';
import { mergeChecks, readCheckRecord, writeCheckRecord } from '../builder/routes/checks/record';
import { monthCovering } from '../builder/routes/checks/verdict';
import { REGION_DIR } from '../paths';
import { Refusal } from '../refusal';

const NO_CREDIT = 'A GPS recording whose maker is not named';

interface CheckOptions {
  pack: string;
  write?: boolean;
  credit?: string;
}

function readPackedRoutes(dir: string): Omit<PackContent, 'pois'> {
  const manifestPath = join(dir, 'manifest.json');
  if (!existsSync(manifestPath)) {
    throw new Refusal(`${dir} has no manifest.json. Build it with trek pack.`);
  }
  try {
    const { url } = manifestSchema.parse(JSON.parse(readFileSync(manifestPath, 'utf8')));
    const entries = unzipSync(readFileSync(join(dir, basename(url))), {
      filter: ({ name }) => name.endsWith('.json'),
    });
    const json = (name: string): unknown => JSON.parse(strFromU8(entries[name]!));
    return {
      region: regionSchema.parse(json('region.json')),
      routes: routeSchema.array().parse(json('routes.json')),
      days: routeDaySchema.array().parse(json('route-days.json')),
    };
  } catch {
    throw new Refusal(`${dir}: the pack is damaged or missing. Build it again with trek pack.`);
  }
}

export async function checkCommand(
  walks: string[],
  options: CheckOptions,
  regionDir = REGION_DIR,
): Promise<void> {
  const content = readPackedRoutes(options.pack);
  if (options.write && content.region.isSample) {
    throw new Refusal(`${options.pack} is the sample pack, whose lines are not the trails.`);
  }
  const results = await checkWalks(walks, content);

  if (options.write) {
    const credit = options.credit?.trim();
    const fresh = recordOf(results, credit || NO_CREDIT);
    const earlier = readCheckRecord(regionDir);
    // Checking the same walks again without --credit must not take anyone's name off.
    const record = credit
      ? mergeChecks(fresh, earlier, content.days)
      : mergeChecks(earlier, fresh, content.days);
    reportProgress(
      `Wrote ${writeCheckRecord(regionDir, record)}. Build the pack again to ship it.`,
    );
  }

  const rows = results.map(({ day: { routeId, dayNo, fromName, toName }, coverages }) =>
    JSON.stringify({
      routeId,
      dayNo,
      fromName,
      toName,
      covered: coverages.at(-1)?.covered ?? 0,
      month: monthCovering(coverages) ?? null,
    }),
  );
  console.log(`[\n${rows.join(',\n')}\n]`);
}
