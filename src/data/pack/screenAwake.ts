import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'pack-download';

let isHeld = false;
let last = Promise.resolve();

/** A sleeping phone suspends the app, and its download with it. A refusal stops nothing. */
export function holdScreenAwake(isWanted: boolean): void {
  if (isWanted === isHeld) return;
  isHeld = isWanted;
  last = last
    .then(() => (isWanted ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG)))
    .catch(() => undefined);
}
