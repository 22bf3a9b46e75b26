import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import type { PackContent } from '@core/pack/content';
import { useInstalledPack } from '@state/pack/installed';
import { EmptyPrompt } from '@ui/EmptyPrompt';
import { Notice } from '@ui/Notice';
import { Page } from '@ui/Page';

interface PackGateProps {
  title: string;
  kind: 'tab' | 'stack';
  children: (content: PackContent) => ReactElement;
}

/** Stands in for a route screen until the pack's routes are there. */
export function PackGate({ title, kind, children }: PackGateProps): ReactElement {
  const content = useInstalledPack((installed) => installed.content);
  const isMissing = useInstalledPack((installed) => installed.status === 'none');
  if (content) return children(content);
  return (
    <Page title={title} kind={kind}>
      {isMissing ? (
        <EmptyPrompt
          icon="image-filter-hdr-outline"
          title="Routes come with the map"
          action={{ label: 'Download region', onPress: () => router.push('/download') }}
        >
          Download the region once, and its treks, day plans and profiles work with no signal.
        </EmptyPrompt>
      ) : (
        <ActivityIndicator aria-label="Loading routes" size="large" style={styles.spinner} />
      )}
    </Page>
  );
}

export function SampleNotice(): ReactElement | null {
  if (!useInstalledPack((installed) => installed.content?.region.isSample)) return null;
  return (
    <Notice tone="caution" title="Sample map, not for navigation">
      Real places are joined by straight lines, so distances, climbs and hours are too low.
    </Notice>
  );
}

const styles = StyleSheet.create({ spinner: { marginTop: 80 } });
