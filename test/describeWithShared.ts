import { hasShared } from './shared';

/** `describe` for tests on real data. Without it they are skipped, with a line that says so. */
export function describeWithShared(name, tests) {
  if (hasShared) return describe(name, tests);
  process.stderr.write(`Skipped "${name}": ../shared is absent.\n`);
  describe(name, () => test.skip('needs ../shared', () => {}));
}
