import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { TrekRoute } from '@core/pack/route';
import { profileOf } from '@core/profile/profile';
import { CORNER, GUTTER, useTrekTheme } from '@ui/theme';
import { Ridge } from '../profile/Ridge';

/** Drawn in a box of this size and stretched to the card, which saves waiting for its layout. */
const WIDTH = 240;
const HEIGHT = 68;

interface MiniProfileProps {
  route: TrekRoute;
  /** The same on every card, so that a low trek looks low. */
  ceilingM: number;
}

export const MiniProfile = memo(function MiniProfile(props: MiniProfileProps): ReactElement {
  const { colors } = useTrekTheme();
  const profile = profileOf(props.route.geometry);
  const box = { left: 0, right: WIDTH, top: 2, bottom: HEIGHT };
  const plot = { ...box, lengthM: profile.lengthM, floorM: 0, ceilingM: props.ceilingM };
  return (
    <View aria-hidden style={styles.bleed}>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Ridge profile={profile} plot={plot} color={colors.primary} strokeWidth={1.5} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  bleed: {
    margin: -GUTTER,
    marginTop: -10,
    overflow: 'hidden',
    borderBottomLeftRadius: CORNER - 1,
    borderBottomRightRadius: CORNER - 1,
  },
});
