// Loaded now, and not with the screens that use them, so that the splash waits for their values.
import './follow/follow';
import './mapView';
import { startAnalytics } from './analytics/analytics';
import { restorePack } from './pack/download';
import { rememberedValuesLoaded } from './remembered';
import { openStorage } from './storage';
import { loadTracks } from './tracks/tracks';

/** Starts all that needs the database. Safety does not wait for it. */
export async function startUp(): Promise<void> {
  await openStorage(async () => {
    await Promise.all([restorePack(), rememberedValuesLoaded()]);
    await loadTracks();
    startAnalytics();
  });
}
