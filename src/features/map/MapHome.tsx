import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type LayoutRectangle } from 'react-native';
import { useInstalledPack } from '@state/pack/installed';
import { usePreferences } from '@state/settings';
import { NoRegion } from './NoRegion';
import { RegionMap } from './RegionMap';

export function MapHome(): ReactElement {
  const status = useInstalledPack((installed) => installed.status);
  const pack = useInstalledPack((installed) => installed.pack);
  const hasSeenFirstRun = usePreferences((preferences) => preferences.hasSeenFirstRun);
  const [size, setSize] = useState<LayoutRectangle>();

  // A browser gives a hidden tab no size.
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
    void (layout.height > 0 && setSize(layout));

  if (status === 'none' && !hasSeenFirstRun) return <Redirect href="/download" />;
  return (
    <View style={styles.fill} onLayout={measure}>
      {status === 'none' && <NoRegion />}
      {pack && size && <RegionMap pack={pack} width={size.width} height={size.height} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
