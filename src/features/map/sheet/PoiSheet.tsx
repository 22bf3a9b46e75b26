import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { countText, distanceText } from '@core/format/figures';
import type { Fix } from '@core/location/fix';
import type { Poi } from '@core/pack/poi';
import type { TrekRoute } from '@core/pack/route';
import { useRoutesPassing } from '@state/follow/approach';
import { useInstalledPack } from '@state/pack/installed';
import { Glyph } from '@ui/Glyph';
import { GAP, useTrekTheme } from '@ui/theme';
import { KeySymbol } from '../controls/MapKey';
import { LinkRow } from './LinkRow';
import { PoiFigures } from './PoiFigures';
import { PoiHeader } from './PoiHeader';
import { warningOf } from './poiWords';
import { Remark } from './Remark';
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
  const { colors } = useTrekTheme();
  const [isOpen, setOpen] = useState(false);
  const passing = useRoutesPassing(routes, poi);
  const warning = warningOf(poi);
  return (
    <RisingCard
      label="Place"
      header={<PoiHeader poi={poi} onClose={onClose} />}
      isOpen={isOpen}
      onOpenChange={setOpen}
      onDismiss={onClose}
      more={
        <View style={styles.flush}>
          {passing?.map((route) => (
            <LinkRow
              key={route.id}
              symbol={<KeySymbol name="route" />}
              title={route.name}
              detail={`${countText(route.days, 'day')} · ${distanceText(route.distanceKm * 1000)}`}
              onPress={() => router.push(`/route/${route.id}`)}
            />
          ))}
          <LinkRow
            symbol={<KeySymbol name="gpx" />}
            title="Your GPX tracks"
            onPress={() => router.push('/tracks')}
          />
        </View>
      }
    >
      {warning && <Remark isCaution icon="alert-outline" text={warning.caution} />}
      <PoiFigures poi={poi} routes={routes} fix={fix} />
      <View style={styles.flush}>
        <LinkRow
          symbol={<Glyph name="sign-direction" color={colors.primary} size={24} />}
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

const styles = StyleSheet.create({ flush: { marginBottom: -GAP } });
