import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Fix } from '@core/location/fix';
import {
  NO_POSITION,
  watchPositionState,
  type GpsAccess,
  type PositionState,
} from '@core/location/positionWatcher';
import { gps, openLocationSettings } from '@data/location/gps';

const usePositionState = create<PositionState>(() => NO_POSITION);

let screensInFront = 0;
let stopWatching: (() => Fix | null) | null = null;
let lastFix: Fix | null = null;

function runGpsIfNeeded(): void {
  const isNeeded = screensInFront > 0 && AppState.currentState !== 'background';
  if (isNeeded) {
    stopWatching ??= watchPositionState(gps, lastFix, usePositionState.setState);
  } else if (stopWatching) {
    lastFix = stopWatching();
    stopWatching = null;
    // Nothing ages the fix from here on, so no screen may go on showing it.
    usePositionState.setState(NO_POSITION);
  }
}

AppState.addEventListener('change', runGpsIfNeeded);

/** For a button. The system shows its question only while it still allows one. */
export function askForLocation(): Promise<void> {
  return gps.askPermission().catch(() => undefined);
}

const accessNow = (): Promise<GpsAccess | null> => gps.access().catch(() => null);

async function askIfNeverAsked(): Promise<void> {
  if ((await accessNow()) === 'unasked') await askForLocation();
}

/** Resolves to false if the user must find the settings alone. */
export async function leadToLocationSettings(): Promise<boolean> {
  // iOS lists no location setting for an app that has never asked.
  await askIfNeverAsked();
  return (await accessNow()) === 'precise' || openLocationSettings();
}

/**
 * GPS runs while a screen that calls this is in front. Only with `askPermission` does the system's
 * question appear, and only to a user who has not answered it yet.
 */
export function usePosition({ askPermission = false } = {}): PositionState {
  useFocusEffect(
    useCallback(() => {
      screensInFront++;
      runGpsIfNeeded();
      return () => {
        screensInFront--;
        runGpsIfNeeded();
      };
    }, []),
  );
  useFocusEffect(useCallback(() => void (askPermission && askIfNeverAsked()), [askPermission]));
  return usePositionState(useShallow((state) => state));
}
