import { useId, type ReactElement } from 'react';
import { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { ridgePaths, type Plot } from '@core/profile/plot';
import type { Profile } from '@core/profile/profile';

interface RidgeProps {
  profile: Profile;
  plot: Plot;
  color: string;
  strokeWidth?: number;
}

/** A profile's line and the filled ground under it. */
export function Ridge({ profile, plot, color, strokeWidth = 2 }: RidgeProps): ReactElement {
  // In a browser, ids are shared by every chart on the page, hidden screens included.
  const fillId = `ground${useId().replace(/\W/g, '')}`;
  const { ridge, ground } = ridgePaths(profile, plot);
  return (
    <G>
      <Defs>
        <LinearGradient id={fillId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.45} />
          <Stop offset="1" stopColor={color} stopOpacity={0.1} />
        </LinearGradient>
      </Defs>
      <Path d={ground} fill={`url(#${fillId})`} />
      <Path d={ridge} fill="none" stroke={color} strokeWidth={strokeWidth} strokeLinejoin="round" />
    </G>
  );
}
