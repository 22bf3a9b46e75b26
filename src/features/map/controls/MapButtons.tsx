import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Glyph, type GlyphName } from '@ui/Glyph';
import { TOUCH_TARGET, useTrekTheme } from '@ui/theme';
import { useMovingCamera } from '../useCameraDriver';
import { FLOATING, SHADOW_ROOM } from './floating';

interface RoundButtonProps {
  icon: GlyphName;
  label: string;
  onPress: () => void;
  isActive?: boolean;
  turnDegrees?: number;
}

function RoundButton(props: RoundButtonProps): ReactElement {
  const { icon, label, onPress, isActive, turnDegrees = 0 } = props;
  const { colors } = useTrekTheme();
  const backgroundColor = isActive ? colors.primary : colors.surface;
  return (
    <View style={[styles.round, FLOATING, { backgroundColor }]}>
      <TouchableRipple
        role="button"
        aria-label={label}
        borderless
        onPress={() => onPress()}
        style={styles.round}
      >
        <View style={{ transform: [{ rotate: `${turnDegrees}deg` }] }}>
          <Glyph name={icon} size={24} color={isActive ? colors.onPrimary : colors.primary} />
        </View>
      </TouchableRipple>
    </View>
  );
}

function NorthButton({ onPress }: { onPress: () => void }): ReactNode {
  const bearing = useMovingCamera(({ camera }) => Math.round(camera?.bearing ?? 0) % 360);
  if (bearing === 0) return null;
  return (
    <RoundButton icon="navigation" label="Turn north up" turnDegrees={-bearing} onPress={onPress} />
  );
}

const SPACING = 8;
const PITCH = TOUCH_TARGET + SPACING;

interface MapButtonsProps {
  /** The height that the card below leaves. */
  room: number;
  locateIcon: GlyphName;
  isOnUser: boolean;
  isChoosingLayers: boolean;
  onLocate: () => void;
  onLayers: () => void;
  onNorth: () => void;
}

/** The column at top right. Under a tall card it shows the buttons that fit whole, and scrolls. */
export function MapButtons(props: MapButtonsProps): ReactElement {
  const fitting = Math.max(1, Math.floor((props.room + SPACING) / PITCH));
  return (
    <ScrollView
      style={[styles.column, { maxHeight: fitting * PITCH - SPACING + 2 * SHADOW_ROOM }]}
      snapToInterval={PITCH}
      contentContainerStyle={styles.buttons}
      alwaysBounceVertical={false}
      showsVerticalScrollIndicator={false}
    >
      <RoundButton
        icon={props.locateIcon}
        label={props.isOnUser ? 'Stop following my position' : 'Locate me'}
        isActive={props.isOnUser}
        onPress={props.onLocate}
      />
      <RoundButton
        icon="layers-outline"
        label="Layers"
        isActive={props.isChoosingLayers}
        onPress={props.onLayers}
      />
      <RoundButton
        icon="map-marker-path"
        label="GPX tracks"
        onPress={() => router.push('/tracks')}
      />
      <RoundButton icon="cog-outline" label="Settings" onPress={() => router.push('/settings')} />
      <NorthButton onPress={props.onNorth} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 0, flexShrink: 0, margin: -SHADOW_ROOM },
  buttons: { gap: SPACING, padding: SHADOW_ROOM },
  round: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
