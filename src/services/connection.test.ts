import { addNetworkStateListener } from 'expo-network';

import { watchConnection } from './connection';

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: false }),
  addNetworkStateListener: jest.fn(),
}));

describe('watchConnection', () => {
  it('reports the initial state', async () => {
    expect(await new Promise(watchConnection)).toBe(false);
  });

  it('reports an unknown state as online', () => {
    const onChange = jest.fn();
    watchConnection(onChange);
    const [listener] = addNetworkStateListener.mock.lastCall;

    listener({});

    expect(onChange).toHaveBeenCalledWith(true);
  });
});
