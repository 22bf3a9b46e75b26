import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { PaperProvider } from 'react-native-paper';
import { track } from '@state/analytics/analytics';
import { PASS_DAYS, PASS_ROUTE } from '@test/routeFixtures';
import { createTheme } from '@ui/theme';
import { ProfilePanel } from './ProfilePanel';

jest.mock('@state/analytics/analytics', () => ({ track: jest.fn() }));
jest.mock('@state/location/position', () => ({ usePosition: () => ({ fix: null }) }));
jest.mock('@state/follow/follow', () => ({ usePlaceOnRoute: () => null }));
jest.mock('@ui/Glyph', () => ({ Glyph: () => null }));

test('on a phone, a drag and the buttons move the reading', async () => {
  await render(
    <GestureHandlerRootView>
      <PaperProvider
        theme={createTheme(false, { bySystem: 1, byTheme: 1 })}
        settings={{ icon: () => null }}
      >
        <ProfilePanel route={PASS_ROUTE} days={PASS_DAYS} />
      </PaperProvider>
    </GestureHandlerRootView>,
  );
  const readout = screen.getByTestId('profile-readout');
  expect(readout).toHaveTextContent(/Test La.*Day 3.*7\.0\skm.*5,100\sm/);
  expect(screen.getAllByTestId('acclimatisation-band')).toHaveLength(1);

  await act(() =>
    fireGestureHandler(getByGestureTestId('profile-drag'), [
      { state: State.BEGAN, x: 200 },
      { state: State.ACTIVE, x: 190 },
      { x: 0 },
      { state: State.END, x: 0 },
    ]),
  );
  expect(readout).toHaveTextContent(/Start.*Day 1.*2,800\sm/);
  expect(track).toHaveBeenCalledTimes(1);

  await fireEvent.press(screen.getByLabelText('Next place'));
  expect(readout).toHaveTextContent(/Camp.*3,400\sm/);
});
