import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { Stage } from '@core/trail/course';
import { pointAlong, type TrailLine } from '@core/trail/stretch';
import { useTrekTheme } from '@ui/theme';

const HEIGHT = 42;
const DOT = 5;
const INSET = DOT + 1;
const STEPS = 80;
/** The least height that the drawing spans, so that a level day looks level. */
const LEAST_SPAN_M = 400;

interface StageSilhouetteProps {
  line: TrailLine;
  stage: Stage;
  /** The trekker's place, if known. */
  alongM: number | null;
}

/** The day's ups and downs as a progress bar: what is left is orange. The figures say the same. */
export function StageSilhouette({ line, stage, alongM }: StageSilhouetteProps): ReactElement {
  const { colors } = useTrekTheme();
  const [width, setWidth] = useState(0);
  const { startM, endM } = stage;
  const outline = useMemo(() => {
    const heights = Array.from(
      { length: STEPS + 1 },
      (_, step) => pointAlong(line, startM + ((endM - startM) * step) / STEPS)[2],
    );
    const lowest = Math.min(...heights);
    const span = Math.max(LEAST_SPAN_M, Math.max(...heights) - lowest);
    return heights.map((heightM, step) => ({
      x: INSET + ((width - 2 * INSET) * step) / STEPS,
      y: HEIGHT - INSET - ((HEIGHT - 2 * INSET) * (heightM - lowest)) / span,
    }));
  }, [line, startM, endM, width]);
  const share = Math.min(1, Math.max(0, ((alongM ?? startM) - startM) / (endM - startM)));
  const step = Math.round(share * STEPS);
  const part = (points: typeof outline, color: string): ReactElement => {
    const ridge = `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
    return (
      <>
        <Path d={`${ridge}V${HEIGHT}H${points[0]!.x}Z`} fill={color} opacity={0.18} />
        <Path d={ridge} fill="none" stroke={color} strokeWidth={2} strokeLinejoin="round" />
      </>
    );
  };
  const { x, y } = outline[step]!;
  return (
    <View
      aria-hidden
      style={styles.room}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          {part(outline.slice(0, step + 1), colors.outline)}
          {part(outline.slice(step), colors.route)}
          {alongM !== null && (
            <Circle
              cx={x}
              cy={y}
              r={DOT}
              fill={colors.secondary}
              stroke={colors.surface}
              strokeWidth={2}
            />
          )}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Far greedier than a figure beside it, which also grows.
  room: { flex: 1000, height: HEIGHT, marginHorizontal: -INSET },
});
