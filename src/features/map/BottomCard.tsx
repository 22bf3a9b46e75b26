import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { BackHandler, Platform, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { Fix } from '@core/location/fix';
import type { PackRegion } from '@core/pack/region';
import { LayersCard } from './controls/LayersCard';
import { PoiSheet } from './sheet/PoiSheet';
import { StageCard } from './stage/StageCard';
import type { MapAttention } from './useMapAttention';

const REST_MS = 80;

interface BottomCardProps {
  region: PackRegion;
  fix: Fix | null;
  attention: MapAttention;
  /** The stage card indexes its route, which must not hold up the map's first picture. */
  isMapSettled: boolean;
  onHeight: (height: number) => void;
}

/** The one card that rises from the bottom: a place, the layers, or today's stage. */
export function BottomCard(props: BottomCardProps): ReactElement {
  const { region, fix, isMapSettled, onHeight } = props;
  const { poi, isChoosingLayers, open } = props.attention;
  const close = useCallback(() => open(null), [open]);
  const canClose = poi !== undefined || isChoosingLayers;

  useFocusEffect(
    useCallback(() => {
      if (!canClose || Platform.OS !== 'android') return;
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        close();
        return true;
      });
      return () => back.remove();
    }, [canClose, close]),
  );

  // A dragged card changes height every frame; the map answers once it rests.
  const resting = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(resting.current), []);
  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    clearTimeout(resting.current);
    resting.current = setTimeout(() => onHeight(layout.height), REST_MS);
  }

  return (
    <View style={styles.slot} onLayout={measure}>
      {poi && <PoiSheet poiId={poi.id} fix={fix} onClose={close} />}
      {isChoosingLayers && <LayersCard region={region} onClose={close} />}
      {!canClose && isMapSettled && (
        <StageCard fix={fix} onOpenPoi={(poiId) => open({ kind: 'spot', poiId })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ slot: { maxHeight: '72%', pointerEvents: 'box-none' } });
