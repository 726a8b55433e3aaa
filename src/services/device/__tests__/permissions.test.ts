import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';

import { createPermissions } from '../permissions';

jest.mock('expo-audio', () => ({
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
}));
jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const REQUESTABLE = { status: 'denied', granted: false, canAskAgain: true };
const BLOCKED = { status: 'denied', granted: false, canAskAgain: false };

describe.each([
  ['camera', Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync],
  ['microphone', getRecordingPermissionsAsync, requestRecordingPermissionsAsync],
  ['notifications', getPermissionsAsync, requestPermissionsAsync],
])('%s', (name, getPermission, requestPermission) => {
  it('is granted when the user accepts the prompt', async () => {
    requestPermission.mockResolvedValue(GRANTED);
    expect(await createPermissions().request(name)).toBe('granted');
  });

  it('is undetermined when Android reports denied but can still prompt', async () => {
    getPermission.mockResolvedValue(REQUESTABLE);
    expect(await createPermissions().getStatus(name)).toBe('undetermined');
  });

  it('stays denied after the user refuses the prompt', async () => {
    const permissions = createPermissions();
    requestPermission.mockResolvedValue(REQUESTABLE);
    getPermission.mockResolvedValue(REQUESTABLE);
    await permissions.request(name);
    expect(await permissions.getStatus(name)).toBe('denied');
  });

  it('is granted after a refusal once the system settings allow it', async () => {
    const permissions = createPermissions();
    requestPermission.mockResolvedValue(BLOCKED);
    await permissions.request(name);
    getPermission.mockResolvedValue(GRANTED);
    expect(await permissions.getStatus(name)).toBe('granted');
  });

  it('is denied after it is revoked in the background', async () => {
    const permissions = createPermissions();
    requestPermission.mockResolvedValue(GRANTED);
    await permissions.request(name);
    getPermission.mockResolvedValue(BLOCKED);
    expect(await permissions.getStatus(name)).toBe('denied');
  });
});
