import type { PermissionStatus } from '../../src/infrastructure/platform/permission';

/** Set `status` to 'denied' to simulate a refusal. */
export function createFakePermission(status: PermissionStatus = 'granted') {
  const permission = {
    status,
    getStatus: async () => permission.status,
    requestAccess: async () => permission.status,
  };
  return permission;
}
