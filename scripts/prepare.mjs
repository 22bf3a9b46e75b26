// Builds what the installed package runs: the trek command and the web app.
import { execFileSync } from 'node:child_process';

// npm also runs this after installing in a checkout, which runs from source and needs neither.
const isCheckoutInstall =
  process.env.npm_command !== 'pack' && process.env.INIT_CWD === process.cwd();

if (!isCheckoutInstall) {
  const { build } = await import('esbuild');
  await build({
    entryPoints: ['backend/cli.ts'],
    outfile: 'dist/trek.cjs',
    bundle: true,
    platform: 'node',
    target: 'node20',
    packages: 'external',
    banner: { js: '#!/usr/bin/env node' },
  });
  execFileSync(process.execPath, ['--import', 'tsx', 'scripts/buildWeb.ts'], { stdio: 'inherit' });
}
