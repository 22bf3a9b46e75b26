import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Svg, { Line } from 'react-native-svg';
import { MAP_ICONS } from '@assets/mapAssets';
import type { HeightUnit } from '@core/format/figures';
import type { MapIconName } from '@core/map/icons';
import { mapPalette, type MapPalette } from '@core/map/palette';
import { useHeightUnit } from '@state/settings';
import { useTrekTheme } from '@ui/theme';

const SIZE = 24;

type Stroke = [color: keyof Omit<MapPalette, 'heights'>, width: number, dashes?: string];

const LINES = {
  route: [
    ['routeEdge', 6],
    ['route', 4],
  ],
  routeOnRoad: [
    ['routeEdge', 6],
    ['route', 4],
    ['routeCore', 1.5],
  ],
  gpx: [['track', 4]],
  contour: [['contour', 1.5]],
  doubtfulContour: [['contour', 1, '4 4']],
  footpath: [['path', 2, '6 3']],
  road: [
    ['roadEdge', 6],
    ['road', 4],
  ],
} satisfies Record<string, Stroke[]>;

export type KeySymbolName = MapIconName | keyof typeof LINES;

const isLine = (name: KeySymbolName): name is keyof typeof LINES => name in LINES;

/** A line or a badge as the map draws it. */
export function KeySymbol({ name }: { name: KeySymbolName }): ReactElement {
  const palette = mapPalette(useTrekTheme().dark);
  return (
    <View aria-hidden>
      {isLine(name) ? (
        <Svg width={SIZE} height={SIZE}>
          {LINES[name].map(([color, width, dashes]: Stroke) => (
            <Line
              key={color}
              x2={SIZE}
              y1={SIZE / 2}
              y2={SIZE / 2}
              stroke={palette[color]}
              strokeWidth={width}
              strokeDasharray={dashes}
            />
          ))}
        </Svg>
      ) : (
        <Image source={MAP_ICONS[name]} style={styles.badge} />
      )}
    </View>
  );
}

const ENTRIES: [KeySymbolName, string][] = [
  ['footpath', 'Footpath'],
  ['road', 'Jeep road'],
  ['routeOnRoad', 'Trail on a road'],
  ['gpx', 'Your GPX track'],
  ['checkpoint', 'Checkpoint'],
  ['spring', 'Spring'],
  ['station', 'Water station'],
  ['stream', 'Stream, treat first'],
  ['health', 'Health post'],
  ['helipad', 'Helipad'],
  ['doubtfulContour', 'Unreliable contour'],
];

/** In feet the contours' labels are rounded, and rise by uneven steps. */
const CONTOUR_WORDS: Record<HeightUnit, string> = {
  m: '200 m contour',
  ft: 'c. 650 ft contour',
};

export function MapKey(): ReactElement {
  const { textScale } = useTrekTheme();
  const entries: typeof ENTRIES = [...ENTRIES, ['contour', CONTOUR_WORDS[useHeightUnit()]]];
  return (
    <View style={styles.key}>
      {entries.map(([name, label]) => (
        <View key={name} style={[styles.entry, { flexBasis: 135 * textScale }]}>
          <KeySymbol name={name} />
          <Text variant="bodyMedium" style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  key: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 4 },
  entry: { flexDirection: 'row', alignItems: 'center', flexGrow: 1, flexShrink: 1, gap: 8 },
  label: { flex: 1 },
  badge: { width: SIZE, height: SIZE },
});
