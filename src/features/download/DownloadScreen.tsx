import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isUnderWay, percentKept } from '@core/download/status';
import { setAnalyticsOn } from '@state/analytics/analytics';
import { usePackStatus } from '@state/pack/download';
import { useInstalledPack } from '@state/pack/installed';
import { usePreferences } from '@state/settings';
import { ActionButton } from '@ui/ActionButton';
import { ConsentSwitch } from '@ui/ConsentSwitch';
import { GlyphButton } from '@ui/GlyphButton';
import { SafetyAction } from '@ui/HeaderAction';
import { goBack } from '@ui/Page';
import { GAP, GUTTER, useTrekTheme } from '@ui/theme';
import { DownloadActions } from './DownloadActions';
import { DownloadPanel } from './DownloadPanel';
import { PassPicture } from './PassPicture';
import { useLeaveWhenInstalled } from './useLeaveForMap';

const WORDS = {
  first: {
    title: 'Take Annapurna offline',
    text: 'Save the whole region once: trails, teahouses, water and passes, up to Thorong La. After that it needs no signal.',
  },
  update: {
    title: 'Update your map',
    text: 'The map that you have keeps working until the new one is checked and installed.',
  },
  ready: {
    title: 'The map is on this phone',
    text: 'Trails, teahouses, water and passes all work with no signal.',
  },
};

function Consent(): ReactElement {
  const isOn = usePreferences(({ analyticsOn }) => analyticsOn);
  return (
    <View>
      <ConsentSwitch isOn={isOn} onChange={setAnalyticsOn} />
      <ActionButton onPress={() => router.push('/shared')} style={styles.link}>
        What is shared
      </ActionButton>
    </View>
  );
}

function Download(): ReactElement {
  const { colors, isLargeText } = useTrekTheme();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const status = usePackStatus();
  const hasPack = useInstalledPack(({ pack }) => pack !== null);
  const isFirstRun = usePreferences(({ hasSeenFirstRun }) => !hasSeenFirstRun);
  useLeaveWhenInstalled();

  const { title, text } = WORDS[status.state === 'ready' ? 'ready' : hasPack ? 'update' : 'first'];
  // Once a download is under way, its figures and problems come before the introduction.
  const hasBegun = isUnderWay(status);
  const raised = { backgroundColor: colors.surface };
  const isBusy = hasBegun || status.problem !== null;
  const pictureHeight = Math.min(window.height * (isLargeText ? 0.2 : 0.36), 300) + insets.top;
  const panel = status.state !== 'ready' && <DownloadPanel status={status} />;
  const isPanelFirst = isLargeText && isBusy;
  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <ScrollView>
        <PassPicture height={pictureHeight} walked={hasBegun ? percentKept(status) / 100 : 1} />
        <View style={styles.content}>
          {isPanelFirst && panel}
          <View style={styles.words}>
            <Text
              role="heading"
              variant={isLargeText || window.width < 360 ? 'titleLarge' : 'headlineMedium'}
            >
              {title}
            </Text>
            {(!isBusy || hasPack) && (
              <Text variant="bodyLarge" style={{ color: colors.onSurfaceVariant }}>
                {text}
              </Text>
            )}
          </View>
          {!isPanelFirst && panel}
          {isFirstRun && <Consent />}
        </View>
      </ScrollView>
      <View style={[styles.footer, { borderColor: colors.outlineVariant }]}>
        <DownloadActions status={status} />
      </View>
      {!isFirstRun && (
        <View style={[styles.corner, { top: insets.top + 8, left: GAP }]}>
          <GlyphButton icon="arrow-left" label="Back" onPress={goBack} style={raised} />
        </View>
      )}
      <View style={[styles.corner, { top: insets.top + 8, right: GAP }]}>
        <SafetyAction style={raised} />
      </View>
    </View>
  );
}

/** Waits for start-up to find the pack, so that a reload shows no offer of what is already here. */
export function DownloadScreen(): ReactElement | null {
  const isRestored = usePackStatus(({ isRestored }) => isRestored);
  return isRestored ? <Download /> : null;
}

const styles = StyleSheet.create({
  screen: { flex: 1, width: '100%', maxWidth: 560, alignSelf: 'center' },
  content: { paddingHorizontal: GUTTER, paddingBottom: 4, gap: GAP },
  words: { gap: 4 },
  link: { alignSelf: 'flex-start', marginLeft: -12 },
  footer: { paddingHorizontal: GUTTER, paddingVertical: 10, borderTopWidth: 1 },
  corner: { position: 'absolute' },
});
