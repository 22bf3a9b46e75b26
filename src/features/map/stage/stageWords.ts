import { countText, distanceText, hoursText } from '@core/format/figures';
import type { Course } from '@core/trail/course';
import type { StageReport } from '@state/follow/stage';
import type { RemarkProps } from '../sheet/Remark';

const HOUR_MS = 3_600_000;
/** Up to this age a position is as good as live. */
const FRESH_MS = 5 * 60_000;

export function headlineOf({ stages }: Course, { stage, standing }: StageReport): string {
  const { toName, dayNo } = stage.day;
  if (standing.kind === 'arrived') {
    return dayNo === stages.length ? `Finished at ${toName}` : `Arrived at ${toName}`;
  }
  if (standing.kind === 'past') return `Past ${toName}`;
  if (stage.endM === stage.startM) return `Rest day at ${toName}`;
  return stage.isStay ? `Day walk from ${toName}` : `To ${toName}`;
}

function agoText(ms: number): string {
  const days = Math.floor(ms / (24 * HOUR_MS));
  return `${days > 0 ? countText(days, 'day') : hoursText(ms / HOUR_MS)} ago`;
}

function standingRemark({ stage, standing }: StageReport, hasFix: boolean): RemarkProps | null {
  const { toName, fromName } = stage.day;
  switch (standing.kind) {
    case 'unplaced': {
      const cause = hasFix ? 'Position too rough.' : 'No GPS position.';
      return {
        icon: 'crosshairs-question',
        text: `${cause} Whole day from ${fromName}:`,
      };
    }
    case 'beside': {
      const text = `${distanceText(standing.offM)} off the route. Figures are from its nearest part.`;
      return { icon: 'map-marker-alert-outline', text, isCaution: true };
    }
    case 'off': {
      const [off, away] = [distanceText(standing.offM), distanceText(standing.stopAwayM)];
      const text = `${off} off the route. ${toName} is ${away} away in a straight line.`;
      return { icon: 'map-marker-alert-outline', text, isCaution: true };
    }
    case 'back': {
      const text = `Walking back: ${distanceText(standing.toM)} to ${standing.toName}.`;
      return { icon: 'arrow-u-left-top', text, isCaution: true };
    }
    case 'past': {
      const text = `${toName} is ${distanceText(standing.awayM)} behind you in a straight line.`;
      return { icon: 'map-marker-check-outline', text };
    }
    default:
      return null;
  }
}

/** Whatever keeps the figures from being taken at face value. */
export function remarksOn(report: StageReport, hasFix: boolean): RemarkProps[] {
  const { ageMs, standing } = report;
  const isStale =
    ageMs !== null && ageMs > FRESH_MS && !['unplaced', 'resting'].includes(standing.kind);
  const stale: RemarkProps | null = isStale
    ? { icon: 'history', text: `From your last position, ${agoText(ageMs)}.` }
    : null;
  return [standingRemark(report, hasFix), stale].filter((remark) => remark !== null);
}
