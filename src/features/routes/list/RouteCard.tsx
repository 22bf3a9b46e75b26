import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { TrekRoute } from '@core/pack/route';
import { headlineFacts } from '@core/planning/routeFacts';
import { track } from '@state/analytics/analytics';
import { useFollowing } from '@state/follow/follow';
import { useHeightUnit } from '@state/settings';
import { Glyph } from '@ui/Glyph';
import { Panel } from '@ui/Panel';
import { useTrekTheme } from '@ui/theme';
import { FactGrid } from '../FactGrid';
import { MiniProfile } from '../profile/MiniProfile';
import { RouteTags } from '../RouteTags';

interface RouteCardProps {
  route: TrekRoute;
  /** The same on every card, so that a low trek looks low. */
  ceilingM: number;
}

export const RouteCard = memo(function RouteCard({
  route,
  ceilingM,
}: RouteCardProps): ReactElement {
  const { colors } = useTrekTheme();
  const unit = useHeightUnit();
  const isFollowed = useFollowing((following) => following.routeId === route.id);
  const open = (): void => {
    track('route_open');
    router.navigate({ pathname: '/route/[id]', params: { id: route.id } });
  };
  const ends = [route.landmarks[0]?.name, route.landmarks.at(-1)?.name];
  const way = ends[0] === ends[1] ? `From ${ends[0]} and back` : ends.join(' to ');
  return (
    <Panel onPress={open}>
      <View style={styles.heading}>
        <View style={styles.names}>
          <Text variant="titleLarge">{route.name}</Text>
          <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
            {[isFollowed && 'Following', ends[0] && way].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <Glyph name="chevron-right" color={colors.onSurfaceVariant} size={26} />
      </View>
      <RouteTags route={route} />
      <FactGrid facts={headlineFacts(route, unit)} kind="headline" />
      <MiniProfile line={route.geometry} height={68} floorM={0} ceilingM={ceilingM} />
    </Panel>
  );
});

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', marginRight: -6, marginBottom: -2 },
  names: { flex: 1 },
});
