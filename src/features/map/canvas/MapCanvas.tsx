import {
  Camera,
  GeoJSONSource,
  Images,
  Layer,
  Map as NativeMap,
  type CameraRef,
  type MapProps,
  type MapRef,
  type ViewState,
} from '@maplibre/maplibre-react-native';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { Platform, StyleSheet } from 'react-native';
import { MAP_ICONS } from '@assets/mapAssets';
import { OVERLAY_SOURCES, TAPPABLE_LAYER_IDS } from '@core/map/overlays';
import { MAP_ZOOMS } from '@core/map/style';
import type { MapCamera } from '@core/mapView/camera';
import { NO_SHAPES } from '@core/mapView/shapes';
import { tappedPlaces } from '@core/mapView/tap';
import { layerSwitches, SHAPE_NAMES, wholeStyle } from '@core/mapView/wholeStyle';
import { layOutGlyphs } from '@data/map/glyphFolder';
import { MOVE_MS, type CanvasProps } from './canvasProps';

const cameraOf = ({ center, zoom, bearing }: ViewState): MapCamera => ({ center, zoom, bearing });

export function MapCanvas({ ref, shown, shapes, ...props }: CanvasProps): ReactElement | null {
  const [setup] = useState(props.setup);
  const [mapStyle, setMapStyle] = useState<string>();
  const [isLoaded, setLoaded] = useState(false);
  const map = useRef<MapRef>(null);
  const camera = useRef<CameraRef>(null);

  const start = useEffectEvent((glyphsUrl: string) =>
    setMapStyle(JSON.stringify(wholeStyle(setup, shown, glyphsUrl))),
  );
  const fail = useEffectEvent(() => props.onPhase('failed'));
  useEffect(() => {
    layOutGlyphs().then(
      (glyphsUrl) => start(glyphsUrl),
      () => fail(),
    );
  }, []);

  useImperativeHandle(ref, () => ({
    moveTo: (target) => camera.current?.easeTo({ ...target, duration: MOVE_MS }),
  }));

  // A Layer or a source whose id is already in the style takes that one over.
  const switches = useMemo(
    () =>
      layerSwitches(setup, shown).map(({ id, type, visibility }) => (
        <Layer key={id} id={id} type={type} layout={{ visibility }} />
      )),
    [setup, shown],
  );

  const onPress: MapProps['onPress'] = async ({ nativeEvent: { point, lngLat } }) => {
    const view = map.current!;
    const tap = { point, place: lngLat, zoom: await view.getZoom() };
    const layers = TAPPABLE_LAYER_IDS;
    props.onTap(await tappedPlaces(tap, (box) => view.queryRenderedFeatures(box, { layers })));
  };

  if (!mapStyle) return null;
  return (
    <NativeMap
      ref={map}
      testID="map"
      style={StyleSheet.absoluteFill}
      mapStyle={mapStyle}
      attribution={false}
      logo={false}
      compass={false}
      touchPitch={false}
      onPress={onPress}
      onRegionWillChange={({ nativeEvent: { userInteraction, animated } }) => {
        // Android reports the app's own animations as user interaction too.
        if (userInteraction && !(animated && Platform.OS === 'android')) props.onGesture();
      }}
      onRegionIsChanging={({ nativeEvent }) => isLoaded && props.onMove(cameraOf(nativeEvent))}
      onRegionDidChange={({ nativeEvent }) => isLoaded && props.onSettle(cameraOf(nativeEvent))}
      onDidFinishLoadingStyle={() => {
        setLoaded(true);
        props.onPhase('loaded');
      }}
      onDidFinishLoadingMap={() => props.onPhase('drawn')}
      onDidFailLoadingMap={() => props.onPhase('failed')}
    >
      <Camera
        ref={camera}
        initialViewState={setup.camera}
        minZoom={MAP_ZOOMS.min}
        maxZoom={MAP_ZOOMS.max}
        maxBounds={setup.region}
      />
      <Images images={MAP_ICONS} />
      {SHAPE_NAMES.map((name) => (
        // A source that was taken over gets only the data that comes afterwards.
        <GeoJSONSource
          key={name}
          id={OVERLAY_SOURCES[name]}
          data={isLoaded ? shapes[name] : NO_SHAPES}
        />
      ))}
      {switches}
    </NativeMap>
  );
}
