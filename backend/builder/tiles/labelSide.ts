import type { Located } from '@core/geo/coordinates';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '@core/geo/distance';
import { LABEL_ANCHORS } from '@core/map/labelSizes';
import type { LabelAnchor } from '@core/map/tileSchema';
import type { Poi } from '@core/pack/poi';
import { metresPerDp } from '@core/mapView/camera';
import type { FindNear } from '../pois/nearby';
import { labelBox, squareBox, touches, type Box } from './labelBox';

/** The zooms at which a village's name keeps to one side. */
const NEAR_ZOOMS = [12, 13, 14, 15, 16, 17];
const TEXT_DP = 15;
const OFFSET_EM = 1.1;
const BADGE = squareBox(20);
const ROUTE_LINE = squareBox(4);
const REACH_M = 1500;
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

  function harmAt(label: Box, zoom: number): number {
    const dpPerDegree = METRES_PER_DEGREE / metresPerDp(lat, zoom);
    const covers = (box: Box, east: number, north: number): boolean =>
      touches(label, box, (east - lon) * shrink * dpPerDegree, (lat - north) * dpPerDegree);
    const onRoute = route.some((point) => covers(ROUTE_LINE, point[0], point[1]));
    return badges
      .filter((badge) => covers(BADGE, badge.lon, badge.lat))
      .reduce((sum, badge) => sum + harmOf(badge), onRoute ? HARMS.route : 0);
  }

  const harms = LABEL_ANCHORS.map((anchor) => {
    const label = labelBox([name, 'c. 0,000 m'], anchor, TEXT_DP, OFFSET_EM);
    return NEAR_ZOOMS.reduce((sum, zoom) => sum + harmAt(label, zoom), 0);
  });
  return LABEL_ANCHORS[harms.indexOf(Math.min(...harms))]!;
}
