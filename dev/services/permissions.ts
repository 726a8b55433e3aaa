import type { PermissionName, Permissions, PermissionStatus } from '@/services/services';

import type { DevOptions } from '../options';

/** Grants each permission on request, unless the `denied` URL parameter lists it. */
export function createPermissions({ denied }: DevOptions): Permissions {
  const requestedNames = new Set<PermissionName>();

  function getStatus(name: PermissionName): Promise<PermissionStatus> {
    if (denied.includes(name)) return Promise.resolve('denied');
    return Promise.resolve(requestedNames.has(name) ? 'granted' : 'undetermined');
  }

  return {
    getStatus,
    request(name) {
      requestedNames.add(name);
      return getStatus(name);
    },
    openSystemSettings() {
      alert(
        'A phone opens its system settings here. To grant access, remove "denied" from the URL.',
      );
      return Promise.resolve();
    },
  };
}
