import 'maplibre-gl/dist/maplibre-gl.css';
import type { FeatureCollection } from 'geojson';
import type { GeoJSONSource, Map as GlMap, MapMouseEvent } from 'maplibre-gl';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { OVERLAY_SOURCES, TAPPABLE_LAYER_IDS } from '@core/map/overlays';
import type { MapCamera } from '@core/mapView/camera';
import { tappedPlaces } from '@core/mapView/tap';
import { layerSwitches, SHAPE_NAMES } from '@core/mapView/wholeStyle';
import { MOVE_MS, type CanvasProps } from './canvasProps';
import { openGlMap } from './openGlMap.web';

const FILL = { position: 'absolute', inset: 0 } as const;

function cameraOf(map: GlMap): MapCamera {
  return { center: map.getCenter().toArray(), zoom: map.getZoom(), bearing: map.getBearing() };
}

/** Only for a map whose style has loaded: asking for a layer that it lacks is an error. */
function placesUnder({ target: map, point, lngLat }: MapMouseEvent): Promise<string[]> {
  return tappedPlaces(
    { point: [point.x, point.y], place: lngLat.toArray(), zoom: map.getZoom() },
    (box) => map.queryRenderedFeatures(box, { layers: TAPPABLE_LAYER_IDS }),
  );
}

function Shape(props: { map: GlMap; id: string; data: FeatureCollection }): null {
  const { map, id, data } = props;
  const isEmpty = useRef(true);
  useEffect(() => {
    // Even empty data costs a frame, and the first picture would wait for it.
    if (isEmpty.current && data.features.length === 0) return;
    isEmpty.current = data.features.length === 0;
    void map.getSource<GeoJSONSource>(id)?.setData(data);
  }, [map, id, data]);
  return null;
}

export function MapCanvas({ ref, shown, shapes, ...props }: CanvasProps): ReactElement {
  const [setup] = useState(props.setup);
  const [map, setMap] = useState<GlMap>();
  const container = useRef<HTMLDivElement>(null);
  const latest = useEffectEvent(() => ({ ...props, shown }));

  useEffect(() => {
    let isMounted = true;
    function listenTo(opened: GlMap): void {
      opened.once('style.load', () => {
        if (!isMounted) return;
        opened.on('click', async (tap) => latest().onTap(await placesUnder(tap)));
        setMap(opened);
        latest().onPhase('loaded');
      });
      opened.once('load', () => latest().onPhase('drawn'));
      opened.on('movestart', (event) => event.originalEvent && latest().onGesture());
      opened.on('move', () => latest().onMove(cameraOf(opened)));
      opened.on('moveend', () => latest().onSettle(cameraOf(opened)));
    }
    const opening = openGlMap(container.current!, setup, latest().shown);
    opening.then(listenTo, () => isMounted && latest().onPhase('failed'));
    return () => {
      isMounted = false;
      opening.then(
        (opened) => opened.remove(),
        () => undefined,
      );
    };
  }, [setup]);

  useEffect(() => {
    // The browser tests and the benchmark read what is drawn through this.
    Object.assign(window, { trekMap: map });
    return () => void Object.assign(window, { trekMap: undefined });
  }, [map]);

  useEffect(() => {
    for (const { id, visibility } of layerSwitches(setup, shown)) {
      map?.setLayoutProperty(id, 'visibility', visibility);
    }
  }, [map, setup, shown]);

  useImperativeHandle(ref, () => ({
    moveTo: (target) => void map?.easeTo({ ...target, duration: MOVE_MS }),
  }));

  return (
    <div ref={container} style={FILL}>
      {map &&
        SHAPE_NAMES.map((name) => (
          <Shape key={name} map={map} id={OVERLAY_SOURCES[name]} data={shapes[name]} />
        ))}
    </div>
  );
}
