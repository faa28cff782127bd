import { setStringAsync } from 'expo-clipboard';

import { clipboard } from './clipboard';

jest.mock('expo-clipboard', () => ({ getStringAsync: async () => 'Lunch?', setStringAsync: jest.fn() }));

describe('clipboard', () => {
  it('reads text', async () => {
    expect(await clipboard.readText()).toBe('Lunch?');
  });

  it('rejects when the system reports a failed write', async () => {
    setStringAsync.mockResolvedValue(false);

    await expect(clipboard.writeText('Yes.')).rejects.toThrow('returned false');
  });
});
