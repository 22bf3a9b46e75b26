import { useMemo } from 'react';
import type { PositionState } from '@core/location/positionWatcher';
import { accuracyShape, lineShape, pointShape } from '@core/mapView/shapes';
import type { SubjectView } from '@core/mapView/subject';
import type { Poi } from '@core/pack/poi';
import { useFollowing } from '@state/follow/follow';
import { useInstalledPack } from '@state/pack/installed';
import { useTrackLines } from '@state/tracks/tracks';
import type { CanvasProps } from './canvas/canvasProps';

/** Each shape keeps its identity until it changes, so a new fix does not resend a long line. */
export function useMapShapes(
  { fix, staleMs }: PositionState,
  subject: SubjectView | null,
  poi: Poi | undefined,
): CanvasProps['shapes'] {
  const routeId = useFollowing((following) => following.routeId);
  const followed = useInstalledPack(
    ({ content }) => content?.routes.find(({ id }) => id === routeId)?.geometry,
  );
  const followedShape = useMemo(() => lineShape(followed ?? []), [followed]);
  const isStale = staleMs !== null;
  return {
    highlight: subject?.shape ?? followedShape,
    tracks: useTrackLines(),
    accuracy: useMemo(() => accuracyShape(fix), [fix]),
    position: useMemo(() => pointShape(fix, { isStale }), [fix, isStale]),
    selected: useMemo(() => pointShape(poi), [poi]),
  };
}
