import { rememberedValuesLoaded } from './remembered';
import { openStorage } from './storage';

/** Starts all that needs the database. Safety does not wait for it. */
export async function startUp(): Promise<void> {
  const [isOpen] = await Promise.all([openStorage(), rememberedValuesLoaded()]);
  if (!isOpen) return;
}
