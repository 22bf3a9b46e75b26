import { useMemo, type ReactElement } from 'react';
import { ProgressBar, Text } from 'react-native-paper';
import { View } from 'react-native';
import { extentOf } from '@core/geo/coordinates';
import type { ImportedGpx } from '@core/gpx/digestGpx';
import { track } from '@state/analytics/analytics';
import { saveTrack } from '@state/tracks/tracks';
import { ActionButton } from '@ui/ActionButton';
import { TrackNamePrompt } from './TrackNamePrompt';
import { TrackFacts } from './TrackFacts';

export function ReadingProgress({
  percent,
  onCancel,
}: {
  percent: number;
  onCancel: () => void;
}): ReactElement {
  return (
    <>
      <Text variant="titleMedium">Reading the file: {percent}%</Text>
      <View aria-hidden>
        <ProgressBar animatedValue={percent / 100} />
      </View>
      <ActionButton mode="outlined" onPress={onCancel}>
        Cancel
      </ActionButton>
    </>
  );
}

interface NewTrackDialogProps {
  gpx: ImportedGpx;
  name: string;
  onClose: () => void;
}

export function NewTrackDialog({ gpx, name, onClose }: NewTrackDialogProps): ReactElement {
  const extent = useMemo(() => extentOf(gpx.segments.flat()), [gpx]);
  function save(chosenName: string): Promise<void> {
    track('gpx_import', { outcome: 'imported' });
    return saveTrack(chosenName, gpx);
  }
  return (
    <TrackNamePrompt title="Name this track" initialName={name} onSave={save} onClose={onClose}>
      <TrackFacts distanceKm={gpx.distanceKm} gainM={gpx.gainM} extent={extent} />
    </TrackNamePrompt>
  );
}
