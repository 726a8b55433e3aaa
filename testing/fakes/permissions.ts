import type { PermissionName, PermissionStatus } from '@/services/services';

/** Every permission starts granted. A request grants an undetermined one. */
export function createFakePermissions() {
  const statuses: Record<PermissionName, PermissionStatus> = {
    camera: 'granted',
    microphone: 'granted',
    notifications: 'granted',
  };
  return {
    statuses,
    getStatus: async (name: PermissionName) => statuses[name],
    async request(name: PermissionName): Promise<PermissionStatus> {
      if (statuses[name] === 'undetermined') statuses[name] = 'granted';
      return statuses[name];
    },
    openSystemSettings: async () => {},
  };
}
