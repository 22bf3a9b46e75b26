import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { distanceText, heightText } from '@core/format/figures';
import { mapPalette } from '@core/map/palette';
import type { RouteDay, TrekRoute } from '@core/pack/route';
import { alongOf, xOf, yOf } from '@core/profile/plot';
import { heightAlong, profileOf } from '@core/profile/profile';
import { placeBeyond, placesOf, readingAt, snapToPlace } from '@core/profile/reading';
import { track } from '@state/analytics/analytics';
import { usePlaceOnRoute } from '@state/follow/follow';
import { usePosition } from '@state/location/position';
import { Panel } from '@ui/Panel';
import { useTrekTheme } from '@ui/theme';
import { Legend } from './Legend';
import { BAND_OPACITY, ProfileDrawing } from './ProfileDrawing';
import { Readout } from './Readout';
import { useChartFrame } from './useChartFrame';

const DOT = 14;
const SNAP_PIXELS = 1.5;

interface ProfilePanelProps {
  route: TrekRoute;
  days: readonly RouteDay[];
}

export function ProfilePanel({ route, days }: ProfilePanelProps): ReactElement {
  const { colors, dark } = useTrekTheme();
  const profile = profileOf(route.geometry);
  const { frame, onLayout } = useChartFrame(useMemo(() => [profile], [profile]));
  const { plot, unit } = frame;
  const places = useMemo(
    () => placesOf(profile, route.landmarks, route.highPointName),
    [profile, route],
  );
  const here = usePlaceOnRoute(route, usePosition().fix);
  const [chosenM, setChosenM] = useState<number | null>(null);
  const alongM = chosenM ?? here?.alongM ?? profile.running[profile.highIndex]!;

  const scrub = useMemo(() => {
    const reachM = alongOf(plot, plot.left + SNAP_PIXELS);
    const moveTo = ({ x }: { x: number }): void =>
      setChosenM(snapToPlace(places, alongOf(plot, x), reachM));
    // A drag that sets off up or down is left to the page.
    const drag = Gesture.Pan()
      .withTestId('profile-drag')
      .runOnJS(true)
      .activeOffsetX([-6, 6])
      .failOffsetY([-10, 10])
      .onStart((touch) => {
        track('route_profile');
        moveTo(touch);
      })
      .onUpdate(moveTo);
    return Gesture.Race(drag, Gesture.Tap().runOnJS(true).maxDistance(6).onStart(moveTo));
  }, [places, plot]);

  const stepper = (way: 'on' | 'back'): (() => void) | undefined => {
    const place = placeBeyond(places, alongM, way);
    return place && (() => setChosenM(place.alongM));
  };
  const dotAt = (
    metres: number,
  ): { transform: [{ translateX: number }, { translateY: number }] } => ({
    transform: [
      { translateX: xOf(plot, metres) - DOT / 2 },
      { translateY: yOf(plot, heightAlong(profile, metres)) - DOT / 2 },
    ],
  });
  const dot = [styles.dot, { borderColor: colors.surface }];
  const blue = { backgroundColor: mapPalette(dark).position };
  const reading = readingAt(profile, places, days, alongM);
  // It hangs between the ridge and the day numbers, so that it crosses no text.
  const rule = {
    top: yOf(plot, reading.heightM),
    height: plot.bottom - frame.fontSize - 3 - yOf(plot, reading.heightM),
    backgroundColor: colors.route,
    transform: [{ translateX: xOf(plot, alongM) - 1 }],
  };
  const span = `${heightText(profile.lowM, unit)} to ${heightText(profile.highM, unit)}`;
  return (
    <Panel title="Elevation profile">
      <Readout reading={reading} onBack={stepper('back')} onOn={stepper('on')} />
      <GestureDetector gesture={scrub} touchAction="pan-y">
        <View
          role="img"
          accessible
          aria-label={`Elevation profile, ${span} over ${distanceText(profile.lengthM)}`}
          collapsable={false}
          onLayout={onLayout}
        >
          <ProfileDrawing route={route} days={days} frame={frame} />
          <View style={[styles.rule, rule]} />
          <View style={[dot, styles.pinned, { backgroundColor: colors.route }, dotAt(alongM)]} />
          {here && <View style={[dot, styles.pinned, blue, dotAt(here.alongM)]} />}
        </View>
      </GestureDetector>
      <Legend
        entries={[
          { text: 'End of a day', swatch: [styles.night, { borderColor: colors.primary }] },
          days.some((day) => day.isAcclimatisation) && {
            text: 'Acclimatisation day',
            swatch: [styles.band, { backgroundColor: colors.secondary }],
          },
          here && { text: `You, at ${distanceText(here.alongM)}`, swatch: [dot, blue] },
        ]}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  rule: { position: 'absolute', left: 0, width: 2 },
  pinned: { position: 'absolute', left: 0, top: 0 },
  dot: { width: DOT, height: DOT, borderRadius: DOT / 2, borderWidth: 2 },
  night: { width: 8, height: 8, borderRadius: 4, borderWidth: 1.5 },
  band: { width: 10, height: 14, opacity: BAND_OPACITY },
});
