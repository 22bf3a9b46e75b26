import AsyncStorage from '@react-native-async-storage/async-storage';
import './startup';

jest.mock('@data/db/open', () => ({ appDatabase: jest.fn() }));
jest.mock('@data/files/privateFolder', () => ({}));

test('every remembered store is read at start-up, before any screen asks for it', () => {
  const read = AsyncStorage.getItem.mock.calls.map(([name]) => name);
  expect(read.sort()).toEqual(['following', 'map-layers', 'map-view', 'settings']);
});
