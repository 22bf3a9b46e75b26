import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SavedTrack } from '@core/tracks/storedTrack';
import { track } from '@state/analytics/analytics';
import { useMapSubject } from '@state/mapSubject';
import { deleteTrack, renameTrack } from '@state/tracks/tracks';
import { ActionButton } from '@ui/ActionButton';
import { AskDialog } from '@ui/AskDialog';
import { GlyphButton } from '@ui/GlyphButton';
import { Notice } from '@ui/Notice';
import { Panel } from '@ui/Panel';
import { useAttempt } from '@ui/useAttempt';
import { TrackNamePrompt } from './TrackNamePrompt';
import { TrackFacts } from './TrackFacts';

export function TrackCard({ saved }: { saved: SavedTrack }): ReactElement {
  const { id, name } = saved;
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
  const { hasFailed, attempt } = useAttempt();
  const close = (): void => setDialog(null);

  function show(): void {
    track('gpx_manage', { action: 'show' });
    useMapSubject.setState({ subject: { kind: 'track', trackId: id } });
    router.dismissTo('/');
  }
  function rename(newName: string): Promise<void> {
    track('gpx_manage', { action: 'rename' });
    return renameTrack(id, newName);
  }
  function remove(): void {
    track('gpx_manage', { action: 'delete' });
    attempt(() => deleteTrack(id));
  }

  return (
    <Panel title={name}>
      <TrackFacts {...saved} />
      <View style={styles.actions}>
        <ActionButton
          icon="map-outline"
          label={`Show on map: ${name}`}
          onPress={show}
          style={styles.show}
        >
          Show on map
        </ActionButton>
        <GlyphButton
          icon="pencil-outline"
          label={`Rename ${name}`}
          onPress={() => setDialog('rename')}
        />
        <GlyphButton
          icon="trash-can-outline"
          label={`Delete ${name}`}
          onPress={() => setDialog('delete')}
        />
      </View>
      {dialog === 'rename' && (
        <TrackNamePrompt title="Rename track" initialName={name} onSave={rename} onClose={close} />
      )}
      {dialog === 'delete' && (
        <AskDialog
          title="Delete this track?"
          message={`“${name}” will be removed from the app. The file that you imported is not touched.`}
          confirmLabel="Delete"
          isDanger
          onConfirm={remove}
          onCancel={close}
        >
          {hasFailed && <Notice tone="danger" title="Not deleted. Try again." />}
        </AskDialog>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', margin: -10, marginTop: -4 },
  show: { marginRight: 'auto' },
});
