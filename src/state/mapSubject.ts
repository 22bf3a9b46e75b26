import { create } from 'zustand';

export type MapSubject =
  { kind: 'route'; routeId: string; dayNo?: number } | { kind: 'track'; trackId: string };

/** What another screen has asked the map to highlight and frame. */
export const useMapSubject = create<{ subject: MapSubject | null }>(() => ({ subject: null }));
