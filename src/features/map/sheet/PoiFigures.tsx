import type { ReactElement } from 'react';
import { distanceText, heightText, hoursText } from '@core/format/figures';
import type { Fix } from '@core/location/fix';
import type { Poi } from '@core/pack/poi';
import type { TrekRoute } from '@core/pack/route';
import type { Approach } from '@core/trail/approach';
import { useApproach } from '@state/follow/approach';
import { useHeightUnit } from '@state/settings';
import { Figure, FigureRow } from '@ui/Figure';
import { Remark, type RemarkProps } from './Remark';

/** Nearer to the trail than this, a place is simply on it. */
const ASIDE_M = 50;

function remarkOn(approach: Approach): RemarkProps | null {
  const straight = (text: string): RemarkProps => ({ icon: 'map-marker-distance', text });
  switch (approach.kind) {
    case 'trail': {
      const { effort, asideM } = approach;
      const parts = [
        effort.hours >= 1 / 12 && `About ${hoursText(effort.hours)} on foot.`,
        asideM >= ASIDE_M && `It lies ${distanceText(asideM)} off the trail.`,
      ].filter(Boolean);
      return parts.length > 0 ? { icon: 'walk', text: parts.join(' ') } : null;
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
  const approach = useApproach(routes, poi, fix);
  const waiting: RemarkProps = fix
    ? { icon: 'timer-sand', text: 'Measuring along the trail…' }
    : { icon: 'crosshairs-question', text: 'No GPS position, so no distance from you.' };
  const remark = approach ? remarkOn(approach) : waiting;
  return (
    <>
      <FigureRow>
        <Figure
          label={poi.isElevationEstimated ? 'Elevation, estimated' : 'Elevation'}
          value={heightText(poi.elevationM, unit)}
        />
        {approach?.kind === 'trail' && (
          <Figure label="Along the trail" value={distanceText(approach.effort.distanceM)} />
        )}
        {approach && approach.kind !== 'trail' && (
          <Figure label="Straight line" value={distanceText(approach.straightM)} />
        )}
      </FigureRow>
      {approach?.kind === 'trail' && (
        <FigureRow>
          <Figure isSmall label="Climb" value={heightText(approach.effort.ascentM, unit)} />
          <Figure isSmall label="Descent" value={heightText(approach.effort.descentM, unit)} />
        </FigureRow>
      )}
      {remark && <Remark {...remark} />}
    </>
  );
}
