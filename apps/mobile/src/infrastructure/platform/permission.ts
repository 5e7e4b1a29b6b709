import { useCallback, useEffect, useState } from 'react';
import { useServices } from './services-context';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permission {
  getStatus(): Promise<PermissionStatus>;
  /** Shows the system dialog when the system still allows it. */
  requestAccess(): Promise<PermissionStatus>;
}

interface PermissionState {
  status: PermissionStatus;
  /** Resolves to true when the permission is granted. */
  requestAccess(): Promise<boolean>;
  openSettings(): Promise<void>;
}

/** Reads the status again when the app returns to the foreground, as it does after Settings. */
export function usePermission(permission: Permission): PermissionState {
  const { appState, openSettings } = useServices();
  const [status, setStatus] = useState<PermissionStatus>('undetermined');

  useEffect(() => {
    void permission.getStatus().then(setStatus);
    return appState.subscribe((isForeground) => {
      if (isForeground) void permission.getStatus().then(setStatus);
    });
  }, [appState, permission]);

  const requestAccess = useCallback(async () => {
    const requestedStatus = await permission.requestAccess();
    setStatus(requestedStatus);
    return requestedStatus === 'granted';
  }, [permission]);

  return { status, requestAccess, openSettings };
}
