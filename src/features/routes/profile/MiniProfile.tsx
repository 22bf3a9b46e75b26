import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { LinePoint } from '@core/geo/coordinates';
import { profileOf } from '@core/profile/profile';
import { GUTTER, useTrekTheme } from '@ui/theme';
import { Ridge } from './Ridge';

/** Drawn this wide and stretched to the card, which saves waiting for the card's layout. */
const WIDTH = 240;

interface MiniProfileProps {
  line: readonly LinePoint[];
  height: number;
  /** The heights at the bottom and the top. */
  floorM: number;
  ceilingM: number;
}

/** A profile along the foot of a card, from edge to edge. */
export const MiniProfile = memo(function MiniProfile(props: MiniProfileProps): ReactElement {
  const { line, height, floorM, ceilingM } = props;
  const { colors } = useTrekTheme();
  const profile = profileOf(line);
  const box = { left: 0, right: WIDTH, top: 2, bottom: height };
  const plot = { ...box, lengthM: Math.max(1, profile.lengthM), floorM, ceilingM };
  return (
    <View aria-hidden style={styles.bleed}>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${WIDTH} ${height}`}
        preserveAspectRatio="none"
      >
        <Ridge profile={profile} plot={plot} color={colors.primary} strokeWidth={1.5} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ bleed: { margin: -GUTTER, marginTop: -6 } });
