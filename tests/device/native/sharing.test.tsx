import { requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import { nativeSharing } from '../../../src/device/native/sharing';

jest.mock('expo-media-library', () => ({
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

function setPlatform(name: 'ios' | 'android', version: number): void {
  jest.replaceProperty(Platform, 'OS', name);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.mocked(requestPermissionsAsync).mockClear();
});

describe('requestSavePermission', () => {
  it('grants without a prompt from Android 11', async () => {
    setPlatform('android', 30);

    await expect(nativeSharing.requestSavePermission()).resolves.toBe(true);
    expect(requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it.each([
    ['android', 29],
    ['ios', 27],
  ] as const)('requests write-only access on %s %i', async (name, version) => {
    setPlatform(name, version);

    await expect(nativeSharing.requestSavePermission()).resolves.toBe(false);
    expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
  });
});
