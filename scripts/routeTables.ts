// Prints the tables of docs/routes.md.
import { monthText } from '@core/format/calendar';
import { withThousands } from '@core/format/figures';
import { readRegion } from '../backend/builder/region';
import { buildRoutes } from '../backend/builder/routes/buildRoutes';
import { readSources } from '../backend/builder/sources/readSources';
import { compareWithPublished, compareWithTrek } from '../test/routes/accuracy';
import { readTrek } from '../test/routes/recordedStages';
import { sharedPath } from '../test/shared';

function printTable(head: string[], rows: (string | number)[][]): void {
  const lines = [head, head.map(() => '---'), ...rows].map((row) => `| ${row.join(' | ')} |`);
  console.log(`${lines.join('\n')}\n`);
}

const pair = (ours: number, theirs: number, digits = 0): string =>
  [ours, theirs]
    .map((value) => (digits ? value.toFixed(digits) : withThousands(value)))
    .join(' / ');
const percent = (share: number): string => `${Math.round(share * 100)}%`;
const mark = (agrees: boolean): string => (agrees ? 'yes' : '**no**');

async function printTables(): Promise<void> {
  const sources = await readSources(sharedPath('annapurna'), readRegion().bounds);
  const built = await buildRoutes(sources);
  const trek = await readTrek(sources.walkFiles);
  const terrainOnly = compareWithTrek(await buildRoutes({ ...sources, walkFiles: [] }), trek);

  printTable(
    ['Route', 'Days', 'km', 'Ascent, m', 'High point, m', 'Road', 'Grade', 'Checked'],
    built.routes.map((route) => [
      route.name,
      route.days,
      route.distanceKm.toFixed(0),
      withThousands(route.ascentM),
      `${withThousands(route.highPointM)}, ${route.highPointName}`,
      percent(route.roadShare ?? 0),
      route.difficulty,
      `${route.lastCheckedMonth ? monthText(route.lastCheckedMonth) : 'no'} (${percent(route.evidence?.covered ?? 0)})`,
    ]),
  );
  printTable(
    ['Stage', 'km', 'Ascent, m', 'Descent, m', 'Hours', 'Agrees', 'Terrain alone: up, down'],
    compareWithTrek(built, trek).map(({ day, walked, agrees }) => {
      const alone = terrainOnly.find(
        (other) => other.day.routeId === day.routeId && other.day.dayNo === day.dayNo,
      )!;
      return [
        `${day.fromName} to ${day.toName}`,
        pair(day.distanceKm, walked.distanceKm, 1),
        pair(day.ascentM, walked.ascentM),
        pair(day.descentM, walked.descentM),
        pair(day.walkHours, walked.movingHours, 1),
        mark(agrees),
        `${withThousands(alone.day.ascentM)}, ${withThousands(alone.day.descentM)}: ${mark(alone.agrees)}`,
      ];
    }),
  );
  printTable(
    ['Stage', 'Hours', 'Published', 'Within an hour'],
    compareWithPublished(built).map(({ from, to, least, most, hours, agrees }) => [
      `${from} to ${to}`,
      hours.toFixed(1),
      `${least} to ${most}`,
      mark(agrees),
    ]),
  );
}

void printTables();
