import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { reportPosition } from '@core/location/positionReport';
import type { PositionState } from '@core/location/positionWatcher';
import type { PackRegion } from '@core/pack/region';
import { useMapSubject } from '@state/mapSubject';
import { useHeightUnit } from '@state/settings';
import { GlyphButton } from '@ui/GlyphButton';
import { useTrekTheme } from '@ui/theme';
import type { LinkedSubject } from '../useSubjectView';
import { SHADOW_ROOM } from './floating';
import { MapNote } from './MapNote';
import { PositionNote } from './PositionNote';

interface MapNotesProps {
  region: PackRegion;
  position: PositionState;
  subject: LinkedSubject | null;
  /** Given when the map could not be drawn. */
  onRetry?: () => void;
  onHeight: (height: number) => void;
}

/** The messages at top left. They scroll when large text leaves too little room. */
export function MapNotes(props: MapNotesProps): ReactElement {
  const { region, position, subject, onRetry, onHeight } = props;
  const { isLargeText } = useTrekTheme();
  const unit = useHeightUnit();
  return (
    <ScrollView
      tabIndex={0}
      style={styles.notes}
      contentContainerStyle={styles.content}
      alwaysBounceVertical={false}
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
    >
      {onRetry && (
        <MapNote
          icon="alert-outline"
          title="The map could not be drawn"
          detail="If this goes on, delete it in Settings and download it again."
          action={{ text: 'Try again', onPress: onRetry }}
          isCaution
        />
      )}
      {region.isSample && (
        <MapNote icon="alert-outline" title="Sample map, not for navigation" isCaution />
      )}
      <PositionNote {...reportPosition(position, region.bounds, unit)} />
      {subject && (
        <MapNote
          icon="map-marker-path"
          title={subject.title}
          detail={subject.isOffMap || !isLargeText ? subject.detail : null}
          isCaution={subject.isOffMap}
          action={{ onPress: () => router.push(subject.href) }}
          trailing={
            <GlyphButton
              icon="close"
              label={`Clear ${subject.title}`}
              onPress={() => useMapSubject.setState({ subject: null })}
            />
          }
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notes: { flexGrow: 0, flexShrink: 1, maxHeight: '100%', margin: -SHADOW_ROOM },
  content: { alignItems: 'flex-start', gap: 8, padding: SHADOW_ROOM },
});
