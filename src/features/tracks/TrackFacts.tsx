import type { ReactElement } from 'react';
import { distanceText, heightText } from '@core/format/figures';
import { coverageOf, type SavedTrack } from '@core/tracks/storedTrack';
import { useInstalledPack } from '@state/pack/installed';
import { useHeightUnit } from '@state/settings';
import { Figure, FigureRow } from '@ui/Figure';
import { Tag } from '@ui/Tag';

const WARNINGS = {
  outside: 'Outside offline map',
  partly: 'Outside offline map in part',
  inside: null,
};

export function TrackFacts({
  distanceKm,
  gainM,
  extent,
}: Omit<SavedTrack, 'id' | 'name'>): ReactElement {
  const unit = useHeightUnit();
  const bounds = useInstalledPack(({ pack }) => pack?.region.bounds);
  const warning = bounds && WARNINGS[coverageOf(extent, bounds)];
  return (
    <>
      <FigureRow>
        <Figure label="Distance" value={distanceText(distanceKm * 1000)} />
        <Figure label="Gain" value={gainM === null ? 'Unknown' : heightText(gainM, unit)} />
      </FigureRow>
      {warning && (
        <Tag tone="caution" icon="map-marker-off-outline">
          {warning}
        </Tag>
      )}
    </>
  );
}
