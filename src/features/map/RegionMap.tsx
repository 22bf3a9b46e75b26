import { useIsFocused } from 'expo-router';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { chosenPlace } from '@core/mapView/tap';
import { track } from '@state/analytics/analytics';
import { askForLocation, usePosition } from '@state/location/position';
import { useMapLayers } from '@state/mapView';
import type { InstalledPack } from '@state/pack/installed';
import { BottomCard } from './BottomCard';
import { MapCanvas } from './canvas/MapCanvas';
import { MapButtons } from './controls/MapButtons';
import { MapFooter } from './controls/MapFooter';
import { MapNotes } from './controls/MapNotes';
import { EDGE } from './controls/floating';
import { useCameraDriver } from './useCameraDriver';
import { useCanvasSetup } from './useCanvasSetup';
import { useMapAttention } from './useMapAttention';
import { useMapShapes } from './useMapShapes';
import { useSubjectView } from './useSubjectView';

interface RegionMapProps {
  pack: InstalledPack;
  width: number;
  height: number;
}

export function RegionMap({ pack, width, height }: RegionMapProps): ReactElement {
  const { region } = pack;
  const topEdge = useSafeAreaInsets().top + EDGE;
  const [notesHeight, setNotesHeight] = useState(0);
  const [cardHeight, setCardHeight] = useState(0);
  const [topHeight, setTopHeight] = useState(height);
  const measureTop = ({ nativeEvent }: LayoutChangeEvent): void =>
    setTopHeight(nativeEvent.layout.height);
  const window = useMemo(
    () => ({ width, height, top: topEdge + notesHeight, bottom: cardHeight }),
    [width, height, topEdge, notesHeight, cardHeight],
  );

  const position = usePosition({ askPermission: true });
  const subject = useSubjectView(region.bounds);
  const attention = useMapAttention(position.fix, subject?.extent);
  const shapes = useMapShapes(position, subject, attention.poi);
  const shown = useMapLayers();
  const { key, setup, phase, hasSettled, onPhase, retry } = useCanvasSetup(pack, window);
  const canMove = useIsFocused() && (phase === 'loaded' || phase === 'drawn');
  const aim = canMove ? attention.aim : null;
  const { canvas, turnNorth, ...moves } = useCameraDriver(aim, window, region.bounds, setup.camera);

  const isOff = position.status === 'off';
  const isOnUser = attention.isOnUser && !isOff;

  function locate(): void {
    track('map_locate');
    attention.keepOnUser(!isOnUser);
    if (isOff) void askForLocation();
  }

  const lastTapped = useRef<string[]>([]);
  function onTap(tapped: string[]): void {
    const poiId = chosenPlace(tapped, lastTapped.current, attention.poi?.id);
    lastTapped.current = tapped;
    if (poiId) track('place_open');
    attention.open(poiId ? { kind: 'tapped', poiId } : null);
  }

  return (
    <>
      <MapCanvas
        key={key}
        ref={canvas}
        setup={setup}
        shown={shown}
        shapes={shapes}
        onPhase={onPhase}
        onGesture={attention.letGo}
        onTap={onTap}
        {...moves}
      />
      <View style={[styles.top, { marginTop: topEdge }]} onLayout={measureTop}>
        <MapNotes
          region={region}
          position={position}
          subject={subject}
          onRetry={phase === 'failed' ? retry : undefined}
          onHeight={setNotesHeight}
        />
        <MapButtons
          room={topHeight}
          locateIcon={isOff ? 'crosshairs-off' : position.fix ? 'crosshairs-gps' : 'crosshairs'}
          isOnUser={isOnUser}
          isChoosingLayers={attention.isChoosingLayers}
          onLocate={locate}
          onLayers={() => attention.open(attention.isChoosingLayers ? null : { kind: 'layers' })}
          onNorth={turnNorth}
        />
      </View>
      <MapFooter region={region} />
      <BottomCard
        region={region}
        fix={position.fix}
        attention={attention}
        isMapSettled={hasSettled}
        onHeight={setCardHeight}
      />
    </>
  );
}

const styles = StyleSheet.create({
  top: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: 8,
    paddingHorizontal: EDGE,
    pointerEvents: 'box-none',
  },
});
