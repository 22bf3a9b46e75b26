import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isAtWork, type PackStatus } from '@core/download/status';
import { sizeText } from '@core/format/figures';
import { useConnection } from '@state/connection';
import { pauseDownload, startDownload } from '@state/pack/download';
import { ActionButton } from '@ui/ActionButton';
import { AskDialog } from '@ui/AskDialog';
import { leaveForMap } from './useLeaveForMap';

const START = {
  none: { label: 'Download', icon: 'download' },
  updateAvailable: { label: 'Download', icon: 'download' },
  paused: { label: 'Resume', icon: 'play' },
  failed: { label: 'Retry', icon: 'refresh' },
} as const;

export function DownloadActions({ status }: { status: PackStatus }): ReactElement {
  const { state, offer, keptBytes, isInstalling, mayUseMobileData } = status;
  const isOnMobileData = useConnection(({ kind }) => kind === 'cellular');
  const [isAsking, setAsking] = useState(false);
  if (state === 'ready') {
    return (
      <ActionButton mode="contained" icon="map" onPress={leaveForMap}>
        Open the map
      </ActionButton>
    );
  }
  const start = (): void =>
    isOnMobileData && !mayUseMobileData ? setAsking(true) : startDownload();
  const amount = offer ? sizeText(offer.sizeBytes - (keptBytes ?? 0)) : 'several megabytes';
  return (
    <View style={styles.row}>
      {state !== 'downloading' && (
        <ActionButton mode="contained" icon={START[state].icon} onPress={start} style={styles.main}>
          {START[state].label}
        </ActionButton>
      )}
      {isAtWork(status) && (
        <ActionButton
          mode="outlined"
          icon="pause"
          disabled={isInstalling}
          onPress={pauseDownload}
          style={styles.main}
        >
          Pause
        </ActionButton>
      )}
      <ActionButton onPress={leaveForMap} style={styles.aside}>
        {isAtWork(status) ? 'Use the app' : 'Not now'}
      </ActionButton>
      {isAsking && (
        <AskDialog
          title="Use mobile data?"
          message={`This will use ${amount} of mobile data, which can be expensive on a roaming SIM.`}
          confirmLabel="Use mobile data"
          onConfirm={() => {
            setAsking(false);
            startDownload({ overMobileData: true });
          }}
          onCancel={() => setAsking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  main: { flexGrow: 4 },
  aside: { flexGrow: 1 },
});
