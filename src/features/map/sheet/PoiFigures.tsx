import type { ReactElement } from 'react';
import { distanceText, heightText, type HeightUnit } from '@core/format/figures';
import type { Fix } from '@core/location/fix';
import type { Poi } from '@core/pack/poi';
import type { TrekRoute } from '@core/pack/route';
import type { Approach } from '@core/trail/approach';
import { useApproach } from '@state/follow/approach';
import { useHeightUnit } from '@state/settings';
import { Figure, FigureRow } from '@ui/Figure';
import { timeText } from './poiWords';
import { Remark, type RemarkProps } from './Remark';
import { useIsCramped } from './useIsCramped';

/** Nearer to the trail than this, a place is simply on it. */
const ASIDE_M = 50;

function remarkOn(approach: Approach, unit: HeightUnit): RemarkProps | null {
  const straight = (text: string): RemarkProps => ({ icon: 'map-marker-distance', text });
  switch (approach.kind) {
    case 'trail': {
      const { ascentM, descentM, hours } = approach.effort;
      const parts = [
        `${heightText(ascentM, unit)} up, ${heightText(descentM, unit)} down, about ${timeText(hours)}.`,
        approach.asideM >= ASIDE_M && `It lies ${distanceText(approach.asideM)} off the trail.`,
      ];
      return { icon: 'walk', text: parts.filter(Boolean).join(' ') };
    }
    case 'userOff':
      return straight(`You are ${distanceText(approach.offM)} off the trail.`);
    case 'placeOff':
      return straight(`It lies ${distanceText(approach.offM)} off the trail.`);
    case 'unjoined':
      return straight('No route in this map joins your trail to that one.');
    case 'rough':
      return straight('Your position is too rough to measure along the trail.');
    case 'close':
      return null;
  }
}

interface PoiFiguresProps {
  poi: Poi;
  routes: TrekRoute[];
  fix: Fix | null;
}

/** A place's height, and how far it is from the user. */
export function PoiFigures({ poi, routes, fix }: PoiFiguresProps): ReactElement {
  const unit = useHeightUnit();
  const isCramped = useIsCramped();
  const approach = useApproach(routes, poi, fix);
  const waiting: RemarkProps = fix
    ? { icon: 'timer-sand', text: 'Measuring along the trail…' }
    : { icon: 'crosshairs-question', text: 'No GPS position, so no distance from you.' };
  const remark = approach ? remarkOn(approach, unit) : waiting;
  return (
    <>
      <FigureRow>
        <Figure
          isSmall={isCramped}
          label={poi.isElevationEstimated ? 'Elevation, estimated' : 'Elevation'}
          value={heightText(poi.elevationM, unit)}
        />
        {approach?.kind === 'trail' && (
          <Figure
            isSmall={isCramped}
            label="Along the trail"
            value={distanceText(approach.effort.distanceM)}
          />
        )}
        {approach && approach.kind !== 'trail' && (
          <Figure
            isSmall={isCramped}
            label="Straight line"
            value={distanceText(approach.straightM)}
          />
        )}
      </FigureRow>
      {remark && <Remark {...remark} />}
    </>
  );
}
