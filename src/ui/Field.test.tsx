import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { Field } from './Field';
import { createTheme } from './theme';

const THEME = createTheme(false, { bySystem: 1, byTheme: 1 });
const amount = (error) => (
  <PaperProvider theme={THEME}>
    <Field label="Amount" hint="In rupees" error={error} />
  </PaperProvider>
);

test('an error is announced once, and a hint never', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const { rerender } = await render(amount(undefined));
  await rerender(amount('Too large.'));
  await rerender(amount('Too large.'));
  expect(announce.mock.calls).toEqual([['Too large.']]);
});
