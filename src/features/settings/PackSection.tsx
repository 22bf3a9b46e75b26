import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { Problem } from '@core/download/problem';
import { isUnderWay, percentKept, type PackStatus } from '@core/download/status';
import { problemMessage } from '@core/download/wording';
import { dayText, monthText, phoneDay } from '@core/format/calendar';
import { sizeText } from '@core/format/figures';
import { checkForUpdate, deletePack, discardDownload, usePackStatus } from '@state/pack/download';
import { useInstalledPack, type InstalledPack } from '@state/pack/installed';
import { usePreferences } from '@state/settings';
import { ActionButton } from '@ui/ActionButton';
import { AskDialog } from '@ui/AskDialog';
import { Figure, FigureRow } from '@ui/Figure';
import { Notice } from '@ui/Notice';
import { Panel } from '@ui/Panel';
import { Tag } from '@ui/Tag';
import { useTrekTheme } from '@ui/theme';

const openDownload = (): void => router.push('/download');

const TRANSFER_WORDS: Partial<Record<PackStatus['state'], string>> = {
  downloading: 'Downloading',
  paused: 'Download paused',
  failed: 'Download stopped',
};

const QUESTIONS = {
  pack: {
    title: 'Delete the map pack?',
    message:
      'The map and the routes will be gone until you download them again, which needs a connection. Your journal, spending and tracks stay.',
    confirmLabel: 'Delete',
    act: deletePack,
  },
  download: {
    title: 'Discard the download?',
    message: 'What has been downloaded so far will be deleted. Nothing else changes.',
    confirmLabel: 'Discard',
    act: discardDownload,
  },
};

function PackFacts({ pack }: { pack: InstalledPack }): ReactElement {
  const { colors } = useTrekTheme();
  const { dataDate, isSample } = pack.region;
  const lastCheck = usePreferences(({ lastPackCheck }) => lastPackCheck);
  return (
    <>
      {isSample && <Tag tone="caution">Sample map, not for navigation</Tag>}
      <FigureRow>
        <Figure isSmall label="Version" value={String(pack.version)} />
        <Figure isSmall label="Map data" value={dataDate ? monthText(dataDate) : 'Undated'} />
        <Figure isSmall label="On this phone" value={sizeText(pack.sizeBytes)} />
      </FigureRow>
      {lastCheck && (
        <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
          Last looked for an update on {dayText(phoneDay(new Date(lastCheck)))}.
        </Text>
      )}
    </>
  );
}

function UpdateCheck({ status: { state, offer } }: { status: PackStatus }): ReactElement {
  const [isChecking, setChecking] = useState(false);
  const [result, setResult] = useState<{ problem: Problem | null } | null>(null);
  async function check(): Promise<void> {
    setChecking(true);
    setResult({ problem: await checkForUpdate() });
    setChecking(false);
  }
  if (state === 'updateAvailable' && offer) {
    return (
      <Notice title="Update available" action={{ label: 'Get the update', onPress: openDownload }}>
        {`Version ${offer.version}, ${sizeText(offer.sizeBytes)}. Your map keeps working while it downloads.`}
      </Notice>
    );
  }
  const message = result?.problem && problemMessage(result.problem);
  return (
    <>
      <View aria-live="polite" style={!result && styles.absent}>
        {message && (
          <Notice title="Can't check" icon="cloud-off-outline">
            {`${message.title}. ${message.text}`}
          </Notice>
        )}
        {result && !message && <Notice tone="good" icon="check" title="The map is up to date" />}
      </View>
      <ActionButton mode="outlined" disabled={isChecking} onPress={() => void check()}>
        {isChecking ? 'Checking…' : 'Check for updates'}
      </ActionButton>
    </>
  );
}

export function PackSection(): ReactElement {
  const pack = useInstalledPack((installed) => installed.pack);
  const status = usePackStatus();
  const [asking, setAsking] = useState<keyof typeof QUESTIONS | null>(null);
  const transfer = isUnderWay(status) && TRANSFER_WORDS[status.state];
  const failure = !transfer && status.problem && problemMessage(status.problem);
  return (
    <Panel title="Map pack">
      {pack && <PackFacts pack={pack} />}
      {failure && (
        <Notice tone="caution" title={failure.title}>
          {failure.text}
        </Notice>
      )}
      {transfer ? (
        <>
          <Notice
            icon="download"
            title={`${transfer}, ${percentKept(status)}%`}
            action={{ label: 'Open the download', onPress: openDownload }}
          />
          <ActionButton isDanger onPress={() => setAsking('download')}>
            Discard download
          </ActionButton>
        </>
      ) : pack ? (
        <UpdateCheck status={status} />
      ) : (
        <>
          <Text variant="bodyLarge">
            {status.isDamaged ? 'The saved map is damaged.' : 'No map is saved on this phone.'}
          </Text>
          <ActionButton mode="contained" icon="download" onPress={openDownload}>
            Download region
          </ActionButton>
        </>
      )}
      {(pack || status.isDamaged) && (
        <ActionButton isDanger onPress={() => setAsking('pack')}>
          Delete pack
        </ActionButton>
      )}
      {asking && (
        <AskDialog
          {...QUESTIONS[asking]}
          isDanger
          onConfirm={() => {
            setAsking(null);
            void QUESTIONS[asking].act();
          }}
          onCancel={() => setAsking(null)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ absent: { position: 'absolute' } });
