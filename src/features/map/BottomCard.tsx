import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import type { Fix } from '@core/location/fix';
import type { PackRegion } from '@core/pack/region';
import { LayersCard } from './controls/LayersCard';
import type { MapAttention } from './useMapAttention';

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

  return (
    <View style={styles.slot} onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}>
      {isChoosingLayers && <LayersCard region={region} onClose={close} />}
    </View>
  );
}

const styles = StyleSheet.create({ slot: { maxHeight: '60%', pointerEvents: 'box-none' } });
