// The phone's map screen, with the real JavaScript of MapLibre React Native and expo-location.
// Only their native halves are stand-ins.
import { act, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { openSettings, sendIntent } from 'expo-linking';
import { AppState, Image, NativeModules, Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { GLYPH_FILES, MAP_ICONS } from '@assets/mapAssets';
import { useMapLayers, useMapView } from '@state/mapView';
import { useInstalledPack } from '@state/pack/installed';
import { createTheme } from '@ui/theme';
import { MapHome } from './MapHome';

jest.mock('expo-router', () => ({
  useIsFocused: () => true,
  useFocusEffect: (effect) => jest.requireActual('react').useEffect(effect, [effect]),
}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(), sendIntent: jest.fn() }));
jest.mock('@state/analytics/analytics', () => ({ track: jest.fn() }));
jest.mock('@data/db/open', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@assets/glyphs/NotoSans-Regular.pbf', () => 1);
jest.mock('@assets/glyphs/NotoSans-Bold.pbf', () => 2);
jest.mock('@assets/glyphs/NotoSans-Italic.pbf', () => 3);
jest.mock('@ui/Glyph', () => ({ Glyph: () => null }));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({
      hash: 'bundled',
      downloadAsync: async () => ({ localUri: mockBundledGlyphs.uri }),
    }),
  },
}));
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererProxy'),
  findNodeHandle: () => 1,
}));
jest.mock('@maplibre/maplibre-react-native', () => {
  const { NativeModules } = jest.requireActual('react-native');
  const names =
    'Camera GeoJSONSource Images Location Log MapView Network Offline StaticMap TransformRequest VectorSource';
  for (const name of names.split(' ')) {
    NativeModules[`MLRN${name}Module`] = {
      onLog: () => ({ remove() {} }),
      setStop: jest.fn(),
      getZoom: async () => 13,
      queryRenderedFeaturesWithBounds: jest.fn(),
    };
  }
  return jest.requireActual('@maplibre/maplibre-react-native');
});
jest.mock('expo-location/build/ExpoLocation', () => ({
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  watchPositionImplAsync: jest.fn(),
  removeWatchAsync: jest.fn(),
  addListener: jest.fn(() => ({ remove() {} })),
}));

const location = jest.requireMock('expo-location/build/ExpoLocation');
const mockBundledGlyphs = new File(Paths.cache, 'bundled.pbf');
const PASS = {
  id: 'la',
  type: 'pass',
  name: 'Thorong La',
  lon: 83.9388,
  lat: 28.7935,
  elevationM: 5416,
};
const region = {
  bounds: [83.3, 28.1, 84.7, 29],
  credits: [],
  dataDate: '2021-08',
  isSample: false,
};
const FRAME = { x: 0, y: 0, width: 390, height: 780 };

const hosts = (type) => screen.container.queryAll((node) => node.type === type);
const source = (id) =>
  JSON.parse(hosts('MLRNGeoJSONSource').find(({ props }) => props.id === id).props.data).features;
const mapEvent = (name, nativeEvent = {}) =>
  act(() => screen.getByTestId('map').props[name]({ nativeEvent }));
const press = (role, name) => userEvent.press(screen.getByRole(role, { name }));

async function openMap() {
  await render(
    <SafeAreaProvider
      initialMetrics={{ frame: FRAME, insets: { top: 47, right: 0, bottom: 0, left: 0 } }}
    >
      <PaperProvider
        theme={createTheme(false, { bySystem: 1, byTheme: 1 })}
        settings={{ icon: () => null }}
      >
        <MapHome />
      </PaperProvider>
    </SafeAreaProvider>,
  );
  const layout = { nativeEvent: { layout: FRAME } };
  await fireEvent(screen.container.queryAll(({ props }) => props.onLayout)[0], 'layout', layout);
  await fireEvent(await screen.findByTestId('map-view'), 'layout', layout);
  await mapEvent('onDidFinishLoadingStyle');
  await mapEvent('onDidFinishLoadingMap');
}

async function sendFix(altitude, timestamp = Date.now()) {
  await waitFor(() => expect(location.watchPositionImplAsync).toHaveBeenCalled());
  const [watchId] = location.watchPositionImplAsync.mock.lastCall;
  const [, listener] = location.addListener.mock.calls.findLast(
    ([name]) => name === 'Expo.locationChanged',
  );
  const coords = {
    longitude: PASS.lon,
    latitude: PASS.lat,
    accuracy: 6,
    altitude,
    altitudeAccuracy: 9,
  };
  await act(() => listener({ watchId, location: { coords, timestamp } }));
}

const appStateListeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'ios';
  jest.spyOn(Image, 'resolveAssetSource').mockReturnValue({ uri: 'icon.png', scale: 1 });
  mockBundledGlyphs.write('glyphs');
  useMapLayers.setState(useMapLayers.getInitialState());
  useMapView.setState(useMapView.getInitialState());
  useInstalledPack.setState({
    status: 'ready',
    pack: {
      region,
      archives: { map: 'file:///p/map.pmtiles', terrain: 'file:///p/terrain.pmtiles' },
    },
    content: { region, pois: [PASS], routes: [], days: [] },
  });
  location.hasServicesEnabledAsync.mockResolvedValue(true);
  location.getLastKnownPositionAsync.mockResolvedValue(null);
  location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true, status: 'granted' });
});

