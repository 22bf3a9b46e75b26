import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { preferenceStorage } from '@data/preferenceStorage';

const loading: Promise<void>[] = [];

/** A store of plain values that survive a restart. Change it with `setState`. */
export function createRemembered<Values extends object>(
  name: string,
  defaults: Values,
): UseBoundStore<StoreApi<Values>> {
  let loaded = (): void => undefined;
  loading.push(new Promise((resolve) => (loaded = resolve)));
  return create<Values>()(
    persist(() => defaults, {
      name,
      version: 1,
      storage: createJSONStorage(() => preferenceStorage),
      // Also called when storage cannot be read, and then the defaults stand.
      onRehydrateStorage: () => () => loaded(),
    }),
  );
}

/** Resolves once every such store holds what was saved. */
export async function rememberedValuesLoaded(): Promise<void> {
  await Promise.all(loading);
}
