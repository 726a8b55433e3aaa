import type { PermissionName } from '@/services/services';
import { taskApi } from '@/store/taskApi';

/** `status` is undefined until it is first read. */
export function usePermission(name: PermissionName) {
  const { data: status } = taskApi.useGetPermissionQuery(name);
  const [requestPermission] = taskApi.useRequestPermissionMutation();
  return { status, requestPermission: () => requestPermission(name).unwrap() };
}
