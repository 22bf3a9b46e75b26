import { useCallback, useEffect, useMemo, useState } from 'react';
import type { Extent } from '@core/geo/coordinates';
import type { Fix } from '@core/location/fix';
import type { MapAim } from '@core/mapView/camera';
import type { Poi } from '@core/pack/poi';
import { useFollowing } from '@state/follow/follow';
import { useMapSubject } from '@state/mapSubject';
import { useMapView } from '@state/mapView';
import { useInstalledPack } from '@state/pack/installed';
import { useStageExtent } from './useSubjectView';

type OpenCard = { kind: 'layers' } | { kind: 'tapped' | 'spot'; poiId: string } | null;

export interface MapAttention {
  /** What the camera keeps in view: an opened place, else a subject or a stage, else the user. */
  aim: MapAim | null;
  isOnUser: boolean;
  poi: Poi | undefined;
  isChoosingLayers: boolean;
  open: (card: OpenCard) => void;
  keepOnUser: (isOn: boolean) => void;
  /** The user has moved the map, which from here on stays where it is put. */
  letGo: () => void;
}

export function useMapAttention(fix: Fix | null, subjectExtent: Extent | undefined): MapAttention {
  const [card, setCard] = useState<OpenCard>(null);
  const [holdsPoi, setHoldsPoi] = useState(false);
  const [framed, setFramed] = useState<'subject' | 'stage' | null>(() =>
    useMapView.getState().isFramingStage && !subjectExtent ? 'stage' : 'subject',
  );
  useEffect(() => void useMapView.setState({ isFramingStage: framed === 'stage' }), [framed]);
  const isKeepingCentred = useMapView((view) => view.isKeepingCentred);
  const pois = useInstalledPack((installed) => installed.content?.pois);

  useEffect(
    () =>
      useMapSubject.subscribe(({ subject }) => {
        if (!subject) return;
        setCard(null);
        setFramed('subject');
      }),
    [],
  );

  useEffect(
    () =>
      useFollowing.subscribe(({ routeId }, before) => {
        if (routeId === null || routeId === before.routeId) return;
        setCard(null);
        setFramed('stage');
      }),
    [],
  );

  const stageExtent = useStageExtent();
  const extent = framed && { subject: subjectExtent, stage: stageExtent }[framed];
  const poi = useMemo(
    () => (card && 'poiId' in card ? pois?.find(({ id }) => id === card.poiId) : undefined),
    [card, pois],
  );
  const heldAim = useMemo((): MapAim | null => {
    if (poi && holdsPoi && card && card.kind !== 'layers') {
      return { kind: card.kind, place: [poi.lon, poi.lat], accuracyM: null };
    }
    return extent ? { kind: 'extent', extent } : null;
  }, [poi, holdsPoi, card, extent]);
  const userAim = useMemo(
    (): MapAim | null =>
      fix && { kind: 'spot', place: [fix.lon, fix.lat], accuracyM: fix.accuracyM },
    [fix],
  );

  const open = useCallback((next: OpenCard) => {
    setCard(next);
    setHoldsPoi(true);
  }, []);

  function keepOnUser(isOn: boolean): void {
    setHoldsPoi(false);
    setFramed(null);
    if (isOn !== isKeepingCentred) useMapView.setState({ isKeepingCentred: isOn });
  }

  const isOnUser = isKeepingCentred && !heldAim;
  return {
    aim: isOnUser ? userAim : heldAim,
    isOnUser,
    poi,
    isChoosingLayers: card?.kind === 'layers',
    open,
    keepOnUser,
    letGo: () => keepOnUser(false),
  };
}
