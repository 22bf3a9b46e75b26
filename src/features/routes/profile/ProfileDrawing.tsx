import { memo, type ReactElement } from 'react';
import Svg, { Circle, G, Line, Rect, Text } from 'react-native-svg';
import type { RouteDay, TrekRoute } from '@core/pack/route';
import { dayMarks, nameMarks } from '@core/profile/marks';
import { profileOf } from '@core/profile/profile';
import { FONT_FAMILIES, useTrekTheme } from '@ui/theme';
import { Axes } from './Axes';
import { Ridge } from './Ridge';
import type { SizedFrame } from './useChartFrame';

export const BAND_OPACITY = 0.25;

interface ProfileDrawingProps {
  route: TrekRoute;
  days: readonly RouteDay[];
  frame: SizedFrame;
}

/** All of the chart that stands still. Scrubbing never draws it again. */
export const ProfileDrawing = memo(function ProfileDrawing(
  props: ProfileDrawingProps,
): ReactElement {
  const { route, frame } = props;
  const { plot, fontSize } = frame;
  const { colors } = useTrekTheme();
  const profile = profileOf(route.geometry);
  const numberSize = fontSize - 1;
  const days = dayMarks(profile, props.days, plot, numberSize);
  const ink = { fontFamily: FONT_FAMILIES.semibold, fill: colors.onSurface };
  return (
    <Svg width={frame.width} height={frame.height}>
      <Axes frame={frame} />
      <G opacity={BAND_OPACITY}>
        {days.map(
          ({ dayNo, band }) =>
            band && (
              <Rect
                key={dayNo}
                testID="acclimatisation-band"
                {...band}
                y={plot.top}
                height={plot.bottom - plot.top}
                fill={colors.secondary}
              />
            ),
        )}
      </G>
      <Ridge profile={profile} plot={plot} color={colors.primary} />
      {days.map(({ dayNo, x, y, numberX }) => (
        <G key={dayNo} testID="day-marker">
          <Line
            x1={x}
            x2={x}
            y1={y}
            y2={plot.bottom - numberSize - 4}
            stroke={colors.primary}
            strokeOpacity={0.3}
          />
          <Circle
            cx={x}
            cy={y}
            r={2.8}
            fill={colors.surface}
            stroke={colors.primary}
            strokeWidth={1.5}
          />
          {numberX !== null && (
            <Text
              {...ink}
              fontSize={numberSize}
              x={numberX}
              y={plot.bottom - 4}
              textAnchor="middle"
            >
              {String(dayNo)}
            </Text>
          )}
        </G>
      ))}
      <Text {...ink} fontSize={numberSize} x={plot.left - 6} y={plot.bottom - 4} textAnchor="end">
        Day
      </Text>
      {nameMarks(profile, route, plot, fontSize).map(({ name, x, y, left, width, baseline }) => (
        <G key={name}>
          <Line x1={x} x2={x} y1={y - 2} y2={baseline + 3} stroke={colors.onSurfaceVariant} />
          <Text {...ink} fontSize={fontSize} x={left + width / 2} y={baseline} textAnchor="middle">
            {name}
          </Text>
        </G>
      ))}
    </Svg>
  );
});
