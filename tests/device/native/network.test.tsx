import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import '../../../src/device/native/network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const [configuration] = jest.mocked(NetInfo.configure).mock.calls[0] ?? [];
const [, emitAppState] = jest.mocked(AppState.addEventListener).mock.lastCall ?? [];

describe('the native network adapter', () => {
  it('disables the reachability requests of NetInfo', () => {
    expect(configuration?.reachabilityShouldRun?.()).toBe(false);
  });

  it('refreshes the connection state when the app returns to the foreground', () => {
    emitAppState?.('background');
    emitAppState?.('active');

    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  });
});
