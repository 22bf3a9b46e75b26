import type { Href } from 'expo-router';
import { useMemo } from 'react';
import type { Extent } from '@core/geo/coordinates';
import { routeView, trackView, type SubjectView } from '@core/mapView/subject';
import { useFollowing } from '@state/follow/follow';
import { useMapSubject } from '@state/mapSubject';
import { useInstalledPack } from '@state/pack/installed';
import { useTrackLines, useTracks } from '@state/tracks/tracks';

export type LinkedSubject = SubjectView & { href: Href };

/** What another screen has asked to see, while it still exists. */
export function useSubjectView(region: Extent): LinkedSubject | null {
  const subject = useMapSubject((asked) => asked.subject);
  const content = useInstalledPack((installed) => installed.content);
  const tracks = useTracks((saved) => saved.tracks);
  const lines = useTrackLines();
  return useMemo(() => {
    if (subject?.kind === 'track') {
      const track = tracks.find(({ id }) => id === subject.trackId);
      return track ? { ...trackView(track, lines, region), href: '/tracks' } : null;
    }
    const view = subject && content && routeView(content, subject.routeId, subject.dayNo);
    return view && { ...view, href: `/route/${subject.routeId}` };
  }, [subject, content, tracks, lines, region]);
}

/** Where today's stage of the followed route lies. */
export function useStageExtent(): Extent | undefined {
  const routeId = useFollowing((following) => following.routeId);
  const dayNo = useFollowing((following) => following.dayNo);
  const content = useInstalledPack((installed) => installed.content);
  return useMemo(
    () => (content && routeId ? routeView(content, routeId, dayNo)?.extent : undefined),
    [content, routeId, dayNo],
  );
}
