import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { countText, distanceText } from '@core/format/figures';
import type { Fix } from '@core/location/fix';
import type { Poi } from '@core/pack/poi';
import type { TrekRoute } from '@core/pack/route';
import { useRoutesPassing } from '@state/follow/approach';
import { useInstalledPack } from '@state/pack/installed';
import { Glyph } from '@ui/Glyph';
import { GlyphButton } from '@ui/GlyphButton';
import { Notice } from '@ui/Notice';
import { GAP, GUTTER, useTrekTheme } from '@ui/theme';
import { LinkRow } from './LinkRow';
import { PoiFigures } from './PoiFigures';
import { kindText, POI_LOOKS, WATER_WORDS } from './poiWords';
import { RisingCard } from './RisingCard';

interface PoiSheetProps {
  poiId: string;
  fix: Fix | null;
  onClose: () => void;
}

/** What the map knows of a place, and the way to it. */
export function PoiSheet({ poiId, fix, onClose }: PoiSheetProps): ReactElement | null {
  const content = useInstalledPack((installed) => installed.content);
  const poi = useMemo(() => content?.pois.find(({ id }) => id === poiId), [content, poiId]);
  if (!content || !poi) return null;
  return <PoiCard key={poi.id} poi={poi} routes={content.routes} fix={fix} onClose={onClose} />;
}

type PoiCardProps = Omit<PoiSheetProps, 'poiId'> & { poi: Poi; routes: TrekRoute[] };

function PoiCard({ poi, routes, fix, onClose }: PoiCardProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const passing = useRoutesPassing(routes, poi);
  const water = poi.waterKind && WATER_WORDS[poi.waterKind];
  return (
    <RisingCard
      label="Place"
      header={<PoiHeader poi={poi} onClose={onClose} />}
      isOpen={isOpen}
      onOpenChange={setOpen}
      onDismiss={onClose}
      more={
        <View style={styles.list}>
          {passing?.map((route) => (
            <LinkRow
              key={route.id}
              icon="map-marker-path"
              title={route.name}
              detail={`${countText(route.days, 'day')} · ${distanceText(route.distanceKm * 1000)}`}
              onPress={() => router.push(`/route/${route.id}`)}
            />
          ))}
          <LinkRow
            icon="vector-polyline"
            title="Your GPX tracks"
            onPress={() => router.push('/tracks')}
          />
        </View>
      }
    >
      {water && (
        <Notice tone={poi.waterKind === 'station' ? 'info' : 'caution'} title={water.title}>
          {water.detail}
        </Notice>
      )}
      <PoiFigures poi={poi} routes={routes} fix={fix} />
      <View style={styles.toggle}>
        <LinkRow
          icon="sign-direction"
          title={passingText(passing)}
          trailingIcon={isOpen ? 'chevron-down' : 'chevron-up'}
          isExpanded={isOpen}
          onPress={() => setOpen(!isOpen)}
        />
      </View>
    </RisingCard>
  );
}

function passingText(passing: TrekRoute[] | null): string {
  if (!passing) return 'Routes';
  return passing.length === 0 ? 'No route passes here' : `On ${countText(passing.length, 'route')}`;
}

function PoiHeader({ poi, onClose }: { poi: Poi; onClose: () => void }): ReactElement {
  const { colors } = useTrekTheme();
  return (
    <View style={styles.header}>
      <View style={[styles.badge, { backgroundColor: colors.primaryContainer }]}>
        <Glyph name={POI_LOOKS[poi.type].icon} color={colors.onPrimaryContainer} />
      </View>
      <View style={styles.names} aria-live="polite">
        <Text role="heading" variant="titleLarge">
          {poi.name}
        </Text>
        <Text variant="bodyLarge" style={{ color: colors.onSurfaceVariant }}>
          {kindText(poi)}
          {poi.nameDevanagari && ` · ${poi.nameDevanagari}`}
        </Text>
      </View>
      <GlyphButton icon="close" label="Close" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingLeft: GUTTER,
    paddingRight: 4,
    paddingBottom: 8,
  },
  badge: {
    width: 40,
    height: 40,
    borderRadius: 20,
    alignItems: 'center',
    justifyContent: 'center',
  },
  names: { flex: 1 },
  toggle: { marginBottom: -GAP },
  list: { marginBottom: -GAP },
});
