import type { PermissionResponse } from 'expo';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';

import type { PermissionName, Permissions, PermissionStatus } from '../services';

type PermissionMethods = Record<'get' | 'request', () => Promise<PermissionResponse>>;

const PERMISSION_METHODS: Record<PermissionName, PermissionMethods> = {
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
  microphone: { get: getRecordingPermissionsAsync, request: requestRecordingPermissionsAsync },
  notifications: { get: getPermissionsAsync, request: requestPermissionsAsync },
};

export function createPermissions(): Permissions {
  const refusedNames = new Set<PermissionName>();

  // Android also reports `denied` before the first notification prompt and after an "Only this
  // time" grant expires. Those can be requested, unless the user has refused since launch
  // and not granted it afterwards.
  function getResponseStatus(name: PermissionName, response: PermissionResponse): PermissionStatus {
    if (response.granted) {
      refusedNames.delete(name);
      return 'granted';
    }
    return response.canAskAgain && !refusedNames.has(name) ? 'undetermined' : 'denied';
  }

  return {
    getStatus: async (name) => getResponseStatus(name, await PERMISSION_METHODS[name].get()),
    async request(name) {
      const response = await PERMISSION_METHODS[name].request();
      if (!response.granted) refusedNames.add(name);
      return getResponseStatus(name, response);
    },
    openSystemSettings: openSettings,
  };
}
