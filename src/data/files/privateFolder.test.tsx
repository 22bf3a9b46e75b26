import { mkdir } from '@dr.pogodin/react-native-fs';
import { openDatabaseAsync } from 'expo-sqlite';
import { appDatabase } from '../db/open';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/Documents',
  mkdir: jest.fn(),
}));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(async () => ({
    execAsync: async () => {},
    getAllAsync: async () => [],
  })),
}));

test('the database opens only in a folder that has been kept out of iCloud', async () => {
  mkdir.mockRejectedValueOnce(new Error('could not set the flag'));
  await expect(appDatabase()).rejects.toThrow('could not set the flag');
  expect(openDatabaseAsync).not.toHaveBeenCalled();
  await appDatabase();
  expect(mkdir).toHaveBeenLastCalledWith('/Documents/private', {
    NSURLIsExcludedFromBackupKey: true,
  });
  expect(openDatabaseAsync.mock.calls[0][2]).toBe('/Documents/private');
});
