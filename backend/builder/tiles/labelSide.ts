import type { Located } from '@core/geo/coordinates';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '@core/geo/distance';
import { LABEL_ANCHORS, NEAR_OFFSET_EM, NEAR_ZOOM } from '@core/map/labelSizes';
import { MAP_ZOOMS } from '@core/map/style';
import type { LabelAnchor } from '@core/map/tileSchema';
import type { Poi } from '@core/pack/poi';
import { metresPerDp } from '@core/mapView/camera';
import type { FindNear } from '../pois/nearby';
import { labelBox, squareBox, touches } from './labelBox';

const TEXT_DP = 15;
const BADGE = squareBox(20);
const ROUTE_LINE = squareBox(4);
const REACH_M = 1500;
const LONGEST_DP = 200;
const TALLEST_DP = 50;
/** A station is drawn over the name; any other badge gives way to it. */
const HARMS = { route: 3, teahouse: 1, station: 30, otherBadge: 4 };

function harmOf({ type, waterKind }: Poi): number {
  if (waterKind === 'station') return HARMS.station;
  return type === 'teahouse' ? HARMS.teahouse : HARMS.otherBadge;
}

/** The anchor that keeps a village's name and height most clear of the routes and the badges. */
export function clearestAnchor(
  { name, lon, lat }: Poi,
  nearRoute: FindNear<Located>,
  nearBadge: FindNear<Poi>,
): LabelAnchor {
  const route = nearRoute([lon, lat], REACH_M).map(({ item }) => item);
  const badges = nearBadge([lon, lat], REACH_M).map(({ item }) => item);
  const shrink = Math.cos(lat * RADIANS_PER_DEGREE);
  const labels = LABEL_ANCHORS.map((anchor) =>
    labelBox([name, 'c. 0,000 m'], anchor, TEXT_DP, NEAR_OFFSET_EM),
  );
  const harms = labels.map(() => 0);

  for (let zoom = NEAR_ZOOM; zoom <= MAP_ZOOMS.max; zoom++) {
    const dpPerDegree = METRES_PER_DEGREE / metresPerDp(lat, zoom);
    const dpFrom = (at: Located): [x: number, y: number] => [
      (at[0] - lon) * shrink * dpPerDegree,
      (lat - at[1]) * dpPerDegree,
    ];
    const routeDp = route
      .map(dpFrom)
      .filter((at) => Math.abs(at[0]) < LONGEST_DP && Math.abs(at[1]) < TALLEST_DP);
    labels.forEach((label, side) => {
      if (routeDp.some((at) => touches(label, ROUTE_LINE, at[0], at[1])))
        harms[side]! += HARMS.route;
      for (const badge of badges) {
        if (touches(label, BADGE, ...dpFrom([badge.lon, badge.lat]))) harms[side]! += harmOf(badge);
      }
    });
  }
  return LABEL_ANCHORS[harms.indexOf(Math.min(...harms))]!;
}
