import type { ReactElement } from 'react';
import { G, Line, Text } from 'react-native-svg';
import { FONT_FAMILIES, useTrekTheme } from '@ui/theme';
import type { SizedFrame } from './useChartFrame';

export function Axes({ frame }: { frame: SizedFrame }): ReactElement {
  const { colors } = useTrekTheme();
  const { plot, fontSize } = frame;
  const ink = { fontFamily: FONT_FAMILIES.regular, fontSize, fill: colors.onSurfaceVariant };
  const across = { x1: plot.left, x2: plot.right };
  return (
    <G>
      <Text {...ink} x={plot.left - 6} y={fontSize} textAnchor="end">
        {frame.unit}
      </Text>
      {frame.heightTicks.map(({ at, text }) => (
        <G key={text}>
          <Line {...across} y1={at} y2={at} stroke={colors.outlineVariant} />
          <Text {...ink} x={plot.left - 6} y={at + fontSize / 3} textAnchor="end">
            {text}
          </Text>
        </G>
      ))}
      <Line {...across} y1={plot.bottom} y2={plot.bottom} stroke={colors.outline} />
      {frame.distanceTicks.map(({ at, text }) => (
        <G key={text}>
          <Line x1={at} x2={at} y1={plot.bottom} y2={plot.bottom + 4} stroke={colors.outline} />
          <Text {...ink} x={at} y={plot.bottom + 4 + fontSize} textAnchor="middle">
            {text}
          </Text>
        </G>
      ))}
    </G>
  );
}
