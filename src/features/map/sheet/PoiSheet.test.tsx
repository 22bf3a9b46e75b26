import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { PaperProvider } from 'react-native-paper';
import { useInstalledPack } from '@state/pack/installed';
import { usePreferences } from '@state/settings';
import { fixAt, poiAt, routeThrough } from '@test/trailLines';
import { createTheme } from '@ui/theme';
import { PoiSheet } from './PoiSheet';

jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));
jest.mock('@assets/mapAssets', () => ({ MAP_ICONS: {} }));
jest.mock('@state/pack/installed', () => ({
  useInstalledPack: jest.requireActual('zustand').create(() => ({})),
}));

const THEME = createTheme(false, { bySystem: 1, byTheme: 1 });
const { route, days } = routeThrough('valley', [0, 0, 1000], [[4000, 0, 1400]]);

async function openSheet(fields, fix = null, at = [3000, 0, 1300]) {
  const poi = poiAt(at, fields);
  useInstalledPack.setState({ content: { routes: [route], days, pois: [poi] } });
  await render(
    <PaperProvider theme={THEME}>
      <PoiSheet poiId={poi.id} fix={fix} onClose={() => {}} />
    </PaperProvider>,
  );
  await screen.findByText(/^On 1 route|^No route passes/);
}

test.each([
  ['stream', 'Stream crossing', /^Treat before drinking/],
  ['spring', 'Spring', /^Treat before drinking/],
  ['tap', 'Water tap', /may not be purified/],
  ['station', 'Reported water station', /neither the exact spot nor whether it is open/],
])('a %s says what it is and how far to trust it', async (waterKind, kind, caution) => {
  await openSheet({ type: 'water', waterKind });
  expect(screen.getByText(kind)).toBeTruthy();
  expect(screen.getByText(caution)).toBeTruthy();
});

test.each([
  [4880, 0],
  [5416, 1],
])('a teahouse at %i m has %i warnings that it may have no bed', async (elevationM, count) => {
  await openSheet({ type: 'teahouse', elevationM });
  expect(screen.queryAllByText(/^Do not count on a bed/)).toHaveLength(count);
});

test('a village has its Devanagari name, and a link to its route', async () => {
  await openSheet({ type: 'village', name: 'Manang', nameDevanagari: 'मनाङ' });
  expect(screen.getByText('Village · मनाङ')).toBeTruthy();
  await fireEvent.press(screen.getByText('On 1 route'));
  await fireEvent.press(screen.getByText('valley'));
  expect(router.push).toHaveBeenCalledWith('/route/valley');
});

test('a place away from every route gets a straight line', async () => {
  await openSheet({}, fixAt([0, 0]), [3000, 4000]);
  expect(await screen.findByText('Straight line')).toBeTruthy();
  expect(screen.getByText('5.0 km')).toBeTruthy();
  expect(screen.getByText('It lies 4.0 km off the trail.')).toBeTruthy();
});

test('heights follow the unit, and distances stay metric', async () => {
  await openSheet({}, fixAt([1000, 0]));
  expect(await screen.findByText(/^200\sm up, 0\sm down/)).toBeTruthy();
  await act(() => usePreferences.setState({ units: 'ft' }));
  expect(screen.getByText(/^656\sft up/)).toBeTruthy();
  expect(screen.getByText('4,265 ft')).toBeTruthy();
  expect(screen.getByText('2.0 km')).toBeTruthy();
});