test('the native map reads the archives, glyphs and icons from the phone', async () => {
  await openMap();
  const { mapStyle } = screen.getByTestId('map').props;
  const style = JSON.parse(mapStyle);
  expect(style.sources.pack.url).toBe('pmtiles://file:///p/map.pmtiles');
  expect(mapStyle).not.toMatch(/https?:/);
  for (const { font, range } of GLYPH_FILES) {
    const uri = style.glyphs.replace('{fontstack}', font).replace('{range}', range);
    expect(new File(uri).textSync()).toBe('glyphs');
  }
  expect(Object.keys(hosts('MLRNImages')[0].props.images)).toEqual(Object.keys(MAP_ICONS));
  const takenOver = hosts('MLRNLayer').map(({ props }) => props.id);
  expect(style.layers.map(({ id }) => id)).toEqual(expect.arrayContaining(takenOver));
  expect(screen.getByText('© OpenStreetMap, Aug 2021')).toBeOnTheScreen();
});

test('a toggle hides its layer and leaves the style alone', async () => {
  await openMap();
  const { mapStyle } = screen.getByTestId('map').props;
  await press('button', 'Layers');
  await press('switch', 'Passes');
  const { reactStyle } = hosts('MLRNLayer').find(({ props }) => props.id === 'pass').props;
  expect(reactStyle.visibility.stylevalue.value).toBe('none');
  expect(screen.getByTestId('map').props.mapStyle).toBe(mapStyle);
});

test('a tap near a place opens its sheet', async () => {
  await openMap();
  const drawn = {
    geometry: { type: 'Point', coordinates: [PASS.lon, PASS.lat] },
    properties: PASS,
  };
  NativeModules.MLRNMapViewModule.queryRenderedFeaturesWithBounds
    .mockResolvedValueOnce([])
    .mockResolvedValueOnce([drawn]);
  await mapEvent('onPress', { point: [100, 100], lngLat: [83.94, 28.79] });
  expect(screen.getByRole('heading', { name: 'Thorong La' })).toBeOnTheScreen();
  expect(source('selected')).toHaveLength(1);
});

test.each([
  ['ios', 5416, 0],
  ['android', 5381.7, 5.75 * 3_600_000],
])(
  'on %s the pass reads 5,416 m, with no Google dialog',
  async (system, altitude, clockErrorMs) => {
    Platform.OS = system;
    await openMap();
    await sendFix(altitude, Date.now() - clockErrorMs);
    expect(screen.getByText('5,416 m')).toBeOnTheScreen();
    expect(source('position')[0].geometry.coordinates).toEqual([PASS.lon, PASS.lat]);
    expect(location.watchPositionImplAsync.mock.lastCall[1].mayShowUserSettingsDialog).toBe(false);
  },
);

test("following outlasts Android's report of the app's own move, but not a drag", async () => {
  Platform.OS = 'android';
  await openMap();
  await sendFix(5382);
  await press('button', 'Locate me');
  const [, stop] = NativeModules.MLRNCameraModule.setStop.mock.lastCall;
  expect(stop.zoom).toBe(14);
  expect(stop.center[0]).toBeCloseTo(PASS.lon, 5);
  await mapEvent('onRegionWillChange', { userInteraction: true, animated: true });
  expect(screen.queryByRole('button', { name: 'Locate me' })).toBeNull();
  await mapEvent('onRegionWillChange', { userInteraction: true, animated: false });
  expect(screen.getByRole('button', { name: 'Locate me' })).toBeOnTheScreen();
});

test('a user who has refused is not asked again, and gets a link to the settings', async () => {
  location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' });
  await openMap();
  await press('button', /Location off/);
  expect(openSettings).toHaveBeenCalled();
  expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  expect(source('position')).toEqual([]);
});

test('a new user is asked once', async () => {
  location.getForegroundPermissionsAsync.mockResolvedValue({
    granted: false,
    status: 'undetermined',
  });
  await openMap();
  expect(location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

test("with Android's main switch off, the link leads to that switch", async () => {
  Platform.OS = 'android';
  location.hasServicesEnabledAsync.mockResolvedValue(false);
  await openMap();
  await press('button', /Location off/);
  expect(sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
});

test.each([{ android: { accuracy: 'coarse' } }, { ios: { accuracy: 'reduced' } }])(
  'approximate permission is explained: %j',
  async (detail) => {
    location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true, ...detail });
    await openMap();
    await press('button', /Approximate location only/);
    expect(openSettings).toHaveBeenCalled();
  },
);

test('GPS stops in the background and starts again in front', async () => {
  const goTo = (state) =>
    act(async () => {
      AppState.currentState = state;
      appStateListeners.forEach((listener) => listener(state));
    });
  await openMap();
  await sendFix(5416);
  await goTo('background');
  expect(location.removeWatchAsync).toHaveBeenCalled();
  await goTo('active');
  expect(location.watchPositionImplAsync).toHaveBeenCalledTimes(2);
  expect(screen.getByText('5,416 m')).toBeOnTheScreen();
});

test('a map that fails says so, and opens again where it was', async () => {
  const camera = { center: [84, 28.6], zoom: 12, bearing: 0 };
  await openMap();
  await mapEvent('onRegionDidChange', camera);
  await mapEvent('onDidFailLoadingMap');
  await press('button', /The map could not be drawn/);
  await fireEvent(await screen.findByTestId('map-view'), 'layout', {
    nativeEvent: { layout: FRAME },
  });
  expect(hosts('MLRNCamera')[0].props.initialViewState).toEqual(camera);
  expect(screen.queryByText('The map could not be drawn')).toBeNull();
});
