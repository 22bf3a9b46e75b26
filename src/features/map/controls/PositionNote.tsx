import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PositionReport } from '@core/location/positionReport';
import { askForLocation, leadToLocationSettings } from '@state/location/position';
import { AskDialog } from '@ui/AskDialog';
import { Figure } from '@ui/Figure';
import type { GlyphName } from '@ui/Glyph';
import { CORNER, GAP, useTrekTheme } from '@ui/theme';
import { FLOATING } from './floating';
import { MapNote } from './MapNote';

const ICONS: Record<Exclude<PositionReport['kind'], 'altitude'>, GlyphName> = {
  off: 'map-marker-off-outline',
  approximate: 'map-marker-question-outline',
  locating: 'satellite-variant',
  searching: 'satellite-variant',
  outside: 'map-marker-distance',
};

export function PositionNote({ kind, title, detail }: PositionReport): ReactElement {
  const { colors, isLargeText } = useTrekTheme();
  const [isExplaining, setExplaining] = useState(false);
  if (kind === 'altitude') {
    if (isLargeText) return <MapNote icon="altimeter" title={`Alt. ${title}`} />;
    return (
      <View style={[styles.altitude, FLOATING, { backgroundColor: colors.surface }]}>
        <Figure label="GPS altitude" value={title} isSmall />
      </View>
    );
  }

  const needsSettings = kind === 'off' || kind === 'approximate';
  const openSettings = async (): Promise<void> => setExplaining(!(await leadToLocationSettings()));
  return (
    <>
      <MapNote
        icon={ICONS[kind]}
        title={title}
        detail={detail}
        isCaution={needsSettings || kind === 'searching'}
        action={needsSettings ? { text: 'Open settings', onPress: openSettings } : undefined}
      />
      {isExplaining && (
        <AskDialog
          title="Turn on location"
          message="The settings cannot be opened from here. Allow location in your browser's site settings, or in your phone's settings. Your position never leaves this device."
          confirmLabel="Try again"
          cancelLabel="Close"
          onCancel={() => setExplaining(false)}
          onConfirm={() => {
            setExplaining(false);
            void askForLocation();
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  altitude: { borderRadius: CORNER, paddingHorizontal: GAP, paddingTop: 5, paddingBottom: 2 },
});
