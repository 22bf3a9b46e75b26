import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { percentKept, secondsLeft, type PackStatus } from '@core/download/status';
import { waitText } from '@core/download/wording';
import { sizeText } from '@core/format/figures';
import { Figure, FigureRow } from '@ui/Figure';
import { useTrekTheme } from '@ui/theme';

const UNKNOWN = '–';

function useSecondsUntil(atMs: number | null): number | null {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 500);
    return () => clearInterval(timer);
  }, []);
  return atMs && Math.round((atMs - nowMs) / 1000);
}

function activityText(status: PackStatus, retrySeconds: number | null): string {
  if (status.isInstalling) return 'Checking and installing';
  if (status.state === 'downloading') return 'Downloading';
  if (status.state === 'paused') return 'Paused';
  if (status.problem?.kind === 'offline') return 'Carries on when you are back online';
  if (retrySeconds === null) return 'Stopped';
  if (retrySeconds <= 0) return 'Trying again';
  return `Trying again in ${retrySeconds < 60 ? `${retrySeconds}\u00a0s` : waitText(retrySeconds)}`;
}

export function TransferProgress({ status }: { status: PackStatus }): ReactElement {
  const { colors } = useTrekTheme();
  const { state, offer, keptBytes, bytesPerSecond, isInstalling } = status;
  const percent = percentKept(status);
  const seconds = isInstalling ? null : secondsLeft(status);
  const activity = activityText(status, useSecondsUntil(status.retryAtMs));
  const fill = state === 'downloading' ? colors.primary : colors.outline;
  return (
    <>
      <View style={styles.heading}>
        <Text variant="titleMedium" style={styles.activity}>
          {activity}
        </Text>
        <Text variant="headlineSmall" style={styles.percent}>
          {percent}%
        </Text>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label="Map download"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}
      >
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: fill }]} />
      </View>
      <FigureRow>
        <Figure
          isSmall
          label="Saved"
          value={offer ? `${sizeText(keptBytes ?? 0)} of ${sizeText(offer.sizeBytes)}` : UNKNOWN}
        />
        <Figure
          isSmall
          label="Speed"
          value={seconds !== null && bytesPerSecond ? `${sizeText(bytesPerSecond)}/s` : UNKNOWN}
        />
        <Figure isSmall label="Time left" value={seconds === null ? UNKNOWN : waitText(seconds)} />
      </FigureRow>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  activity: { flexGrow: 1, flexBasis: '60%', minWidth: 'auto' },
  percent: { fontVariant: ['tabular-nums'] },
  bar: { height: 10, borderRadius: 5, overflow: 'hidden' },
});
