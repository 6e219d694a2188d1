import { isAvailableAsync, shareAsync } from 'expo-sharing';

import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));

describe('sharing', () => {
  it('reports that sharing is unavailable', async () => {
    isAvailableAsync.mockResolvedValue(false);
    expect(await sharing.isAvailable()).toBe(false);
  });

  it('passes the URI and the MIME type', async () => {
    await sharing.shareFile('file:///Caches/Wall.csv', 'text/csv');
    expect(shareAsync).toHaveBeenCalledWith('file:///Caches/Wall.csv', { mimeType: 'text/csv' });
  });

  it('rejects if the file is unreadable', async () => {
    shareAsync.mockRejectedValueOnce(new Error('No access to the file.'));
    await expect(sharing.shareFile('file:///missing.csv', 'text/csv')).rejects.toThrow();
  });
});
