import type { MapSources } from '../../sources/model';
import type { PublishedPoint } from '../../region';
import type { TracePoint } from '../line/traceDay';
import { metresApart } from '../line/geometry';

export interface HeightSurvey {
  heightsAlong(trace: readonly TracePoint[]): number[];
}

export async function openSurvey(
  { relief }: MapSources,
  published: readonly PublishedPoint[],
): Promise<HeightSurvey> {
  return {
    heightsAlong(trace) {
      const raw = trace.map(({ at }) => relief.heightAt(...at));
      return trace.map(({ at, place }, index) => {
        const tie = place && published.find((point) => metresApart(point.at, at) < 150);
        const half = Math.min(12, index, trace.length - 1 - index);
        const window = raw.slice(index - half, index + half + 1);
        return tie?.heightM ?? window.reduce((a, b) => a + b) / window.length;
      });
    },
  };
}
