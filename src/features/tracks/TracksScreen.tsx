import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useTracks } from '@state/tracks/tracks';
import { ActionButton } from '@ui/ActionButton';
import { EmptyPrompt } from '@ui/EmptyPrompt';
import { Notice } from '@ui/Notice';
import { Page, pageContent } from '@ui/Page';
import { NewTrackDialog, ReadingProgress } from './ImportStatus';
import { TrackCard } from './TrackCard';
import { useGpxImport } from './useGpxImport';

export function TracksScreen(): ReactElement {
  const tracks = useTracks((state) => state.tracks);
  const isLoaded = useTracks((state) => state.isLoaded);
  const { phase, start, reset } = useGpxImport();
  const footer =
    phase.kind === 'reading' ? (
      <ReadingProgress percent={phase.percent} onCancel={reset} />
    ) : (
      <>
        {phase.kind === 'refused' && (
          <Notice tone="caution" title={phase.reason}>
            Nothing was saved.
          </Notice>
        )}
        <ActionButton mode="contained" icon="file-import-outline" onPress={start}>
          Import GPX file
        </ActionButton>
      </>
    );
  return (
    <Page title="GPX tracks" kind="stack" footer={footer} hasOwnScroll>
      <FlatList
        data={tracks}
        renderItem={({ item }) => <TrackCard saved={item} />}
        contentContainerStyle={pageContent}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        ListEmptyComponent={
          isLoaded ? (
            <EmptyPrompt icon="map-marker-path" title="No tracks yet">
              Import a GPX file of up to 20 MB to see your own route on the offline map. It stays on
              this phone.
            </EmptyPrompt>
          ) : null
        }
      />
      {phase.kind === 'naming' && (
        <NewTrackDialog gpx={phase.gpx} name={phase.name} onClose={reset} />
      )}
    </Page>
  );
}
