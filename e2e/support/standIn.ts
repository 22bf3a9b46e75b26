import { publishedIn, StandIn } from '../../test/download/standIn';
import { test as base } from './fixtures';

/** The app comes from the real server, and the pack from one that misbehaves on request. */
export const test = base.extend<{ standIn: StandIn }>({
  standIn: ({ packDir }, use) => use(new StandIn(publishedIn(packDir))),
  baseURL: async ({ standIn, server }, use) => {
    const { url, close } = await standIn.listen(server.url);
    await use(url);
    close();
  },
  expectedErrors: /Failed to load resource/,
});
