import { memo, type ReactElement } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useTrekTheme } from '@ui/theme';
import { FLAGS, SHAPES, STARS, trailUpTo, WHOLE_TRAIL } from './passDrawing';

const DAWN = {
  skyTop: '#9FC3D2',
  skyLow: '#F8E6C4',
  orb: '#FFF8E3',
  far: '#B9CBD0',
  snow: '#FFFDF6',
  snowShade: '#B4C9D6',
  rock: '#7792A0',
  rockShade: '#5F7C8C',
  upland: '#A9B184',
  contour: '#8B9668',
  hill: '#73864A',
  forest: '#3D5020',
  wall: '#FCFAF3',
  roof: '#22485C',
  window: '#7E3404',
};

const NIGHT: typeof DAWN = {
  skyTop: '#0B1820',
  skyLow: '#2F4A58',
  orb: '#ECE9DC',
  far: '#2C4452',
  snow: '#C9D8E0',
  snowShade: '#7791A1',
  rock: '#3A5361',
  rockShade: '#2A404C',
  upland: '#46543A',
  contour: '#5C6B49',
  hill: '#314022',
  forest: '#1D2913',
  wall: '#9DA08F',
  roof: '#16262E',
  window: '#FFBE8C',
};

const ROUND = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

interface PassPictureProps {
  height: number;
  /** How much of the trail is inked in, from 0 to 1. */
  walked: number;
}

/** A trail from a teahouse up to a pass. It is also the download's progress, told a second way. */
export const PassPicture = memo(function PassPicture(props: PassPictureProps): ReactElement {
  const { dark, colors } = useTrekTheme();
  const ink = dark ? NIGHT : DAWN;
  const { path, tip } = trailUpTo(props.walked);
  return (
    <Svg
      width="100%"
      height={props.height}
      viewBox="0 0 390 260"
      preserveAspectRatio="xMidYMax slice"
      aria-hidden
    >
      <Defs>
        <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={ink.skyTop} />
          <Stop offset="0.62" stopColor={ink.skyLow} />
        </LinearGradient>
      </Defs>
      <Rect width={390} height={260} fill="url(#sky)" />
      {dark && <Path d={STARS} stroke={ink.orb} strokeWidth={1.4} {...ROUND} />}
      <Circle cx={203} cy={88} r={dark ? 11 : 24} fill={ink.orb} />
      {SHAPES.map(({ colour, d }) =>
        colour === 'contour' ? (
          <Path key={d} d={d} stroke={ink.contour} strokeWidth={0.8} {...ROUND} />
        ) : (
          <Path key={d} d={d} fill={colour === 'page' ? colors.background : ink[colour]} />
        ),
      )}
      <Path d={FLAGS.cord} stroke={ink.roof} strokeWidth={0.9} {...ROUND} />
      {FLAGS.cloths.map(({ d, fill }) => (
        <Path key={d} d={d} fill={fill} />
      ))}
      <G {...ROUND}>
        <Path d={WHOLE_TRAIL} stroke={DAWN.snow} strokeWidth={2} strokeDasharray="1 5" />
        <Path d={path} stroke="#2B1705" strokeWidth={5} />
        <Path d={path} stroke={colors.route} strokeWidth={3} />
      </G>
      <Circle
        cx={tip[0]}
        cy={tip[1]}
        r={4.5}
        fill={colors.route}
        stroke={DAWN.snow}
        strokeWidth={2}
      />
    </Svg>
  );
});
