import { act, fireEvent, screen } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { Text } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { appDatabase } from '@data/db/open';
import { readNights } from '@data/journal/journalTable';
import { testDatabase } from '@test/sqlite';
import { createTheme } from '@ui/theme';
import { NightScreen } from './NightScreen';

jest.mock('@data/db/open', () => ({ appDatabase: jest.fn() }));
jest.mock('@state/analytics/analytics', () => ({ track: jest.fn() }));
jest.mock('@state/location/position', () => ({ usePosition: () => ({ fix: null }) }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'new-night' }));

const Frame = () => (
  <PaperProvider theme={createTheme(false, { bySystem: 1, byTheme: 1 })}>
    <Stack />
  </PaperProvider>
);

test('on a phone, Back asks first, and a day from the calendar is saved as picked', async () => {
  const database = await testDatabase();
  appDatabase.mockResolvedValue(database);
  await renderRouter({ _layout: Frame, index: () => <Text>Behind</Text>, night: NightScreen });
  jest.setSystemTime(new Date(2026, 9, 14, 20));
  await act(() => router.push('/night'));
  await fireEvent.changeText(await screen.findByLabelText('Line'), 'Over the pass');
  await fireEvent.changeText(screen.getByLabelText('Sleeping altitude (m)'), '3,760');

  // Android's back button does the same.
  await act(() => router.back());
  await fireEvent.press(screen.getByText('Keep editing'));

  await fireEvent.press(screen.getByLabelText('Date, 14 Oct 2026'));
  // The phone's calendar draws its months once it knows its size.
  for (const view of screen.root.queryAll((node) => node.props.onLayout)) {
    await fireEvent(view, 'layout', {
      persist() {},
      nativeEvent: { layout: { width: 390, height: 440 } },
    });
  }
  await fireEvent.press(screen.getByTestId('react-native-paper-dates-day-2026-9-1'));
  await fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByText('Behind')).toBeVisible();
  expect(await readNights(database)).toMatchObject([
    { date: '2026-10-01', line: 'Over the pass', sleepAltitudeM: 3760 },
  ]);
});
