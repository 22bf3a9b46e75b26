import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyPrompt } from '@ui/EmptyPrompt';
import { GlyphButton } from '@ui/GlyphButton';
import { Page } from '@ui/Page';
import { Panel } from '@ui/Panel';

export function NoRegion(): ReactElement {
  const tracksButton = (
    <GlyphButton icon="map-marker-path" label="GPX tracks" onPress={() => router.push('/tracks')} />
  );
  return (
    <Page title="Map" kind="tab" actions={tracksButton}>
      <Panel>
        <EmptyPrompt
          icon="map-outline"
          title="No map on this phone yet"
          action={{ label: 'Download region', onPress: () => router.push('/download') }}
        >
          Save the Annapurna map once, while you have a connection. After that it needs no signal.
        </EmptyPrompt>
      </Panel>
    </Page>
  );
}
