import { Command } from 'commander';
import { reasonOf, Refusal } from './refusal';

// Each command is loaded on use: `trek gpx` should not wait for the tile builder.
const trek = new Command('trek')
  .description('Builds, checks and serves the Offline Trekking Companion region pack.')
  .enablePositionalOptions();

trek
  .option('--port <n>', 'port to listen on', '8787')
  .option('--no-open', 'do not open a browser')
  .usage('[options] [command]')
  .argument('[unknown...]')
  .passThroughOptions()
  .action(async ([unknown], options) => {
    if (unknown) throw new Refusal(`There is no command "${unknown}". trek --help lists them.`);
    return (await import('./commands/start')).startCommand(options);
  });

trek
  .command('pack')
  .description('write manifest.json and the pack file')
  .requiredOption('--out <dir>', 'output folder')
  .option('--sources <dir>', 'folder of *.osm.pbf, *.tif or *.hgt, and walks/*.gpx')
  .option('--sample', 'build the sample pack, which needs no sources')
  .action(async (options) => (await import('./commands/pack')).packCommand(options));

trek
  .command('serve')
  .description('serve the manifest and the pack, and count usage events')
  .requiredOption('--pack <dir>', 'folder written by trek pack')
  .requiredOption('--data <dir>', 'folder for the usage counts')
  .option('--port <n>', 'port to listen on', '8787')
  .option('--host <address>', 'address to bind', '127.0.0.1')
  .option('--behind-proxy', 'take the client address from the HTTPS proxy in front')
  .action(async (options) => (await import('./commands/serve')).serveCommand(options));

trek
  .command('check')
  .description('compare timestamped recordings with each day of each route')
  .argument('<walks...>', 'GPX recordings')
  .requiredOption('--pack <dir>', 'folder written by trek pack')
  .option('--write', 'record the result in the region folder')
  .option('--credit <text>', 'who recorded the walks; shown in the app')
  .action(async (walks, options) =>
    (await import('./commands/check')).checkCommand(walks, options),
  );

trek
  .command('report')
  .description('print the usage counts')
  .requiredOption('--data <dir>', 'folder given to trek serve')
  .option('--json', 'print JSON')
  .action(async (options) => (await import('./commands/report')).reportCommand(options));

trek
  .command('gpx')
  .description('run the app’s GPX importer and print one JSON line per file')
  .argument('<files...>', 'GPX files')
  .action(async (files) => (await import('./commands/gpx')).gpxCommand(files));

trek.parseAsync().catch((error: unknown) => {
  // A system error (no such file, port in use) names its cause; anything else is a bug.
  const isExpected = error instanceof Refusal || (error instanceof Error && 'syscall' in error);
  console.error(isExpected ? `trek: ${reasonOf(error)}` : error);
  process.exitCode = 1;
});
